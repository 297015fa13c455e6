import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useRecords } from '@/contexts/RecordsContext';
import { useServices } from '@/contexts/ServicesContext';
import { addFavorites, hasFavorite, removeFavorite } from '@/domain/favorites';

/** Subscribes to its own toast only, so that a change re-renders no other card. */
export function FavoriteButton({ toastId }: { toastId: string }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useRecords().favorites;
  const isSaved = useSyncExternalStore(store.subscribe, () =>
    hasFavorite(store.getValue(), toastId),
  );

  function toggleFavorite() {
    const savedAt = Date.now();
    haptics.playTick();
    store.update((favorites) =>
      isSaved ? removeFavorite(favorites, toastId) : addFavorites(favorites, [toastId], savedAt),
    );
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'danger' : 'textSecondary'}
      label={t(isSaved ? 'toasts.removeFavorite' : 'toasts.addFavorite')}
      onPress={toggleFavorite}
    />
  );
}
