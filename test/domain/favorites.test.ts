import { addFavorites, planImport } from '@/domain/favorites';

const knownToastIds = new Set(['t001', 't002']);

it('counts unknown, saved and repeated ids as skipped', () => {
  const saved = [{ toastId: 't001', savedAt: 1 }];
  expect(planImport(saved, ['t001', 't002', 't002', 't999'], knownToastIds)).toEqual({
    addedToastIds: ['t002'],
    skippedCount: 3,
  });
});

it('saves a toast once, however often it is added', () => {
  const saved = addFavorites([], ['t001'], 1);
  expect(addFavorites(saved, ['t001'], 2)).toEqual(saved);
});
