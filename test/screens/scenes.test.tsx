import { screen } from '@testing-library/react-native';

import { getEntry } from '@/content/collections';

import { launchApp, tap } from '../helpers/app';

it("shows an occasion's seating note and drinking rules on its tab", async () => {
  await launchApp();
  await tap('Scene Guides', 'Wedding');

  const { seating, drinking } = getEntry('sceneGuides', 'en', 'wedding');
  for (const text of [seating, ...drinking]) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('compares all six occasions', async () => {
  await launchApp();
  await tap('Scene Guides');
  expect(screen.getAllByLabelText(/Top seat: /)).toHaveLength(6);
});
