import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sales Dashboard',
  slug: 'sales-dashboard',
  scheme: 'salesdashboard',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.salesdashboard', supportsTablet: true },
  android: { package: 'app.salesdashboard', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router', 'expo-secure-store', 'expo-localization'],
  experiments: { typedRoutes: true },
};

export default config;
