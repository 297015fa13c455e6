/** The specification's twelve acceptance checks. */
import { screen, within } from '@testing-library/react-native';

import { getCollection, getEntry } from '@/content/collections';
import { NO_MATCH_DELAY_MS } from '@/hooks/useSearchTerms';
import { NIGHT_COLORS } from '@/styles/tokens';

import { createFakeServices } from './fakes/createFakeServices';
import {
  createFavorites,
  finishQuiz,
  getHighlights,
  getListedToastIds,
  layOutShareCard,
  tapInGame,
  tapOnToast,
} from './helpers/actions';
import {
  advanceTime,
  launchApp,
  readRecord,
  relaunchApp,
  renderApp,
  tap,
  typeSearch,
} from './helpers/app';

it('1. opens all nine modules on a fresh install, with empty records', async () => {
  await renderApp(createFakeServices());
  await tap('I understand');

  const pushedModules = ['Quick Reference', 'Seating', 'Toasting Flow', 'Fish Orientation'];
  for (const title of [...pushedModules, 'Scene Guides', 'Games', 'Quiz', 'Favourites']) {
    await tap(title);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await tap('Back');
  }
  await tap('Toast Library');
  expect(screen.getByText('60 toasts')).toBeOnTheScreen();
  await tap('Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  await tap('Back', 'Home', 'Quiz', 'Mistake Book');
  expect(screen.getByText('No mistakes yet.')).toBeOnTheScreen();
});

it("2. shows the chief host's duties and taboos when that seat is tapped", async () => {
  await launchApp();
  await tap('Seating', 'Chief host');

  const { duties, taboos } = getEntry('seatRoles', 'en', 'chief-host');
  expect(screen.getByRole('heading', { name: 'Chief host' })).toBeOnTheScreen();
  for (const text of [...duties, ...taboos]) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('3. turns the fish from seat 0 to seat 2, with the tail at seat 6', async () => {
  await launchApp();
  await tap('Fish Orientation');
  expect(screen.getByText(/^Head → Chief host: 3 cups/)).toBeOnTheScreen();

  await tap('Fourth host');
  await advanceTime(500);

  expect(
    screen.getByText('Head → Fourth host: 3 cups; Tail → Third host: 4 cups'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('fish')).toHaveAnimatedStyle({ transform: [{ rotate: '90deg' }] });
});

it('4. lists exactly the two toasts that hold a word, with the word highlighted', async () => {
  await launchApp();
  await tap('Toast Library');
  await typeSearch('promotion');

  const expectedIds = getCollection('toasts', 'en')
    .filter(({ text, keywords }) => [text, ...keywords].join().includes('promotion'))
    .map(({ id }) => id);
  expect(getListedToastIds()).toEqual(expectedIds);
  expect(getHighlights()).toEqual(['promotion', 'promotion']);
});

it('5. shows the empty message and a clear button when a chip leaves no match', async () => {
  await launchApp();
  await tap('Toast Library');
  await typeSearch('promotion');
  await tap('Wedding');
  await advanceTime(NO_MATCH_DELAY_MS);

  expect(screen.getByText('No toast found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear filter' })).toBeOnTheScreen();
});

it('6. lists a favourite after a restart', async () => {
  const services = await launchApp();
  await tap('Toast Library');
  await tapOnToast('t002', 'Add to favourites');

  await relaunchApp(services);
  await tap('Favourites');

  expect(getListedToastIds()).toEqual(['t002']);
});

it('7. imports an exported backup into cleared data, and skips it the second time', async () => {
  const oldServices = await launchApp({ favorites: createFavorites('t003', 't020', 't059') });
  await tap('Favourites', 'Export');
  screen.unmount();

  const newServices = await launchApp();
  newServices.clipboard.text = oldServices.textSharing.sharedTexts[0];
  await tap('Favourites', 'Import from clipboard');
  expect(screen.getByText('3 added, 0 skipped')).toBeOnTheScreen();

  await advanceTime(1000);
  await tap('Import from clipboard');
  expect(screen.getByText('0 added, 3 skipped')).toBeOnTheScreen();
});

it('8. refuses "hello" and changes nothing', async () => {
  const favorites = createFavorites('t003');
  const services = await launchApp({ favorites });
  services.clipboard.text = 'hello';
  await tap('Favourites', 'Import from clipboard');

  expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();
  expect(readRecord(services, 'favorites')).toEqual(favorites);
});

it('9. ranks seven right answers as seasoned and keeps three mistakes', async () => {
  await launchApp();
  await finishQuiz(7);
  expect(screen.getByRole('heading', { name: 'Seasoned drinker' })).toBeOnTheScreen();

  await tap('Review mistakes');
  expect(screen.getAllByTestId(/^mistake-/)).toHaveLength(3);
});

it('10. raises the best open streak from 5 to 8', async () => {
  await launchApp({ 'game-record': { sevenBestOpen: 5, sevenBestHidden: 0 } });
  await tap('Games', 'Seven');
  await tapInGame('Start', 'Say', 'Say', 'Say', 'Say', 'Say', 'Say', 'Pass', 'Say');
  await tapInGame('Pass');

  expect(screen.getByLabelText('Best streak 8')).toBeOnTheScreen();
});

it('11. keeps the night theme after a relaunch', async () => {
  const services = await launchApp({ settings: { theme: 'light' } });
  await tap('Switch to night mode');

  await relaunchApp(services);

  expect(screen.getByLabelText('Seating')).toHaveStyle({ backgroundColor: NIGHT_COLORS.surface });
});

it('12. shares a 1080 × 1440 card that shows the eight maxims', async () => {
  const services = await launchApp();
  await tap('Quick Reference', 'Make share image');

  const hidden = { includeHiddenElements: true };
  const card = within(screen.getByTestId('share-card', hidden));
  const maxims = getCollection('maxims', 'en');
  expect(maxims.filter(({ text }) => card.queryByText(text, hidden))).toHaveLength(8);

  await layOutShareCard();
  expect(services.capture.sizes).toEqual([{ width: 1080, height: 1440 }]);
  expect(services.imageSharing.sharedUris).toEqual(['file:///cache/capture-1.png']);
});
