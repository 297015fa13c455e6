import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Tied to focus and not to mounting, because screens stay mounted under the stack. */
export function useKeepAwakeWhileFocused(): void {
  const { keepAwake } = useServices();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));
}
