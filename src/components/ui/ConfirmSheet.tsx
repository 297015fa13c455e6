import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalSheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet
      onRequestClose={props.onCancel}
      footer={
        <>
          <Button variant="destructive" label={props.confirmLabel} onPress={props.onConfirm} />
          <Button label={t('common.cancel')} onPress={props.onCancel} />
        </>
      }
    >
      <AppText role="heading" variant="heading">
        {props.title}
      </AppText>
      <AppText color="textSecondary">{props.message}</AppText>
    </ModalSheet>
  );
}
