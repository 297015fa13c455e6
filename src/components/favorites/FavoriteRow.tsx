import { memo } from 'react';

import { ToastCard } from '@/components/toasts/ToastCard';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { useEntry } from '@/hooks/useContent';
import type { UndoableRemoval } from '@/hooks/useUndoableRemoval';
import type { Favorite } from '@/types/records';

interface FavoriteRowProps {
  favorite: Favorite;
  removal: UndoableRemoval<Favorite>;
}

export const FavoriteRow = memo(function FavoriteRow({ favorite, removal }: FavoriteRowProps) {
  const toast = useEntry('toasts', favorite.toastId);
  return (
    <SwipeRow id={toast.id} onRemove={() => removal.removeBySwipe(favorite)}>
      <ToastCard toast={toast} onRemove={() => removal.removeByButton(favorite)} />
    </SwipeRow>
  );
});
