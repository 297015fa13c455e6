import { screen } from '@testing-library/react-native';

import { getEntry } from '@/content/collections';

import { launchApp, tap } from '../helpers/app';

it('shows the Chinese, its pinyin and the meaning in English', async () => {
  await launchApp();
  await tap('Toast Library', 'Cue card');

  expect(screen.getByLabelText(getEntry('toasts', 'zh', 't001').text)).toBeOnTheScreen();
  expect(screen.getByText('péng')).toBeOnTheScreen();
  expect(screen.getByText(getEntry('toasts', 'en', 't001').text)).toBeOnTheScreen();
});

it('shows no pinyin in Chinese', async () => {
  await launchApp({ settings: { language: 'zh' } });
  await tap('祝酒词库', '提词卡');

  expect(screen.getByText('朋')).toBeOnTheScreen();
  expect(screen.queryByText('péng')).not.toBeOnTheScreen();
});

it('copies the Chinese, also in English', async () => {
  const { clipboard } = await launchApp();
  await tap('Toast Library', 'Cue card', 'Copy');
  expect(clipboard.text).toBe(getEntry('toasts', 'zh', 't001').text);
});

it('keeps the display awake only while it is open', async () => {
  const { keepAwake } = await launchApp();
  await tap('Toast Library', 'Cue card');
  expect(keepAwake.activeCount).toBe(1);

  await tap('Close');
  expect(keepAwake.activeCount).toBe(0);
});

it('steps through the three lines of a refusal', async () => {
  await launchApp();
  await tap('Help', 'Driving', 'Stay firm');
  expect(screen.getByText(getEntry('declines', 'en', 'driving').lines[2])).toBeOnTheScreen();
});
