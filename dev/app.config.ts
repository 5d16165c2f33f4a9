// Expo transpiles only this file. tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  // Expo resolves `favicon` against the working directory, not against the project directory.
  web: { favicon: path.join(__dirname, 'assets/favicon.png') },
};

export default config;
