// Stand-ins for the libraries that need a real phone. All of the app's own code runs unchanged.
import { device as mockDevice, listen as mockListen } from './device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => jest.requireActual('./crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, options) =>
    void mockDevice.shared.push({ uri, ...options, content: mockDevice.disk.get(uri) }),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockDevice.language }],
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => Number(mockDevice.lock.set),
  async authenticateAsync() {
    mockDevice.lock.prompts++;
    return { success: mockDevice.lock.passes };
  },
}));

jest.mock('expo-screen-capture', () => {
  const hide = async () => void (mockDevice.hiddenFromSwitcher = true);
  const show = async () => void (mockDevice.hiddenFromSwitcher = false);
  return process.env.EXPO_OS === 'ios'
    ? { enableAppSwitcherProtectionAsync: hide, disableAppSwitcherProtectionAsync: show }
    : { preventScreenCaptureAsync: hide, allowScreenCaptureAsync: show };
});

jest.mock('expo-location', () => {
  const permission = async () => {
    const status = mockDevice.location.permission;
    return { status, canAskAgain: status !== 'denied' };
  };
  const position = async () => ({ coords: mockDevice.location.position });
  return {
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: async () => mockDevice.location.on,
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync() {
      mockDevice.location.permission = mockDevice.location.answer;
      return permission();
    },
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: position,
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(handle) {
    const report = () => handle({ isConnected: mockDevice.network !== 'none' });
    report();
    return mockListen('network', report).remove;
  },
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: (picker) => void (mockDevice.datePicker = picker) },
}));

jest.mock('react-native-maps', () => {
  const react = jest.requireMock('react');
  function MapView({ ref, ...props }) {
    react.useImperativeHandle(ref, () => ({
      animateToRegion: (region) => void (mockDevice.mapRegion = region),
    }));
    return react.createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

// Nothing is laid out under Jest, and FlashList draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
