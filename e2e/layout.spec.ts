import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { SCENARIOS } from './scenarios';
import { AppDriver, getConfigurationName, type Configuration } from './support/AppDriver';
import { findLayoutProblems } from './support/findLayoutProblems';
import { findMissingGlyphs } from './support/findMissingGlyphs';

/** Between them: both languages, both themes, the narrowest phone and the largest text. */
const CONFIGURATIONS: Configuration[] = [
  { device: 'small', language: 'en', theme: 'light' },
  { device: 'phone', language: 'zh', theme: 'dark' },
  { device: 'small', language: 'en', theme: 'dark', hasLargeText: true },
  { device: 'small', language: 'zh', theme: 'light', hasLargeText: true },
];

/** Longer than a sheet's fade, during which colours are blended. */
const SETTLE_DELAY_MS = 400;

async function findContrastProblems(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).setLegacyMode().withRules('color-contrast');
  const { violations } = await axe.analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map((node) => `${node.html} ${node.any[0]?.message}`),
  );
}

for (const configuration of CONFIGURATIONS) {
  test.describe(getConfigurationName(configuration), () => {
    for (const { name, records, open } of SCENARIOS) {
      test(`${name} is legible and operable`, async ({ page }) => {
        const app = new AppDriver(page, configuration);
        await app.launch(records);
        await open(app);
        await page.waitForTimeout(SETTLE_DELAY_MS);

        if (!configuration.hasLargeText) {
          expect.soft(await findContrastProblems(page), 'contrast').toEqual([]);
        }
        expect.soft(await findMissingGlyphs(page), 'font coverage').toEqual([]);
        expect(await page.evaluate(findLayoutProblems), 'layout').toEqual([]);
      });
    }
  });
}
