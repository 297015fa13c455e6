import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTheme } from '@/contexts/ThemeContext';
import { GLYPHS } from '@/styles/glyphs';

/** Renders outside the navigator, which may be the component that failed. */
export function ErrorScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ flex: 1, backgroundColor: colors.background, paddingBottom: insets.bottom }}>
      <Header title={t('app.name')} />
      <ScrollBody>
        <EmptyState glyph={GLYPHS.error} title={t('error.title')} hint={t('error.hint')}>
          <Button label={t('error.backToHome')} onPress={onReset} />
        </EmptyState>
      </ScrollBody>
    </View>
  );
}
