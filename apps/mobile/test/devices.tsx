// Stand-ins for the modules that need a phone. Everything else, the server included, is real.

for (const [name, value] of Object.entries(globalThis.nodeNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (name) => keychain.get(name) ?? null,
    setItem: (name, value) => keychain.set(name, value),
    deleteItemAsync: async (name) => keychain.delete(name),
  };
});

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));

const mockScheduled = [];

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPermissionsAsync: async () => ({ granted: true }),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(
    async (request) => request.trigger?.date && mockScheduled.push(request),
  ),
  cancelAllScheduledNotificationsAsync: async () => mockScheduled.splice(0),
  getAllScheduledNotificationsAsync: async () => mockScheduled,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse() {},
}));

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: () => [{ granted: true }],
  };
});

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

jest.mock('react-native-video', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: (props) => <View testID="video" {...props} /> };
});

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: (props) => <View testID="map" {...props} />, Marker: View };
});

// FlashList draws only what fits a measured window, and nothing is measured here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const window = () => ({ x: 0, y: 0, width: 390, height: 4000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ ...window(), height: 150 }),
  };
});
