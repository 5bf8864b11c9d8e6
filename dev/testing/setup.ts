/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists mock factories above imports. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Icons would otherwise load their font and render again after a test has ended.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

require('react-native-reanimated').setUpTests();

// A first render loads its modules lazily, which takes several seconds on a cold cache.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
