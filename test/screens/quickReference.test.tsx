import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { layOutShareCard } from '../helpers/actions';
import { doubleTap, launchApp, tap } from '../helpers/app';

it.each([
  ['capture', 'captureImage'],
  ['imageSharing', 'shareImage'],
])('shows "Could not create image" when %s.%s fails', async (service, method) => {
  const services = await launchApp();
  services[service][method] = () => Promise.reject(new Error('Unavailable'));
  await tap('Quick Reference', 'Make share image');
  await layOutShareCard();

  expect(screen.getByText('Could not create image')).toBeOnTheScreen();
});

it('shares once on a double tap', async () => {
  const services = await launchApp();
  await tap('Quick Reference');
  await doubleTap('Make share image');
  await layOutShareCard();

  expect(services.imageSharing.sharedUris).toHaveLength(1);
});

it('can share again after the sheet is closed or cancelled', async () => {
  const services = await launchApp();
  await tap('Quick Reference', 'Make share image');
  await layOutShareCard();
  await tap('Make share image');
  await layOutShareCard();

  expect(services.imageSharing.sharedUris).toHaveLength(2);
});

it('lays the card out at one device pixel per image pixel', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await launchApp();
  await tap('Quick Reference', 'Make share image');

  const card = screen.getByTestId('share-card', { includeHiddenElements: true });
  expect(card).toHaveStyle({ width: 360, height: 480 });
});
