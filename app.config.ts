import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Landside',
  slug: 'landside',
  scheme: 'landside',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
