import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, launchApp, tap } from '../helpers/app';

async function expectFishAngle(degrees: number) {
  await advanceTime(500);
  expect(screen.getByTestId('fish')).toHaveAnimatedStyle({
    transform: [{ rotate: `${degrees}deg` }],
  });
}

/** Drags from far above the platter's centre to far to its right: about 90° clockwise. */
async function dragQuarterTurn() {
  act(() =>
    fireGestureHandler(getByGestureTestId('fish-pan'), [
      { state: State.BEGAN, x: 0, y: -5000 },
      { state: State.ACTIVE, x: 0, y: -5000 },
      { state: State.ACTIVE, x: 5000, y: 600 },
      { state: State.END, x: 5000, y: 600 },
    ]),
  );
  await advanceTime();
}

it('names the seat that a drag ends at', async () => {
  await launchApp();
  await tap('Fish Orientation');
  await dragQuarterTurn();
  expect(screen.getByText(/^Head → Fourth host/)).toBeOnTheScreen();
});

it('snaps to a multiple of 45° after a drag', async () => {
  await launchApp();
  await tap('Fish Orientation');
  await dragQuarterTurn();
  await expectFishAngle(90);
});

it('turns the short way round', async () => {
  await launchApp();
  await tap('Fish Orientation', 'Chief guest');
  await expectFishAngle(-45);
});

it('confirms the custom when the head faces the chief guest', async () => {
  await launchApp();
  await tap('Fish Orientation', 'Chief guest');
  expect(screen.getByText(/^That’s it/)).toBeOnTheScreen();
});

it('ticks once for a change of seat', async () => {
  const { haptics } = await launchApp();
  await tap('Fish Orientation', 'Chief guest', 'Chief guest');
  expect(haptics.tickCount).toBe(1);
});

it("announces the caption and the tea reminder after a screen reader's adjustment", async () => {
  const { screenReader } = await launchApp();
  await tap('Fish Orientation');
  fireEvent(screen.getByLabelText('Fish platter'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screenReader.announcements.at(-1)).toMatch(/^Head → Chief guest.*tea may replace/s);
});

it('shows the sayings on their tab', async () => {
  await launchApp();
  await tap('Fish Orientation', 'Parts and sayings');
  expect(screen.getByText('I hold you in high regard')).toBeOnTheScreen();
});
