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

const swc = (parser) => [
  '@swc/jest',
  {
    sourceMaps: true,
    jsc: {
      parser,
      target: 'es2022',
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
  },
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
    // Babel is many times slower, so it gets only what is written in Flow.
    '/node_modules/@?react-native/.+\\.js$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
      },
    ],
    '\\.m?jsx?$': swc({ syntax: 'ecmascript', jsx: true }),
    '\\.ts$': swc({ syntax: 'typescript' }),
    '\\.tsx$': swc({ syntax: 'typescript', tsx: true }),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSFORMED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
}));
