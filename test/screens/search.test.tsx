import { screen } from '@testing-library/react-native';

import { getEntry } from '@/content/collections';
import { NO_MATCH_DELAY_MS } from '@/hooks/useSearchTerms';

import { getHighlights } from '../helpers/actions';
import { advanceTime, getControl, launchApp, tap, typeSearch } from '../helpers/app';

async function searchEntries(query: string) {
  await launchApp();
  await tap('Search the handbook');
  await typeSearch(query);
}

it('opens from the Help tab', async () => {
  await launchApp();
  await tap('Help', 'Search the handbook');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

it('groups results under their kind', async () => {
  await searchEntries('Qingdao');
  expect(screen.getByRole('heading', { name: 'Cities' })).toBeOnTheScreen();
});

it('highlights the match', async () => {
  await searchEntries('QINGDAO');
  expect(getHighlights()).toContain('Qingdao');
});

it("opens a seat's panel", async () => {
  await searchEntries('fourth host');
  await tap('Fourth host');
  expect(screen.getByText(getEntry('seatRoles', 'en', 'fourth-host').duties[0])).toBeOnTheScreen();
});

it('opens an act', async () => {
  const { title } = getEntry('acts', 'en', 'individual-toasts');
  await searchEntries(title);
  await tap(`${title}, `);
  expect(getControl(title)).toBeSelected();
});

it('opens a city', async () => {
  await searchEntries('Weihai');
  await tap('Weihai');
  expect(screen.getByText(getEntry('regions', 'en', 'weihai').tip)).toBeOnTheScreen();
});

it("opens a fish part on that part's tab", async () => {
  await searchEntries('plain sailing');
  await tap('May it be plain sailing');
  expect(getControl('Parts and sayings')).toBeChecked();
});

it('shows "Nothing found" when nothing matches', async () => {
  await searchEntries('pizza');
  await advanceTime(NO_MATCH_DELAY_MS);
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('searches for a suggested topic', async () => {
  await searchEntries('pizza');
  await advanceTime(NO_MATCH_DELAY_MS);
  await tap('allergy');
  expect(getControl('Shellfish allergy')).toBeOnTheScreen();
});

it('opens a playable game', async () => {
  await searchEntries('dice');
  await tap('Dice');
  expect(getControl('Roll')).toBeOnTheScreen();
});
