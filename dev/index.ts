import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/contexts/ServicesContext';

// Each module imports libraries that fail on the other's platform, so only one is evaluated.
const services: Services =
  Platform.OS === 'web'
    ? require('./browserServices').browserServices
    : require('./expoGoServices').expoGoServices;

registerRootComponent(() => createElement(App, { services }));
