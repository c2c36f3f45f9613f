import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import appConfig from '../app.config';

/** The app's configuration plus the browser preview. Native builds use the root's alone. */
const config: ExpoConfig = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  icon: undefined,
  android: { package: appConfig.android?.package },
  plugins: [],
  experiments: {},
};

export default config;
