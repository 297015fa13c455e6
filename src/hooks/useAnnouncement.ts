import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Has the screen reader speak `message` whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message, screenReader]);
}
