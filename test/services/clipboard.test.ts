import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { deviceClipboard } from '@/services/clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

it('reads the clipboard text', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('入席');
  expect(await deviceClipboard.readText()).toBe('入席');
});

it('treats a failed read as an empty clipboard', async () => {
  jest.mocked(getStringAsync).mockRejectedValue(new Error('Clipboard unavailable'));
  expect(await deviceClipboard.readText()).toBe('');
});

it('writes the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);
  await deviceClipboard.writeText('入席');
  expect(setStringAsync).toHaveBeenLastCalledWith('入席');
});

it('rejects when the write returns false', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await expect(deviceClipboard.writeText('入席')).rejects.toThrow();
});
