import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@/styles/tokens';

import { Deferred } from './Deferred';
import { Header, type HeaderAction } from './Header';
import { Snackbar } from './Snackbar';

interface ScreenFrameProps {
  title: string;
  /** `page` has a back button and `task` a close button. `tab` has neither, and no bottom inset. */
  kind?: 'page' | 'tab' | 'task';
  action?: HeaderAction;
  /** Pinned to the bottom of the screen, under the body. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The frame of a screen: header, body and footer, clear of the system bars. The header commits
 * first, so that the screen's transition starts while the rest renders.
 */
export function Screen({ title, kind = 'page', action, footer, children }: ScreenFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  const leftActions: Record<typeof kind, HeaderAction | undefined> = {
    page: { icon: 'chevron-back', label: t('common.back'), onPress: () => navigation.goBack() },
    task: { icon: 'close', label: t('common.close'), onPress: () => navigation.goBack() },
    tab: undefined,
  };

  return (
    <View style={[styles.screen, kind !== 'tab' && { paddingBottom: insets.bottom }]}>
      <Header title={title} leftAction={leftActions[kind]} rightAction={action} />
      <Deferred>
        <View style={styles.body}>
          {children}
          <Snackbar />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Deferred>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
}));
