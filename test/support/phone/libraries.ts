// They remember nothing of a launch once its screens are gone, and are slow to load.
const STATELESS = [
  'expo',
  'react',
  'react/jsx-runtime',
  'react-native',
  'expo-constants',
  'expo-font',
  'expo-location',
  'expo-router',
  'expo-router/js-tabs',
  'expo-splash-screen',
  'expo-status-bar',
  'react-native-gifted-charts',
  'react-native-qrcode-svg',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  '@shopify/flash-list',
  'intl-pluralrules',
  'luxon',
  'zod',
];

// React Native loads each on first use, and a first pass of Babel would stall the test's server.
const LAZY_PARTS = [
  'AccessibilityInfo',
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'KeyboardAvoidingView',
  'Modal',
  'Pressable',
  'RefreshControl',
  'Switch',
];

/** Loads the libraries that all launches of a test file share. */
export function shareLibraries() {
  for (const name of STATELESS) {
    const library = module.require(name);
    jest.doMock(name, () => library);
  }
  for (const part of LAZY_PARTS) Reflect.get(jest.requireActual('react-native'), part);
}
