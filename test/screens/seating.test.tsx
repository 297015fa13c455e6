import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getEntry } from '@/content/collections';

import { advanceTime, getControl, launchApp, tap } from '../helpers/app';

const queryPanelTitle = (role: string) => screen.queryByRole('heading', { name: role });

async function dragPanel(translationY: number) {
  act(() => fireGestureHandler(getByGestureTestId('seat-panel-pan'), [{ translationY }]));
  await advanceTime();
}

it('draws the chief guest to the left of the chief host', async () => {
  await launchApp();
  await tap('Seating');
  const getLeft = (role: string) => Object.assign({}, ...getControl(role).props.style.flat()).left;

  expect(getLeft('Chief guest')).toBeLessThan(getLeft('Chief host'));
});

it('switches role when another seat is tapped while the panel is open', async () => {
  await launchApp();
  await tap('Seating', 'Chief host', 'Third guest');
  expect(queryPanelTitle('Third guest')).toBeOnTheScreen();
});

it('closes the panel by its button', async () => {
  await launchApp();
  await tap('Seating', 'Chief host', 'Close');
  expect(queryPanelTitle('Chief host')).not.toBeOnTheScreen();
});

it('closes the panel on a long swipe down', async () => {
  await launchApp();
  await tap('Seating', 'Chief host');
  await dragPanel(120);
  expect(queryPanelTitle('Chief host')).not.toBeOnTheScreen();
});

it('keeps the panel after a short swipe', async () => {
  await launchApp();
  await tap('Seating', 'Chief host');
  await dragPanel(20);
  expect(queryPanelTitle('Chief host')).toBeOnTheScreen();
});

it("closes the panel on Android's back", async () => {
  const { backButton } = await launchApp();
  await tap('Seating', 'Chief host');
  act(() => void backButton.press());
  expect(queryPanelTitle('Chief host')).not.toBeOnTheScreen();
});

it("leaves Android's back to the navigator once the panel is closed", async () => {
  const { backButton } = await launchApp();
  await tap('Seating', 'Chief host', 'Close');
  expect(backButton.press()).toBe(false);
});

it("opens a city's customs, dishes and tip", async () => {
  await launchApp();
  await tap('Seating', 'Jinan');

  const { customs, dishes, tip } = getEntry('regions', 'en', 'jinan');
  for (const text of [...customs, ...dishes.map(({ name }) => name), tip]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
