import type { Favorite } from '@/types/records';

export function hasFavorite(favorites: readonly Favorite[], toastId: string): boolean {
  return favorites.some((favorite) => favorite.toastId === toastId);
}

/** Adds the toasts that are not saved yet. Each is 1 ms older than the last, to keep their order. */
export function addFavorites(
  favorites: readonly Favorite[],
  toastIds: readonly string[],
  savedAt: number,
): Favorite[] {
  const newToastIds = [...new Set(toastIds)].filter((toastId) => !hasFavorite(favorites, toastId));
  return [
    ...newToastIds.map((toastId, index) => ({ toastId, savedAt: savedAt - index })),
    ...favorites,
  ];
}

export function removeFavorite(favorites: readonly Favorite[], toastId: string): Favorite[] {
  return favorites.filter((favorite) => favorite.toastId !== toastId);
}

/** Returns the favourites whose toasts exist, newest first. */
export function listFavorites(
  favorites: readonly Favorite[],
  knownToastIds: ReadonlySet<string>,
): Favorite[] {
  return favorites
    .filter(({ toastId }) => knownToastIds.has(toastId))
    .sort((first, second) => second.savedAt - first.savedAt);
}

/** Splits the ids of a backup into those to add and a count of unknown, saved and repeated ones. */
export function planImport(
  favorites: readonly Favorite[],
  importedToastIds: readonly string[],
  knownToastIds: ReadonlySet<string>,
): { addedToastIds: string[]; skippedCount: number } {
  const addedToastIds = [...new Set(importedToastIds)].filter(
    (toastId) => knownToastIds.has(toastId) && !hasFavorite(favorites, toastId),
  );
  return { addedToastIds, skippedCount: importedToastIds.length - addedToastIds.length };
}
