import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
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
import { deviceTextSharing } from '@/services/textSharing';
import { deviceTextSize } from '@/services/textSize';

const services: Services = {
  backButton: deviceBackButton,
  capture: createViewCapture(),
  clipboard: deviceClipboard,
  dialer: deviceDialer,
  haptics: deviceHaptics,
  imageSharing: deviceImageSharing,
  keepAwake: deviceKeepAwake,
  screenReader: deviceScreenReader,
  storage: createFileStorage(),
  textSharing: deviceTextSharing,
  textSize: deviceTextSize,
};

registerRootComponent(() => createElement(App, { services }));
