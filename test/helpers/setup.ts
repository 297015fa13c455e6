import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes has no Intl.PluralRules, so the tests must run on the app's polyfill.
Reflect.deleteProperty(Intl, 'PluralRules');
