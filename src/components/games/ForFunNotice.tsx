import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';

export function ForFunNotice() {
  const { t } = useTranslation();
  return (
    <AppText variant="footnote" color="textSecondary" scaling="limited" isCentered>
      {t('games.forFunOnly')}
    </AppText>
  );
}
