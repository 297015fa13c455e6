import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';

import * as collections from '@/content/collections';

import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, launchApp, relaunchApp, renderApp, tap } from '../helpers/app';

jest.mock('expo-splash-screen');
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

beforeEach(() => {
  jest.mocked(hide).mockClear();
  jest.mocked(useLocales).mockReturnValue([{ languageCode: 'en' }]);
});

it('keeps the splash screen until the settings are read', async () => {
  const services = createFakeServices();
  services.storage.get = () => new Promise((resolve) => setTimeout(resolve, 1000, null));
  await renderApp(services);
  expect(hide).not.toHaveBeenCalled();

  await advanceTime(1000);
  expect(hide).toHaveBeenCalled();
});

it('asks for the disclaimer only once', async () => {
  const services = await renderApp(createFakeServices());
  await tap('I understand');
  await relaunchApp(services);

  expect(screen.queryByText('I understand')).not.toBeOnTheScreen();
});

it.each([
  'popular cultural education',
  'the host’s arrangements and local practice take precedence',
  'Minors and pregnant women must not drink',
  'No drinking and driving',
  'Tea in place of liquor shows equal respect',
  'No data collected',
])('states in the disclaimer: %s', async (statement) => {
  await renderApp(createFakeServices());
  expect(screen.getByText(statement, { exact: false })).toBeOnTheScreen();
});

it('switches language on the first-launch sheet', async () => {
  await renderApp(createFakeServices());
  await tap('中文');
  expect(screen.getByRole('button', { name: '我知道了' })).toBeOnTheScreen();
});

it.each([
  ['zh', '我知道了'],
  ['yue', '我知道了'],
  ['fr', 'I understand'],
])('starts a device whose language is %s with "%s"', async (languageCode, expectedLabel) => {
  jest.mocked(useLocales).mockReturnValue([{ languageCode }]);
  await renderApp(createFakeServices());
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('offers a way back to Home after a screen fails to render', async () => {
  await launchApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(collections, 'getCollection').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await tap('Quick Reference');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await tap('Back to Home');
  expect(screen.getByText('The handbook')).toBeOnTheScreen();
});
