import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kennel Log',
  slug: 'hunting-dog-kennel-log',
  version: '1.0.0',
  scheme: 'kennellog',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }]],
};

export default config;
