import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface SnackbarMessage {
  text: string;
  isError?: boolean;
  /** The message is dismissed when its action is pressed. */
  action?: { label: string; onPress: () => void };
}

const MessageContext = createContext<SnackbarMessage | null>(null);
const [ShowContext, useShowSnackbar] =
  createRequiredContext<(message: SnackbarMessage | null) => void>('SnackbarContext');

/** `useShowSnackbar` returns a function that replaces the message, or with `null` dismisses it. */
export { useShowSnackbar };

export function useSnackbarMessage(): SnackbarMessage | null {
  return use(MessageContext);
}

function getTimeoutMs(message: SnackbarMessage, isScreenReaderEnabled: boolean): number {
  if (message.action && isScreenReaderEnabled) return 30_000;
  return message.action || message.isError ? 6000 : 2500;
}

/** Holds one brief message at a time, and announces it. The focused screen draws it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { screenReader } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  const showSnackbar = useCallback(
    (nextMessage: SnackbarMessage | null) => {
      setMessage(nextMessage);
      if (!nextMessage) return;
      // The keyboard would cover the message.
      Keyboard.dismiss();
      screenReader.announce(nextMessage.text);
    },
    [screenReader],
  );

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), getTimeoutMs(message, isScreenReaderEnabled));
    return () => clearTimeout(timer);
  }, [message, isScreenReaderEnabled]);

  return (
    <ShowContext value={showSnackbar}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}
