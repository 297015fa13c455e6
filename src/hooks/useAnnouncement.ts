import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Has the screen reader speak `message` when it changes while the screen is focused. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    if (message && navigation.isFocused()) screenReader.announce(message);
  }, [message, navigation, screenReader]);
}
