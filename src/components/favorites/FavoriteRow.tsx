import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ToastCard } from '@/components/toasts/ToastCard';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { useRecords } from '@/contexts/RecordsContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { addFavorites, removeFavorite } from '@/domain/favorites';
import { useEntry } from '@/hooks/useContent';
import type { Favorite } from '@/types/records';

export const FavoriteRow = memo(function FavoriteRow({ toastId, savedAt }: Favorite) {
  const { t } = useTranslation();
  const store = useRecords().favorites;
  const showSnackbar = useShowSnackbar();
  const toast = useEntry('toasts', toastId);

  function handleRemove() {
    store.update((favorites) => removeFavorite(favorites, toastId));
    showSnackbar({
      text: t('common.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => store.update((favorites) => addFavorites(favorites, [toastId], savedAt)),
      },
    });
  }

  return (
    <SwipeRow id={toastId} onRemove={handleRemove}>
      <ToastCard toast={toast} onRemove={handleRemove} />
    </SwipeRow>
  );
});
