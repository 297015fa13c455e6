import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { NIGHT_COLORS } from '@/styles/tokens';

import { createFavorites } from '../helpers/actions';
import { launchApp, readRecord, tap } from '../helpers/app';

const favorites = createFavorites('t001');

it('follows a dark system theme', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  await launchApp({ settings: { theme: 'light' } });
  await tap('Settings', 'Follow system');

  expect(screen.getByText('Disclaimer')).toHaveStyle({ color: NIGHT_COLORS.text });
});

it('changes the language of the content at once', async () => {
  await launchApp();
  await tap('Settings', '中文', '首页', '一分钟速查');
  expect(screen.getByText('进门莫抢座，谦让不失仪')).toBeOnTheScreen();
});

it('keeps the records when a reset is cancelled', async () => {
  const services = await launchApp({ favorites });
  await tap('Settings', 'Reset records', 'Cancel');
  expect(readRecord(services, 'favorites')).toEqual(favorites);
});

it('leaves only the settings after a confirmed reset', async () => {
  const gameRecord = { sevenBestOpen: 5, sevenBestHidden: 1 };
  const services = await launchApp({ favorites, 'game-record': gameRecord });
  await tap('Settings', 'Reset records', 'Reset');
  expect([...services.storage.files.keys()]).toEqual(['settings']);
});

it("closes the confirmation on Android's back", async () => {
  await launchApp({ favorites });
  await tap('Settings', 'Reset records');
  fireEvent(screen.getByText('Reset all records?'), 'requestClose');
  expect(screen.queryByText('Reset all records?')).not.toBeOnTheScreen();
});

it('says so when a reset cannot erase a file', async () => {
  const services = await launchApp({ favorites });
  services.storage.remove = () => Promise.reject(new Error('I/O error'));
  await tap('Settings', 'Reset records', 'Reset');
  expect(screen.getByText(/could not be erased/)).toBeOnTheScreen();
});

it('shows the text of the Open Font License', async () => {
  await launchApp();
  await tap('Settings', 'Font licences');
  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
