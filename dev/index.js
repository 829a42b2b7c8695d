import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { TratoApp } from '../app/TratoApp';
import { getServerUrl } from './ports';
import { TestLogins } from './TestLogins';

const isBrowser = Platform.OS === 'web';

// Required lazily: several native modules throw when the browser imports them.
const { device } = isBrowser ? require('./browser') : require('../app/device');
const developmentDevice = { ...device, crashReporter: { recordError: console.error } };
const serverUrl = getServerUrl(isBrowser ? window.location.host : Constants.expoConfig.hostUri);

function DevelopmentApp() {
  return <TratoApp serverUrl={serverUrl} device={developmentDevice} SignInExtras={TestLogins} />;
}

registerRootComponent(DevelopmentApp);
