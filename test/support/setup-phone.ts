// UTCDateMini must extend the real Date, so it loads before fake timers replace that class.
import '@date-fns/utc/date/mini';
import './setup-unit';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 5000 });
