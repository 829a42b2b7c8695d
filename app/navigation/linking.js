import { routes } from './routes';
import { tabs } from './tabs';

export const linking = {
  prefixes: ['trato://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabs.map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(routes.map(({ name, path }) => [name, path])),
    },
  },
};
