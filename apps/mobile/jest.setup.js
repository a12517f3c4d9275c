require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// expo-router's test library swaps in Reanimated's mock, which lacks much of the real module.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The drawer reads React Native's deprecated InteractionManager as it loads, in every suite.
const { warn } = console;
console.warn = (...parts) => /^InteractionManager has been/.test(parts[0]) || warn(...parts);

// Icons otherwise load their font after the first render, outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-secure-store', () => require('./src/testing/device').secureStore);
jest.mock('expo-network', () => require('./src/testing/device').network);
jest.mock('expo-video', () => require('./src/testing/video'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({ getRandomValues: (array) => crypto.getRandomValues(array) }));

// FlashList draws only the rows that fit, and nothing has a size under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 80 }),
  };
});

require('@/platform/i18n');
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
