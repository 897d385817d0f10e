/* global jest */

// FlashList draws nothing until it has been measured. Its own jestSetup names an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Icons load their font after mounting, which would update state outside the test's steps.
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));
// On Android it looks for its native module as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
