import { fileURLToPath } from 'node:url';

// Published as source or as ES modules.
const UNTRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry/react-native',
  'lucide-react-native',
  '@shopify/flash-list',
  'gifted-charts-core',
  'supercluster',
  'kdbush',
];

export const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: fileURLToPath(new URL('../..', import.meta.url)),
  testMatch: ['<rootDir>/test/app/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/support/phone/environment.js',
  setupFiles: ['<rootDir>/test/support/phone/native-modules.ts'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSFORMED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
}));
