import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lab Results',
  slug: 'lab-results',
  version: '1.0.0',
  scheme: 'labresults',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { baseUrl: '/app' },
};

export default config;
