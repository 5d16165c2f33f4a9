import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kylver',
  slug: 'kylver',
  scheme: 'kylver',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
};

export default config;
