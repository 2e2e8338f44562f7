// UTCDateMini must extend the real Date, so it loads before fake timers replace that class.
import '@date-fns/utc/date/mini';
import 'react-native-gesture-handler/jestSetup';
import './setup-unit';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Pre-empts the mock of expo-router/testing-library, whose shared values reset on every render.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));

setUpTests();
configure({ asyncUtilTimeout: 5000 });

// In development React captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
