import Constants from 'expo-constants';

import { device } from './app/device';
import { createCrashReporter } from './app/device/crashReporter';
import { TratoApp } from './app/TratoApp';

const { serverUrl, hasFirebase } = Constants.expoConfig.extra;
const productionDevice = { ...device, crashReporter: createCrashReporter({ hasFirebase }) };

export function App() {
  return <TratoApp serverUrl={serverUrl} device={productionDevice} />;
}
