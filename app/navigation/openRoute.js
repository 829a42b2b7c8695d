import { tabs } from './tabs';

/** Opens any route by name. A tab is opened by going back to the tab bar. */
export function openRoute(navigation, name, params) {
  const isTab = tabs.some((tab) => tab.name === name);
  if (isTab) navigation.navigate('Tabs', { screen: name, params }, { pop: true });
  else navigation.navigate(name, params);
}
