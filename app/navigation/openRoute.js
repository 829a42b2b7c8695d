const TAB_NAMES = [
  'Explore',
  'Sell',
  'Credit',
  'Documents',
  'Dealer',
  'Advisor',
  'Operator',
  'Account',
];

/** Opens any route by name. A tab is opened by going back to the tab bar. */
export function openRoute(navigation, name, params) {
  if (TAB_NAMES.includes(name))
    navigation.navigate('Tabs', { screen: name, params }, { pop: true });
  else navigation.navigate(name, params);
}
