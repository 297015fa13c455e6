import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRecords } from '@/contexts/RecordsContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { resetRecords } from '@/storage/records';

export function ResetRecordsButton() {
  const { t } = useTranslation();
  const records = useRecords();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    setIsConfirming(false);
    const isCleared = await resetRecords(records);
    showSnackbar({
      text: t(isCleared ? 'settings.resetDone' : 'settings.resetError'),
      isError: !isCleared,
    });
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('settings.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmLabel={t('settings.resetConfirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
