import { Dimensions, PixelRatio } from 'react-native';

export interface TextSizeService {
  /** Returns the system's text scale, where 1 is the default size. */
  getScale(): number;
  subscribe(listener: () => void): () => void;
}

export const deviceTextSize: TextSizeService = {
  // Android widens a float, so its 1.3 arrives as 1.29999995.
  getScale: () => Math.round(PixelRatio.getFontScale() * 100) / 100,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
