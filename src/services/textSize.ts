import { Dimensions, PixelRatio } from 'react-native';

export interface TextSizeService {
  /** Returns the system's text scale, where 1 is the default size. */
  getScale(): number;
  subscribe(listener: () => void): () => void;
}

export const deviceTextSize: TextSizeService = {
  getScale: () => PixelRatio.getFontScale(),
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
