import type { BriefingChoices } from '@/types/records';

import type { AppDriver } from '../support/AppDriver';
import type { Scenario } from './scenario';

function createBriefingScenario(name: string, choices: Partial<BriefingChoices>): Scenario {
  const defaults = { sceneId: 'business', roleId: 'junior', headcount: 10, isDrinking: false };
  return {
    name,
    records: { briefing: { ...defaults, ...choices } },
    open: (app) => app.tap(app.t('briefing.formTitle'), app.t('briefing.show')),
  };
}

async function openHelp(app: AppDriver, ...labels: string[]) {
  await app.openTab('Help');
  await app.tap(...labels);
}

async function searchHandbook(app: AppDriver, queries: { zh: string; en: string }) {
  await app.tap(app.t('search.title'));
  await app.typeText(queries[app.configuration.language]);
}

export const HELP_SCENARIOS: Scenario[] = [
  { name: 'briefing-form', open: (app) => app.tap(app.t('briefing.formTitle')) },
  {
    name: 'briefing-form-alcohol-free',
    open: (app) =>
      app.tap(app.t('briefing.formTitle'), app.getEntry('sceneGuides', 'teacher').name),
  },
  createBriefingScenario('briefing', {}),
  createBriefingScenario('briefing-fourteen', {
    roleId: 'chief-guest',
    headcount: 14,
    isDrinking: true,
  }),
  createBriefingScenario('briefing-family', { sceneId: 'family', roleId: 'partner', headcount: 7 }),
  {
    name: 'briefing-end',
    async open(app) {
      await app.tap(app.t('briefing.formTitle'), app.t('briefing.show'));
      await app.page.getByText(app.t('briefing.avoid')).waitFor();
      await app.scrollToEnd();
    },
  },
  { name: 'help', open: (app) => openHelp(app) },
  { name: 'decline', open: (app) => app.tap(app.t('home.healthNotice')) },
  {
    name: 'phrase-decline',
    open: (app) => openHelp(app, app.getEntry('declines', 'driving').reason),
  },
  {
    name: 'phrase-waiter',
    open: (app) => openHelp(app, app.getEntry('waiterCards', 'shellfish').title),
  },
  { name: 'situations', open: (app) => openHelp(app, app.t('situations.title')) },
  {
    name: 'situation',
    open: (app) =>
      openHelp(app, app.t('situations.title'), app.getEntry('situations', 'unsure-of-seat').title),
  },
  { name: 'glossary', open: (app) => openHelp(app, app.t('glossary.title')) },
  { name: 'phrase-term', open: (app) => openHelp(app, app.t('glossary.title'), '副陪') },
  { name: 'safety', open: (app) => openHelp(app, app.t('safety.title')) },
  { name: 'search', open: (app) => app.tap(app.t('search.title')) },
  { name: 'search-results', open: (app) => searchHandbook(app, { zh: '结账', en: 'bill' }) },
  {
    name: 'search-no-match',
    async open(app) {
      await searchHandbook(app, { zh: '披萨', en: 'pizza' });
      await app.page.getByText(app.t('search.nothingFound')).waitFor();
    },
  },
];
