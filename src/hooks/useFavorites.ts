import { useMemo } from 'react';

import { useRecordValue } from '@/contexts/RecordsContext';
import { listFavorites } from '@/domain/favorites';
import type { Favorite } from '@/types/records';

import { useCollection } from './useContent';

export function useKnownToastIds(): ReadonlySet<string> {
  const toasts = useCollection('toasts');
  return useMemo(() => new Set(toasts.map(({ id }) => id)), [toasts]);
}

/** Returns the favourites to show, newest first. */
export function useFavorites(): Favorite[] {
  return listFavorites(useRecordValue('favorites'), useKnownToastIds());
}
