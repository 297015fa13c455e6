import { test } from '@playwright/test';

import { SCENARIOS } from './scenarios';
import { AppDriver, getConfigurationName, type Configuration } from './support/AppDriver';

const CONFIGURATIONS: Configuration[] = [
  { device: 'phone', language: 'zh', theme: 'light' },
  { device: 'phone', language: 'zh', theme: 'dark' },
  { device: 'phone', language: 'en', theme: 'light' },
  { device: 'phone', language: 'en', theme: 'dark' },
  { device: 'small', language: 'en', theme: 'light' },
  { device: 'small', language: 'en', theme: 'dark', hasLargeText: true },
  { device: 'small', language: 'zh', theme: 'light', hasLargeText: true },
  { device: 'tablet', language: 'zh', theme: 'light' },
];

/** Longer than the longest animation. */
const SETTLE_DELAY_MS = 700;

for (const configuration of CONFIGURATIONS) {
  const configurationName = getConfigurationName(configuration);
  for (const { name, records, open } of SCENARIOS) {
    test(`${configurationName}/${name}`, async ({ page }) => {
      const app = new AppDriver(page, configuration);
      await app.launch(records);
      await open(app);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${configurationName}/${name}.png`,
        // A phone draws no focus ring.
        style: '* { outline: none !important }',
      });
    });
  }
}

for (const language of ['zh', 'en'] as const) {
  test(`share-image-${language}`, async ({ page }) => {
    const app = new AppDriver(page, { device: 'phone', language, theme: 'light' });
    await app.launch();
    const download = page.waitForEvent('download');
    await app.tap(app.t('quickReference.title'), app.t('quickReference.makeImage'));
    await (await download).saveAs(`screenshots/share-image-${language}.png`);
  });
}
