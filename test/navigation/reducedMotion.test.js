import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppProviders } from '../../app/AppProviders';
import { WELCOME_SEEN_KEY } from '../../app/screens/account/WelcomeScreen';
import { createPrivateStorage } from '../../app/services/privateStorage';
import { pressText } from '../support/actions';
import { createListingCard, createListingDetail } from '../support/buyerFixtures';
import { createFakeDevice } from '../support/fakeDevice';
import { createPage, server } from '../support/server';

/** The stack's import warns that React Native deprecates InteractionManager. */
function requireRootNavigator() {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { RootNavigator } = require('../../app/navigation/RootNavigator');
  warn.mockRestore();
  return RootNavigator;
}

function isLaidOut(element) {
  if (!element) return true;
  return StyleSheet.flatten(element.props.style)?.display !== 'none' && isLaidOut(element.parent);
}

// The test setup turns reduced motion on.
test('with reduced motion, Explore keeps its layout behind a listing', async () => {
  const RootNavigator = requireRootNavigator();
  server.onGet('/listings').reply(200, createPage([createListingCard()]));
  server.onGet('/listings/listing-1').reply(200, createListingDetail());
  server.onGet(/questions/).reply(200, createPage([]));
  await createPrivateStorage().setItem(WELCOME_SEEN_KEY, true);
  render(
    <AppProviders device={createFakeDevice({})}>
      <RootNavigator areFontsReady />
    </AppProviders>,
  );

  await pressText('Nissan Kicks 2021');

  await screen.findByRole('button', { name: 'Ofertar' });
  expect(isLaidOut(screen.getByText('Recién publicados', { includeHiddenElements: true }))).toBe(
    true,
  );
});
