import { createRequiredContext } from './createRequiredContext';

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const [SnackbarContext, useShowSnackbar] =
  createRequiredContext<(message: SnackbarMessage) => void>('SnackbarContext');
