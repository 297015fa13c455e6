import type { Scenario } from './scenario';

export const HANDBOOK_SCENARIOS: Scenario[] = [
  { name: 'first-launch', records: { settings: { disclaimerAck: false } }, open: async () => {} },
  { name: 'home', open: async () => {} },
  { name: 'quick-reference', open: (app) => app.tap(app.t('quickReference.title')) },
  {
    name: 'quick-reference-image-error',
    async open(app) {
      await app.page.evaluate('HTMLCanvasElement.prototype.toDataURL = undefined');
      await app.tap(app.t('quickReference.title'), app.t('quickReference.makeImage'));
      await app.page.getByText(app.t('quickReference.imageError')).waitFor();
    },
  },
  { name: 'seating', open: (app) => app.tap(app.t('seating.title')) },
  {
    name: 'seating-panel',
    open: (app) => app.tap(app.t('seating.title'), app.getEntry('seatRoles', 'chief-guest').role),
  },
  {
    name: 'region',
    open: (app) => app.tap(app.t('seating.title'), app.getEntry('regions', 'qingdao').city),
  },
  { name: 'toasting-flow', open: (app) => app.tap(app.t('toastingFlow.title')) },
  {
    name: 'toasting-flow-last-act',
    open: (app) => app.tap(app.t('toastingFlow.title'), app.getEntry('acts', 'closing').title),
  },
  { name: 'fish', open: (app) => app.tap(app.t('fish.title')) },
  {
    name: 'fish-at-chief-guest',
    open: (app) => app.tap(app.t('fish.title'), app.getEntry('seatRoles', 'chief-guest').role),
  },
  {
    name: 'fish-parts',
    async open(app) {
      await app.tap(app.t('fish.title'), app.t('fish.tabs.part'));
      await app.scrollToEnd();
    },
  },
  { name: 'scenes', open: (app) => app.tap(app.t('scenes.title')) },
  {
    name: 'scenes-comparison',
    async open(app) {
      await app.tap(app.t('scenes.title'), app.getEntry('sceneGuides', 'teacher').name);
      await app.scrollToEnd();
    },
  },
  { name: 'settings', open: (app) => app.openTab('Settings') },
  {
    name: 'settings-reset',
    open: (app) => app.tap(app.t('tabs.Settings'), app.t('settings.reset')),
  },
  { name: 'disclaimer', open: (app) => app.tap(app.t('tabs.Settings'), app.t('disclaimer.title')) },
  { name: 'licenses', open: (app) => app.tap(app.t('tabs.Settings'), app.t('settings.licenses')) },
  {
    name: 'error',
    async open(app) {
      await app.tap(app.t('quiz.title'));
      // The draw calls this method during a render, so the failure reaches the error boundary.
      await app.page.evaluate('Array.prototype.keys = undefined');
      await app.tap(app.t('quiz.start'));
      await app.page.getByText(app.t('error.title')).waitFor();
    },
  },
];
