import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';

/** The frame of every game screen: it pins the no-pressure line and keeps the display awake. */
export function GameScreen({ footer, ...screenProps }: ComponentProps<typeof Screen>) {
  const { t } = useTranslation();
  useKeepAwakeWhileFocused();

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {footer}
          <AppText variant="footnote" color="textSecondary" scaling="limited" isCentered>
            {t('games.forFunOnly')}
          </AppText>
        </>
      }
    />
  );
}
