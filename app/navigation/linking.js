import { Linking } from 'react-native';

import { routes } from './routes';
import { tabs } from './tabs';

let isLaunchUrlConsumed = false;

/** A sign-out remounts the navigator, which must not open the launch URL for the next user. */
function consumeLaunchUrl() {
  if (isLaunchUrlConsumed) return null;
  isLaunchUrlConsumed = true;
  return Linking.getInitialURL();
}

export const linking = {
  prefixes: ['trato://'],
  getInitialURL: consumeLaunchUrl,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabs.map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(routes.map(({ name, path }) => [name, path])),
    },
  },
};
