import 'react-native-gesture-handler/jestSetup';

import {configure} from '@testing-library/react-native';

// Screens wait for a real server, which may share its cores with other tests.
configure({asyncUtilTimeout: 30_000});

// Its responses update state at any time, so React must not expect act() there.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'en', languageTag: 'en-GB'}],
}));

// FlashList renders only the items that fit the sizes it measures.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = {x: 0, y: 0, width: 400, height: 900};
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({x: 0, y: 0, width: 100, height: 100}),
  };
});
