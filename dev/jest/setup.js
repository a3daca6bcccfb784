import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { beforeEach } from '@jest/globals';
import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { configure } from '@testing-library/react-native';

import '../../src/localization';
import { installFakeAppState } from '../fakes/appState';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// A dropdown opens only after it has measured its field.
MockNativeMethods.measureInWindow.mockImplementation((callback) => callback(20, 100, 350, 48));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(installFakeAppState);
