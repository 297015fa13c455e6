import type { AppDriver } from '../support/AppDriver';
import { createSampleFavorites } from './sampleRecords';
import type { Scenario } from './scenario';

async function searchToasts(app: AppDriver, queries: { zh: string; en: string }) {
  await app.openTab('Toasts');
  await app.typeText(queries[app.configuration.language]);
}

async function importText(app: AppDriver, text: string) {
  await app.page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await app.tap(app.t('favorites.title'), app.t('backup.import'));
}

const favorites = createSampleFavorites(4);

export const TOAST_SCENARIOS: Scenario[] = [
  { name: 'toasts', records: { favorites }, open: (app) => app.tap(app.t('toasts.title')) },
  {
    name: 'toasts-search-copied',
    async open(app) {
      await searchToasts(app, { zh: '安康', en: 'health' });
      await app.tap(app.t('common.copy'));
    },
  },
  { name: 'toasts-keyword', open: (app) => searchToasts(app, { zh: '升职', en: 'promotion' }) },
  {
    name: 'toasts-no-match',
    async open(app) {
      await searchToasts(app, { zh: '披萨', en: 'pizza' });
      await app.page.getByText(app.t('toasts.noMatch')).waitFor();
    },
  },
  {
    name: 'toasts-random',
    async open(app) {
      await app.fixRandom(0.5);
      await app.tap(
        app.t('toasts.title'),
        app.t('toasts.categories.elder'),
        app.t('toasts.random'),
      );
    },
  },
  {
    name: 'phrase-toast',
    open: (app) => app.tap(app.t('toasts.title'), app.t('phraseCard.title')),
  },
  { name: 'favorites-empty', open: (app) => app.tap(app.t('favorites.title')) },
  { name: 'favorites', records: { favorites }, open: (app) => app.tap(app.t('favorites.title')) },
  {
    name: 'favorites-undo',
    records: { favorites },
    open: (app) => app.tap(app.t('favorites.title'), app.t('toasts.removeFavorite')),
  },
  {
    name: 'favorites-exported',
    records: { favorites },
    open: (app) => app.tap(app.t('favorites.title'), app.t('backup.export')),
  },
  {
    name: 'favorites-imported',
    open: (app) => importText(app, 'JLBAK1:eyJ2IjoxLCJmYXZvcml0ZXMiOlsidDAxMiIsInQwNDciXX0='),
  },
  { name: 'favorites-import-refused', open: (app) => importText(app, 'hello') },
];
