import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppProviders } from '../../app/AppProviders';
import { USER_STORAGE_KEY } from '../../app/context/SessionContext';
import { RootNavigator } from '../../app/navigation/RootNavigator';
import { createPrivateStorage } from '../../app/services/privateStorage';
import { pressButton } from '../support/actions';
import { createListingDetail } from '../support/buyerFixtures';
import { createFakeDevice } from '../support/fakeDevice';
import { createPage, createUser, server } from '../support/server';

jest.mock('@react-navigation/stack', () => ({
  createStackNavigator: () => require('../support/TestStack').TestStack,
}));
jest.mock('../../app/navigation/TabNavigator', () => ({ TabNavigator: () => null }));

const AMOUNT_LABEL = 'Valor de tu oferta';
const SUGGESTED_AMOUNT = '$ 30.500.000';

async function renderApp() {
  const user = createUser();
  await createPrivateStorage().setItem(USER_STORAGE_KEY, user);
  server.onGet('/me').reply(200, user);
  server.onGet(/questions/).reply(200, createPage([]));
  for (const id of ['first', 'second']) {
    server.onGet(`/listings/${id}`).reply(200, createListingDetail({ id, title: id }));
  }
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() });

  const onReady = jest.fn();
  render(
    <AppProviders device={createFakeDevice({ token: 'token-1' })}>
      <RootNavigator areFontsReady onReady={onReady} />
    </AppProviders>,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled());
}

async function openListingLink(listingId) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  act(() => handleUrl({ url: `trato://listings/${listingId}` }));
  await screen.findAllByText(listingId);
}

async function typeBidOnFirstListing(amountText) {
  await openListingLink('first');
  await pressButton('Ofertar');
  fireEvent.changeText(screen.getByLabelText(AMOUNT_LABEL), amountText);
}

test('a link to another listing closes the bid sheet', async () => {
  await renderApp();
  await typeBidOnFirstListing('33.000.000');

  await openListingLink('second');

  expect(screen.queryByLabelText(AMOUNT_LABEL)).toBeNull();
});

test('a typed bid does not follow a link to a cached listing', async () => {
  await renderApp();
  await openListingLink('second');
  await typeBidOnFirstListing('33.000.000');

  await openListingLink('second');
  await pressButton('Ofertar');

  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(SUGGESTED_AMOUNT);
});
