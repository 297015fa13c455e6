import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';

/** Returns a function that copies text and tells the user whether it worked. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showSnackbar = useShowSnackbar();

  return async (text) => {
    try {
      await clipboard.writeText(text);
      showSnackbar({ text: t('common.copied') });
    } catch {
      showSnackbar({ text: t('common.copyError'), isError: true });
    }
  };
}
