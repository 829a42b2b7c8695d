import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { ListingDetailScreen } from '../../../app/screens/explore/ListingDetailScreen';
import { pressButton } from '../../support/actions';
import { createListingDetail, createOwnBid } from '../../support/buyerFixtures';
import { renderScreen } from '../../support/renderScreen';
import {
  createErrorBody,
  createPage,
  createUser,
  getRequestBodies,
  server,
} from '../../support/server';

const BIDS_URL = '/listings/listing-1/bids';
const params = { listingId: 'listing-1' };

async function renderDetail(fields, options = { user: createUser() }) {
  server.onGet('/listings/listing-1').reply(200, createListingDetail(fields));
  server.onGet(/questions/).reply(200, createPage([]));
  const rendered = await renderScreen(ListingDetailScreen, { params, ...options });
  await screen.findByText('Nissan Kicks 2021');
  return rendered;
}

async function reviewBid(amountText) {
  await pressButton('Ofertar');
  fireEvent.changeText(screen.getByLabelText('Valor de tu oferta'), amountText);
  await pressButton('Revisar oferta');
}

describe('Listing Detail', () => {
  test('papers are shown as declared, expired or undeclared', async () => {
    await renderDetail();

    for (const label of ['Con prenda', 'Sin multas', 'SOAT vencido', 'Impuestos sin declarar']) {
      expect(screen.getByText(label)).toBeOnTheScreen();
    }
  });

  test('a good price shows its distance from the guide', async () => {
    const guidePrices = { fast: 46_000_000, balanced: 50_000_000, patient: 53_000_000 };

    await renderDetail({ price_rating: 'good', guide_prices: guidePrices });

    expect(screen.getByText('20 % menos')).toBeOnTheScreen();
  });

  test('a suspicious price gets a warning in place of the scale', async () => {
    const guidePrices = { fast: 92_000_000, balanced: 100_000_000, patient: 106_000_000 };

    await renderDetail({ price_rating: 'suspicious', guide_prices: guidePrices });

    expect(screen.getByText('Cuidado: podría ser una estafa')).toBeOnTheScreen();
    expect(screen.queryByText('Frente a la guía de precios')).not.toBeOnTheScreen();
  });

  test.each([
    [{ is_owner: true }, 'Administrar'],
    [{ is_in_showroom: true }, /Contactar/],
    [{ status: 'sold' }, 'Explorar vehículos'],
  ])('with %p, %p replaces Bid', async (fields, name) => {
    await renderDetail(fields);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ofertar' })).not.toBeOnTheScreen();
  });

  test('Bid is disabled at the limit', async () => {
    await renderDetail({ top_bid_amount: 59_900_000, min_bid_amount: 60_000_001 });

    expect(screen.getByRole('button', { name: 'Ofertar' })).toBeDisabled();
  });

  test('a live bid tells the leading bidder that they were outbid', async () => {
    const { emitLiveEvent } = await renderDetail({ own_bid_amount: 30_000_000 });
    const changes = { status: 'active', asking_price: 40_000_000, top_bid_amount: 31_000_000 };

    emitLiveEvent({ resource: 'listings', id: 'listing-1', changes });

    expect(await screen.findByText('Te superaron')).toBeOnTheScreen();
  });

  test('Share hands the public link to the system sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderDetail();

    await pressButton('Compartir');

    expect(share.mock.calls[0][0].message).toContain('https://api.test/l/listing-1');
  });

  test('a photo opens the full-screen viewer', async () => {
    await renderDetail();

    await pressButton('Foto 1 de 1');

    expect(screen.getByRole('button', { name: 'Cerrar' })).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    server.onGet('/listings/listing-1').replyOnce(503, createErrorBody('service_unavailable'));
    server.onGet('/listings/listing-1').replyOnce(200, createListingDetail());
    await renderScreen(ListingDetailScreen, { params });

    await pressButton('Reintentar');

    expect(await screen.findByText('Nissan Kicks 2021')).toBeOnTheScreen();
  });

  test('a removed listing says so', async () => {
    server.onGet('/listings/listing-1').reply(404, createErrorBody('not_found'));

    await renderScreen(ListingDetailScreen, { params });

    expect(await screen.findByText('Ya no está disponible')).toBeOnTheScreen();
  });
});

describe('bid sheet', () => {
  test('a guest is asked to sign in', async () => {
    server.onGet('/config').reply(200, { sign_in_channels: ['email'] });
    await renderDetail({}, {});

    await pressButton('Ofertar');

    expect(await screen.findByRole('button', { name: 'Enviar código' })).toBeOnTheScreen();
  });

  test('an amount under the increment names the minimum', async () => {
    await renderDetail();

    await reviewBid('30.050.000');

    expect(await screen.findByText(/Oferta al menos \$ 30\.100\.001/)).toBeOnTheScreen();
  });

  test('nothing is sent before the confirmation', async () => {
    await renderDetail();

    await reviewBid('31.000.000');

    await screen.findByText('Confirma tu oferta');
    expect(server.history.post).toEqual([]);
  });

  test('a confirmed bid is sent as a whole number', async () => {
    server.onPost(BIDS_URL).reply(201, createOwnBid());
    await renderDetail();

    await reviewBid('31.000.000');
    await pressButton('Enviar oferta');

    await screen.findByText('Enviamos tu oferta.');
    expect(getRequestBodies('post', BIDS_URL)).toEqual([{ amount: 31_000_000 }]);
  });

  test('a placed bid opens My Bids', async () => {
    server.onPost(BIDS_URL).reply(201, createOwnBid());
    const { navigate } = await renderDetail();

    await reviewBid('31.000.000');
    await pressButton('Enviar oferta');

    await waitFor(() => expect(navigate).toHaveBeenCalledWith('MyBids', undefined));
  });

  test('a bid that was overtaken returns to its amount', async () => {
    server.onPost(BIDS_URL).reply(400, createErrorBody('bid_below_minimum', 'amount'));
    await renderDetail();

    await reviewBid('31.000.000');
    await pressButton('Enviar oferta');

    expect(await screen.findByText(/Alguien acaba de ofertar más/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Valor de tu oferta')).toHaveDisplayValue('$ 31.000.000');
  });

  test('with no connection the confirm step stays and says so', async () => {
    server.onPost(BIDS_URL).networkError();
    await renderDetail();

    await reviewBid('31.000.000');
    await pressButton('Enviar oferta');

    expect(await screen.findByText(/^Sin conexión/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enviar oferta' })).toBeEnabled();
  });

  test('a failure after the sheet was closed is still reported', async () => {
    let answerRequest;
    server.onPost(BIDS_URL).reply(() => new Promise((resolve) => (answerRequest = resolve)));
    await renderDetail();
    await reviewBid('31.000.000');
    await pressButton('Enviar oferta');
    await pressButton('Cerrar');

    answerRequest([503]);

    expect(await screen.findByText(/^Trato no está disponible/)).toBeOnTheScreen();
  });
});

describe('a dealer', () => {
  const OPEN_LISTINGS_URL = '/dealer/open-listings';
  const OFFERS_URL = '/listings/listing-1/dealer-offers';
  const FIRM_OFFER = { id: 'offer-1', amount: 36_000_000, valid_until: '2099-03-10' };
  const asDealer = { user: createUser({ role: 'dealer' }) };

  function answerOpenListing(firmOffer) {
    const page = createPage([{ id: 'listing-1', firm_offer: firmOffer }]);
    server.onGet(OPEN_LISTINGS_URL).reply(200, page);
  }

  test.each(['active', 'paused'])('makes an offer on an open %s listing', async (status) => {
    answerOpenListing(null);
    server.onPost(OFFERS_URL).reply(201, FIRM_OFFER);
    await renderDetail({ status }, asDealer);
    await pressButton('Hacer oferta');
    fireEvent.changeText(screen.getByLabelText('Valor de la oferta'), '36.000.000');
    answerOpenListing(FIRM_OFFER);

    await pressButton('Enviar oferta');

    await screen.findByText('Enviamos tu oferta.');
    expect(getRequestBodies('post', OFFERS_URL)).toMatchObject([{ amount: 36_000_000 }]);
    expect(await screen.findByRole('button', { name: 'Cambiar oferta' })).toBeOnTheScreen();
  });

  test("sees the firm's open offer and its last day", async () => {
    answerOpenListing(FIRM_OFFER);

    await renderDetail({}, asDealer);

    expect(await screen.findByText('$ 36.000.000')).toBeOnTheScreen();
    expect(screen.getByText('Vale hasta el 10 de marzo de 2099')).toBeOnTheScreen();
  });

  test('can still bid on an open listing', async () => {
    answerOpenListing(null);
    await renderDetail({}, asDealer);

    await pressButton('Ofertar como particular');

    expect(screen.getByLabelText('Valor de tu oferta')).toBeOnTheScreen();
  });

  test.each([
    ['is closed to dealers', [200, createPage([])]],
    ['cannot be checked', [503]],
  ])('gets Bid when the listing %s', async (_, response) => {
    server.onGet(OPEN_LISTINGS_URL).reply(...response);

    await renderDetail({}, asDealer);

    expect(await screen.findByRole('button', { name: 'Ofertar', busy: false })).toBeEnabled();
  });
});

test('a private buyer makes no dealer request', async () => {
  await renderDetail();

  expect(server.history.get.map(({ url }) => url)).not.toContain('/dealer/open-listings');
});

test('a dismissed bid returns when its sheet is reopened', async () => {
  await renderDetail();
  await pressButton('Ofertar');
  fireEvent.changeText(screen.getByLabelText('Valor de tu oferta'), '33.333.000');

  await pressButton('Cerrar');
  await pressButton('Ofertar');

  expect(screen.getByLabelText('Valor de tu oferta')).toHaveDisplayValue('$ 33.333.000');
});
