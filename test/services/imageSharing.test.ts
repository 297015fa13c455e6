import { shareAsync } from 'expo-sharing';

import { deviceImageSharing } from '@/services/imageSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const URI = 'file:///cache/card.png';

it('shares the file with the PNG type of each platform', async () => {
  jest.mocked(shareAsync).mockResolvedValue();
  await deviceImageSharing.shareImage(URI);
  expect(shareAsync).toHaveBeenLastCalledWith(URI, { mimeType: 'image/png', UTI: 'public.png' });
});
