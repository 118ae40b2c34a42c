import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';
import {Platform} from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's switch for tests: each Animated animation ends at once.
// It must be set before any module reads the Animated export.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

require('react-native-reanimated').setUpTests();

// A screen's first render loads its modules, which exceeds the default of 1 second.
configure({asyncUtilTimeout: 15_000});
