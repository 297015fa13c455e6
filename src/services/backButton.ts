import { BackHandler } from 'react-native';

export interface BackButtonService {
  /**
   * Consumes Android's back press until the returned function is called. Only the newest
   * subscriber's `onPress` runs.
   */
  subscribe(onPress: () => void): () => void;
}

export const deviceBackButton: BackButtonService = {
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
