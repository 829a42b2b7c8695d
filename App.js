import Constants from 'expo-constants';
import { Appearance } from 'react-native';

import { device } from './app/device';
import { createCrashReporter } from './app/device/crashReporter';
import { TratoApp } from './app/TratoApp';

const { serverUrl, hasFirebase } = Constants.expoConfig.extra;
const productionDevice = { ...device, crashReporter: createCrashReporter({ hasFirebase }) };

// Android's theme, and with it the navigation bar, would otherwise follow the phone's dark mode.
Appearance.setColorScheme('light');

export function App() {
  return <TratoApp serverUrl={serverUrl} device={productionDevice} />;
}
