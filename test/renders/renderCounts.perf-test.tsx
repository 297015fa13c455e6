/** Render counts in whole-screen scenarios. Run by Reassure, which also records their durations. */
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { measureRenders } from 'reassure';

import { App } from '@/App';

import { tapOnToast } from '../helpers/actions';
import { advanceTime, createServicesWithRecords, tap } from '../helpers/app';

// Reassure switches off Node's optimising compiler, so the first run's Babel transforms are slow.
jest.setTimeout(300_000);

/** Returns the number of React commits from launch to the end of `scenario`. */
async function countCommits(scenario: () => Promise<void>, writeFile: boolean) {
  const { meanCount } = await measureRenders(<App services={createServicesWithRecords()} />, {
    runs: 1,
    warmupRuns: 0,
    writeFile,
    async scenario() {
      await advanceTime();
      await scenario();
    },
  });
  return meanCount;
}

/** Returns the number of commits that `action` adds, once the screen behind `labels` has settled. */
async function countAddedCommits(labels: string[], action: () => Promise<void>) {
  async function openScreen() {
    await tap(...labels);
    await advanceTime(500);
  }
  const commitsToOpen = await countCommits(openScreen, false);
  return (await countCommits(() => openScreen().then(action), true)) - commitsToOpen;
}

it('commits nothing while the fish is dragged within one seat', async () => {
  const moves = [0, 200, 400, 600].map((x) => ({ state: State.ACTIVE, x, y: -5000 }));
  const dragFish = async () => {
    act(() => fireGestureHandler(getByGestureTestId('fish-pan'), moves));
    // The snap back to the seat has not finished, which shows that the drag turned the fish.
    await advanceTime(20);
    expect(screen.getByTestId('fish')).not.toHaveAnimatedStyle({ transform: [{ rotate: '0deg' }] });
    await advanceTime(500);
  };
  expect(await countAddedCommits(['Fish Orientation'], dragFish)).toBe(0);
});

it("commits nothing while the seven game's ring runs", async () => {
  expect(await countAddedCommits(['Games', 'Seven', 'Start'], () => advanceTime(2000))).toBe(0);
});

it('commits once when a toast is favourited', async () => {
  const addFavorite = () => tapOnToast('t002', 'Add to favourites');
  expect(await countAddedCommits(['Toast Library'], addFavorite)).toBe(1);
});
