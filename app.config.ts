import type { ExpoConfig } from 'expo/config';

import ids from './constants/appleIds.json';

const config: ExpoConfig = {
  name: 'Coffee Intake Tracker',
  slug: 'coffee-intake-tracker',
  version: '1.0.0',
  scheme: 'coffeeintake',
  platforms: ['ios', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: ids.bundleId,
    deploymentTarget: '17.0',
    supportsTablet: true,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: '#F7F8FA',
        dark: { backgroundColor: '#1C1C1E' },
      },
    ],
  ],
};

export default config;
