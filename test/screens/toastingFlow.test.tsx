import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { getCollection } from '@/content/collections';

import { getControl, launchApp, tap } from '../helpers/app';

const ACT_HEIGHT = 500;
const acts = getCollection('acts', 'en');

async function openTimeline() {
  await launchApp();
  await tap('Toasting Flow');
  for (const [index, { id }] of acts.entries()) {
    const layout = { y: index * ACT_HEIGHT };
    fireEvent(screen.getByTestId(`act-${id}`), 'layout', { nativeEvent: { layout } });
  }
}

it("scrolls to the last act from that act's chip", async () => {
  await openTimeline();
  await tap(acts[7].title);

  const [{ y }] = jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall!;
  expect(y).toBeCloseTo(7 * ACT_HEIGHT, -1);
});

it('selects the chip of the act that is scrolled to', async () => {
  await openTimeline();
  fireEvent.scroll(screen.getByTestId('act-timeline'), {
    nativeEvent: { contentOffset: { y: 3 * ACT_HEIGHT + 100 } },
  });

  expect(getControl(acts[3].title)).toBeSelected();
});
