// UTCDateMini must extend the real Date, so it loads before fake timers replace that class.
import '@date-fns/utc/date/mini';
import './setup-unit';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 5000 });

// In development React captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
