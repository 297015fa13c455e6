import { Share } from 'react-native';

import type { Services } from '@/contexts/ServicesContext';
import { deviceBackButton } from '@/services/backButton';
import { createViewCapture } from '@/services/capture';
import { deviceClipboard } from '@/services/clipboard';
import { deviceDialer } from '@/services/dialer';
import { deviceHaptics } from '@/services/haptics';
import { deviceImageSharing } from '@/services/imageSharing';
import { deviceKeepAwake } from '@/services/keepAwake';
import { deviceScreenReader } from '@/services/screenReader';
import { createFileStorage } from '@/services/storage';
import { deviceTextSize } from '@/services/textSize';

/** The real services, but for text sharing: importing react-native-share crashes Expo Go. */
export const expoGoServices: Services = {
  backButton: deviceBackButton,
  capture: createViewCapture(),
  clipboard: deviceClipboard,
  dialer: deviceDialer,
  haptics: deviceHaptics,
  imageSharing: deviceImageSharing,
  keepAwake: deviceKeepAwake,
  screenReader: deviceScreenReader,
  storage: createFileStorage(),
  textSharing: {
    async shareText(text) {
      await Share.share({ message: text });
    },
  },
  textSize: deviceTextSize,
};
