import { expect, test } from '@playwright/test';

import { SCENARIOS } from './scenarios';
import { AppDriver } from './support/AppDriver';

for (const { name, records, open } of SCENARIOS) {
  test(`${name} requests only the preview's own files`, async ({ page, baseURL }) => {
    const origins = new Set<string>();
    page.on('request', (request) => {
      if (!request.url().startsWith('data:')) origins.add(new URL(request.url()).origin);
    });

    const app = new AppDriver(page, { device: 'phone', language: 'zh', theme: 'light' });
    await app.launch(records);
    await open(app);
    await page.waitForTimeout(200);

    expect([...origins]).toEqual([baseURL]);
  });
}
