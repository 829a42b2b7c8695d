import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import * as numbers from '../../../app/domain/numbers';
import { ExploreScreen } from '../../../app/screens/explore/ExploreScreen';
import { createListingCard } from '../../support/buyerFixtures';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createPage, createUser, server } from '../../support/server';

const SAVE_LABEL = 'Guardar Nissan Kicks 2021 en favoritos';
const REMOVE_LABEL = 'Quitar Nissan Kicks 2021 de favoritos';

async function renderExplore({ cards = [createListingCard()], next, ...options } = {}) {
  server.onGet('/listings').reply(200, createPage(cards, next));
  server.onGet(/^\/catalog/).reply(200, createPage([]));
  const rendered = await renderScreen(ExploreScreen, options);
  await screen.findByText('Nissan Kicks 2021');
  return rendered;
}

function listSentParams() {
  return server.history.get.filter(({ url }) => url === '/listings').map(({ params }) => params);
}

/** FlashList gives each row's view its `index`. */
function findRow(element) {
  return element.props.index === undefined ? findRow(element.parent) : element;
}

afterEach(() => jest.restoreAllMocks());

test('a card shows its km, city and top bid', async () => {
  await renderExplore();

  expect(screen.getByText('48.300 km · Automática · Medellín')).toBeOnTheScreen();
  expect(screen.getByText('$ 30.000.000 mejor oferta · 2 ofertas')).toBeOnTheScreen();
});

test('a guest sees cards after one request', async () => {
  await renderExplore();

  expect(server.history.get.map(({ url }) => url)).toEqual(['/listings']);
});

test('a card opens its listing', async () => {
  const { navigate } = await renderExplore();

  fireEvent.press(screen.getByText('Nissan Kicks 2021'));

  expect(navigate).toHaveBeenCalledWith('ListingDetail', { listingId: 'listing-1' });
});

test('a live bid renders its own card only', async () => {
  const otherCard = createListingCard({ id: 'listing-2', title: 'Kia Rio 2019', km: 90_000 });
  const { emitLiveEvent } = await renderExplore({ cards: [createListingCard(), otherCard] });
  const formatKm = jest.spyOn(numbers, 'formatKm');

  emitLiveEvent({
    resource: 'listings',
    id: 'listing-2',
    changes: { top_bid_amount: 35_000_000 },
  });

  await screen.findByText('$ 35.000.000');
  expect(formatKm.mock.calls).toEqual([[90_000]]);
});

test('the banner follows the listing that a refresh moves to the second row', async () => {
  const secondCard = createListingCard({ id: 'listing-2', title: 'Kia Rio 2019' });
  const newCard = createListingCard({ id: 'listing-3', title: 'Mazda 2 2022' });
  const { emitLiveEvent } = await renderExplore({ cards: [createListingCard(), secondCard] });
  server.onGet('/listings').reply(200, createPage([newCard, createListingCard(), secondCard]));

  emitLiveEvent({ resource: 'listings' });

  await screen.findByText('Mazda 2 2022');
  const bannerRow = findRow(screen.getByText('Un trato con menos riesgo'));
  expect(within(bannerRow).getByText('Nissan Kicks 2021')).toBeOnTheScreen();
});

test('fast typing sends one search', async () => {
  await renderExplore();

  for (const text of ['k', 'ki', 'kia ']) {
    fireEvent.changeText(screen.getByLabelText('Buscar'), text);
  }

  await waitFor(() => expect(listSentParams()).toEqual([{}, { search: 'kia' }]));
});

test('the Motos chip asks for motorcycles', async () => {
  await renderExplore();

  fireEvent.press(screen.getByRole('radio', { name: 'Motos' }));

  await waitFor(() => expect(listSentParams().at(-1)).toEqual({ vehicle_type: 'motorcycle' }));
});

test('a sort choice sets the ordering', async () => {
  await renderExplore();

  fireEvent.press(screen.getByRole('button', { name: 'Ordenar' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Menor precio' }));

  await waitFor(() => expect(listSentParams().at(-1)).toEqual({ ordering: 'asking_price' }));
});

test('a typed price filter is sent as a whole number', async () => {
  await renderExplore();

  fireEvent.press(screen.getByRole('button', { name: 'Filtros' }));
  fireEvent.changeText(screen.getByLabelText('Precio hasta'), '$ 45.000.000');

  await waitFor(() => expect(listSentParams().at(-1)).toEqual({ price_max: 45_000_000 }));
});

test('a reversed year range gets its message', async () => {
  await renderExplore();

  fireEvent.press(screen.getByRole('button', { name: 'Filtros' }));
  fireEvent.changeText(screen.getByLabelText('Año desde'), '2020');
  fireEvent.changeText(screen.getByLabelText('Año hasta'), '2015');
  fireEvent.press(screen.getByRole('button', { name: 'Ver resultados' }));

  expect(await screen.findByText('No puede ser menor que «desde».')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const nextCard = createListingCard({ id: 'listing-2', title: 'Kia Rio 2019' });
  server.onGet('/listings?cursor=2').reply(200, createPage([nextCard]));
  await renderExplore({ next: '/listings?cursor=2' });

  fireEvent(screen.getByText('Nissan Kicks 2021'), 'endReached');

  expect(await screen.findByText('Kia Rio 2019')).toBeOnTheScreen();
});

test('offline, the cards come with their age', async () => {
  await renderExplore({ isOnline: false });

  expect(screen.getByText('Última actualización: hace un momento')).toBeOnTheScreen();
});

test('the heart saves a favourite', async () => {
  server.onPut('/me/favourites/listing-1').reply(204);
  await renderExplore({ user: createUser() });

  fireEvent.press(screen.getByRole('button', { name: SAVE_LABEL }));

  await waitFor(() => expect(server.history.put).toHaveLength(1));
  expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

test('a failed save empties the heart again', async () => {
  server.onPut('/me/favourites/listing-1').reply(503, createErrorBody('service_unavailable'));
  await renderExplore({ user: createUser() });

  fireEvent.press(screen.getByRole('button', { name: SAVE_LABEL }));

  await screen.findByText(/Trato no está disponible/);
  expect(await screen.findByRole('button', { name: SAVE_LABEL })).toBeOnTheScreen();
});
