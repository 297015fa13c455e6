import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, type ColorName } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, color = 'textSecondary', style, ...rest }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
