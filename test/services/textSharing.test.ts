import { TurboModuleRegistry } from 'react-native';

// Only the native module is replaced, so the library's own handling of a cancel runs.
const nativeShare = { getConstants: () => ({}), open: jest.fn() };
const getNativeModule = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'RNShare' ? nativeShare : getNativeModule(name)));

const {
  deviceTextSharing,
}: typeof import('@/services/textSharing') = require('@/services/textSharing');

it('shares the text alone', async () => {
  nativeShare.open.mockResolvedValue({ success: true, message: 'OK' });
  await deviceTextSharing.shareText('JLBAK1:e30=');
  expect(nativeShare.open).toHaveBeenLastCalledWith({
    message: 'JLBAK1:e30=',
    failOnCancel: false,
  });
});

it('resolves when the user cancels', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(deviceTextSharing.shareText('text')).resolves.toBeUndefined();
});

it('rejects when the share sheet is unavailable', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));
  await expect(deviceTextSharing.shareText('text')).rejects.toThrow('not_available');
});
