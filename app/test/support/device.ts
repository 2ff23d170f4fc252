// Stands in for the phone's native side. Everything above it, and the server, is real.
import 'react-native-gesture-handler/jestSetup';

globalThis.fetch = globalThis.standIn.fetch;

jest.mock('expo/fetch', () => ({ fetch: globalThis.standIn.fetch }));
jest.mock('../../src/services/device/serverUrl', () => ({ serverUrl: globalThis.standIn.url }));
// Jest lacks Metro's `require.context`.
jest.mock('../../src/shell/screenFiles', () => ({
  screenFiles: jest
    .requireActual('node:fs')
    .globSync(`${__dirname}/../../src/screens/**/*Screen.tsx`)
    .map((file) => jest.requireActual(file)),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  createURL: (path) => `gigworkforce://${path.slice(1)}`,
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(80),
  };
});
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateCamera() {}
    render() {
      return createElement('MapView', this.props);
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    PROVIDER_GOOGLE: 'google',
  };
});

// On Android the pickers look up their native dialogs as they are imported.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
