import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/contexts/SnackbarContext';

import { useTapThrottle } from './useTapThrottle';

export interface UndoableRemoval<Item> {
  removeBySwipe(item: Item): void;
  /** Ignores a double tap, whose second tap lands on the row that has moved up. */
  removeByButton(item: Item): void;
}

/** Removes rows of one list, and offers Undo until the screen loses focus. Pass stable functions. */
export function useUndoableRemoval<Item>(
  removeItem: (item: Item) => void,
  restoreItem: (item: Item) => void,
): UndoableRemoval<Item> {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const throttleTap = useTapThrottle();
  useFocusEffect(useCallback(() => () => showSnackbar(null), [showSnackbar]));

  return useMemo(() => {
    function removeWithUndo(item: Item) {
      removeItem(item);
      const action = { label: t('common.undo'), onPress: () => restoreItem(item) };
      showSnackbar({ text: t('common.removed'), action });
    }
    return {
      removeBySwipe: removeWithUndo,
      removeByButton: (item) => throttleTap(() => removeWithUndo(item)),
    };
  }, [removeItem, restoreItem, showSnackbar, t, throttleTap]);
}
