import './setup-unit';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 5000 });
