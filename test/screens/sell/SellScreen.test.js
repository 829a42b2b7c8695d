import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ManageListingScreen } from '../../../app/screens/sell/ManageListingScreen';
import { SellScreen } from '../../../app/screens/sell/SellScreen';
import { pressText } from '../../support/actions';
import { createOwnListing } from '../../support/myListings';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createPage, createUser, server } from '../../support/server';

const DEALER_OFFERS_LABEL = 'Recibir ofertas de concesionarios';

async function renderListing(fields) {
  server.onGet('/me/listings').reply(200, createPage([createOwnListing(fields)]));
  const rendered = await renderScreen(SellScreen, { user: createUser() });
  await screen.findByText('Nissan Kicks 2021');
  return rendered;
}

function openActions() {
  fireEvent.press(screen.getByLabelText('Opciones de Nissan Kicks 2021'));
}

test('a guest who wants to publish is asked to sign in', async () => {
  server.onGet('/config').reply(200, { sign_in_channels: ['email'] });
  await renderScreen(SellScreen);

  await pressText('Publicar mi vehículo');

  expect(await screen.findByText('Enviar código')).toBeOnTheScreen();
});

test('a listing shows its price, days live and status', async () => {
  await renderListing({ status: 'paused' });

  expect(screen.getByText('$ 74.500.000 · 4 días')).toBeOnTheScreen();
  expect(screen.getByText('Pausada')).toBeOnTheScreen();
});

test('dealer offers are hidden until the server makes them available', async () => {
  await renderListing({ days_live: 59 });

  expect(screen.queryByText(DEALER_OFFERS_LABEL)).toBeNull();
});

test.each([
  [DEALER_OFFERS_LABEL, { dealer_offers_available: true }, 'DealerOffers'],
  ['Solicitar consignación', {}, 'Consignment'],
  ['Aún no tienes ofertas', { bid_count: 0 }, 'BidsInbox'],
  ['5 ofertas', { bid_count: 5 }, 'BidsInbox'],
  ['1 pregunta sin responder', { unanswered_question_count: 1 }, 'ListingQuestions'],
])('"%s" opens its screen', async (label, fields, routeName) => {
  const { navigate } = await renderListing(fields);

  await pressText(label);

  expect(navigate).toHaveBeenCalledWith(routeName, { listingId: 'listing-1' });
});

test('an accepted listing leads to its introduction', async () => {
  const { navigate } = await renderListing({ status: 'offerAccepted', introduction_id: 'intro-1' });

  await pressText('Ver el trato');

  expect(navigate).toHaveBeenCalledWith('Introduction', { introductionId: 'intro-1' });
});

test('a taken-down listing shows the reason', async () => {
  await renderListing({ status: 'withdrawn', takedown_reason: 'Fotos de otro carro' });

  expect(screen.getByText('Fotos de otro carro')).toBeOnTheScreen();
});

test('a taken-down listing can be deleted', async () => {
  await renderListing({ status: 'withdrawn', takedown_reason: 'Fotos de otro carro' });

  openActions();

  expect(await screen.findByText('Eliminar')).toBeOnTheScreen();
});

test('the list shows a pause once it is saved', async () => {
  await renderListing();
  server.onPost('/me/listings/listing-1/pause').reply(200, {});
  server.onGet('/me/listings').reply(200, createPage([createOwnListing({ status: 'paused' })]));
  openActions();

  await pressText('Pausar');

  expect(await screen.findByText('Pausada')).toBeOnTheScreen();
});

test('a refused deletion says why', async () => {
  await renderListing();
  server.onDelete('/me/listings/listing-1').reply(409, createErrorBody('introduction_open'));
  openActions();
  await pressText('Eliminar');

  await pressText('Eliminar publicación');

  expect(await screen.findByText(/Tienes un trato en curso/)).toBeOnTheScreen();
});

test('deleting from the manage screen returns to the Sell tab', async () => {
  server.onGet('/me/listings/listing-1').reply(200, createOwnListing());
  server.onDelete('/me/listings/listing-1').reply(204);
  const { navigate } = await renderScreen(ManageListingScreen, {
    user: createUser(),
    params: { listingId: 'listing-1' },
  });
  await pressText('Eliminar');

  await pressText('Eliminar publicación');

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'Sell' }));
});
