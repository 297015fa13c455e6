import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { createViewCapture, type ImageSize } from '@/services/capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 1080, height: 1440 };
const IS_IOS = Platform.OS === 'ios';

/** Pixel size of each temporary file, by the string that the native module returned for it. */
const capturedFiles = new Map<string, ImageSize>();

beforeEach(() => {
  let captureCount = 0;
  capturedFiles.clear();
  jest.resetAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  // iOS takes points and returns a path; Android takes pixels and returns a URI.
  jest.mocked(captureRef).mockImplementation(async (_view, { width = 0, height = 0 } = {}) => {
    const scale = IS_IOS ? PixelRatio.get() : 1;
    const result = `${IS_IOS ? '' : 'file://'}/cache/${++captureCount}.png`;
    capturedFiles.set(result, { width: width * scale, height: height * scale });
    return result;
  });
  jest.mocked(releaseCapture).mockImplementation((result) => capturedFiles.delete(result));
});

it.each([2, 3])('captures the requested pixel size at pixel ratio %i', async (pixelRatio) => {
  jest.mocked(PixelRatio.get).mockReturnValue(pixelRatio);
  await createViewCapture().captureImage(VIEW, SIZE);
  expect([...capturedFiles.values()]).toEqual([SIZE]);
});

it('resolves to a file URI', async () => {
  expect(await createViewCapture().captureImage(VIEW, SIZE)).toBe('file:///cache/1.png');
});

it('returns a data URI unchanged', async () => {
  jest.mocked(captureRef).mockResolvedValue('data:image/png;base64,AAAA');
  expect(await createViewCapture().captureImage(VIEW, SIZE)).toBe('data:image/png;base64,AAAA');
});

it('deletes the previous file at the next capture', async () => {
  const capture = createViewCapture();
  await capture.captureImage(VIEW, SIZE);
  await capture.captureImage(VIEW, SIZE);
  expect([...capturedFiles.keys()]).toEqual([expect.stringContaining('/cache/2.png')]);
});

it('rejects when rendering keeps failing', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('The view cannot be captured'));
  await expect(createViewCapture().captureImage(VIEW, SIZE)).rejects.toThrow('cannot be captured');
});

it('retries with useRenderInContext on iOS only', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('The view cannot be captured'));
  await Promise.allSettled([createViewCapture().captureImage(VIEW, SIZE)]);
  const retryOptions = jest.mocked(captureRef).mock.calls[1]?.[1];
  expect(retryOptions?.useRenderInContext).toBe(IS_IOS ? true : undefined);
});
