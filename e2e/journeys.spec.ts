import { readFileSync } from 'node:fs';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { createSampleFavorites } from './scenarios/sampleRecords';
import { AppDriver } from './support/AppDriver';

async function launchApp(page: Page, records = {}) {
  const app = new AppDriver(page, { device: 'phone', language: 'en', theme: 'light' });
  await app.launch(records);
  return app;
}

async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragThrough(page: Page, [start, ...points]: { x: number; y: number }[]) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: 8 });
}

test('the share image is a 1080 × 1440 PNG', async ({ page }) => {
  const app = await launchApp(page);
  const download = page.waitForEvent('download');
  await app.tap('Quick Reference', 'Make share image');

  const png = readFileSync(await (await download).path());
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1440]);
});

test('the chief guest is drawn at the upper left, next to the chief host', async ({ page }) => {
  const app = await launchApp(page);
  await app.tap('Seating');

  const [host, guest, thirdHost] = await Promise.all(
    ['Chief host', 'Chief guest', 'Third host'].map((role) => getCenter(app.getControl(role))),
  );
  expect([thirdHost.x < guest.x, guest.x < host.x]).toEqual([true, true]);
  expect([host.y < guest.y, guest.y < thirdHost.y]).toEqual([true, true]);
});

test('a swipe down closes the seat panel', async ({ page }) => {
  const app = await launchApp(page);
  await app.tap('Seating', 'Chief guest');
  const title = page.getByRole('heading', { name: 'Chief guest' });
  await title.hover();

  const { x, y } = await getCenter(title);
  await dragThrough(page, [
    { x, y },
    { x, y: y + 140 },
  ]);
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test('the caption follows a drag of the fish, which then snaps to the seat', async ({ page }) => {
  const app = await launchApp(page);
  await app.tap('Fish Orientation');
  const { x, y } = await getCenter(page.getByTestId('fish'));

  await dragThrough(page, [
    { x, y: y - 70 },
    { x: x + 50, y: y - 50 },
    { x: x + 70, y: y + 10 },
  ]);
  await expect(
    page.getByText('Head → Fourth host: 3 cups; Tail → Third host: 4 cups'),
  ).toBeVisible();
  await page.mouse.up();

  await expect(page.getByTestId('fish')).toHaveCSS('transform', 'matrix(0, 1, -1, 0, 0, 0)');
});

for (const actId of ['return-toast', 'closing']) {
  test(`the chip of the act "${actId}" scrolls it to the top`, async ({ page }) => {
    const app = await launchApp(page);
    await app.tap('Toasting Flow', app.getEntry('acts', actId).title);

    const timelineTop = (await page.getByTestId('act-timeline').boundingBox())!.y;
    const getActOffset = async () =>
      Math.abs((await page.getByTestId(`act-${actId}`).boundingBox())!.y - timelineTop);
    await expect.poll(getActOffset).toBeLessThan(16);
  });
}

test('the active chip follows the scroll', async ({ page }) => {
  const app = await launchApp(page);
  await app.tap('Toasting Flow');
  await page.getByTestId('act-closing').waitFor();
  await app.scrollToEnd();

  const lastChip = app.getControl(app.getEntry('acts', 'closing').title);
  await expect(lastChip).toHaveAttribute('aria-selected', 'true');
});

test('a swipe to the left removes a favourite', async ({ page }) => {
  const app = await launchApp(page, { favorites: createSampleFavorites(1) });
  await app.tap('Favourites');

  const { x, y } = await getCenter(page.getByTestId('toast-t001'));
  await dragThrough(page, [
    { x: x + 100, y },
    { x: x - 120, y },
  ]);
  await page.mouse.up();

  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('a favourite survives export, reset, relaunch and import', async ({ page }) => {
  const app = await launchApp(page);
  await app.tap('Toast Library', 'Add to favourites', 'Favourites', 'Export', 'Back');
  await app.tap('Settings', 'Reset records', 'Reset');
  await page.getByText('Records reset').waitFor();
  await page.reload();
  await app.tap('Favourites', 'Import from clipboard');

  await expect(page.getByText('1 added, 0 skipped')).toBeVisible();
});

const DEEP_ENTRIES = [
  { collection: 'acts', id: 'individual-toasts', field: 'title' },
  { collection: 'fishRules', id: 'dorsal-fin', field: 'saying' },
  { collection: 'safety', id: 'medicines', field: 'title' },
  { collection: 'maxims', id: 'm8', field: 'explain' },
] as const;

for (const { collection, id, field } of DEEP_ENTRIES) {
  test(`a search result scrolls to its entry in "${collection}"`, async ({ page }) => {
    const app = await launchApp(page);
    const text = app.getEntry(collection, id)[field];
    await app.tap('Search the handbook');
    await app.typeText(text);
    const resultName = collection === 'maxims' ? text : new RegExp(`^${text},`);
    await page.getByRole('button', { name: resultName }).last().click();

    await expect(page.getByText(text, { exact: true }).last()).toBeInViewport();
  });
}

test('the number bomb form stays above the keyboard of a small phone', async ({ page }) => {
  const numberPadHeight = 216;
  const app = new AppDriver(page, { device: 'small', language: 'en', theme: 'light' });
  await app.launch();
  await app.tap('Games', 'Number bomb', 'Start', 'Guess');

  const hint = (await page.getByText('Enter a whole number').boundingBox())!;
  expect(hint.y + hint.height).toBeLessThanOrEqual(568 - numberPadHeight);
});
