import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

/** Dimensions in pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

export interface CaptureService {
  /** Renders `view` to a PNG of `size` and resolves to its URI, valid until the next capture. */
  captureImage(view: View, size: ImageSize): Promise<string>;
}

function capturePng(view: View, { width, height }: ImageSize): Promise<string> {
  if (Platform.OS !== 'ios') return captureRef(view, { format: 'png', width, height });

  // iOS takes the size in points, and its default strategy can reject an off-screen view.
  const pixelRatio = PixelRatio.get();
  const options = {
    format: 'png',
    width: width / pixelRatio,
    height: height / pixelRatio,
  } as const;
  return captureRef(view, options).catch(() =>
    captureRef(view, { ...options, useRenderInContext: true }),
  );
}

export function createViewCapture(): CaptureService {
  // An Android share target may read the file after the sheet closes, so release is deferred.
  let previousCapture: string | null = null;

  return {
    async captureImage(view, size) {
      if (previousCapture !== null) releaseCapture(previousCapture);
      previousCapture = null;

      const capture = await capturePng(view, size);
      previousCapture = capture;
      // iOS returns a path without a scheme.
      return capture.startsWith('/') ? `file://${capture}` : capture;
    },
  };
}
