import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Cumbre (preview)',
  slug: 'cumbre-preview',
  scheme: 'cumbre',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
