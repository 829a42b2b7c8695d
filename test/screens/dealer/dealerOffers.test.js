import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DealerOffersScreen } from '../../../app/screens/dealer/DealerOffersScreen';
import { DealerScreen } from '../../../app/screens/dealer/DealerScreen';
import { pressButton } from '../../support/actions';
import { createVehicle } from '../../support/dealers';
import { renderScreen } from '../../support/renderScreen';
import {
  createErrorBody,
  createPage,
  createUser,
  getRequestBodies,
  server,
} from '../../support/server';

const OFFERS_URL = '/listings/listing-1/dealer-offers';
const OPT_IN_URL = '/listings/listing-1/dealer-opt-in';
const OFFER = {
  id: 'offer-1',
  amount: 36_000_000,
  valid_until: '2099-03-10',
  status: 'open',
  created_at: '2026-03-03T12:00:00Z',
  partner_name: 'Autos Norte',
  introduction_id: null,
};

describe('Dealer Offers', () => {
  function renderOffers({ offers = [OFFER], ...optIn } = {}) {
    server.onGet(OPT_IN_URL).reply(200, {
      listing: createVehicle(),
      is_enabled: true,
      is_eligible: true,
      is_for_sale: true,
      is_in_showroom: false,
      available_at: '2020-03-02T04:30:00Z',
      ...optIn,
    });
    server.onGet(OFFERS_URL).reply(200, createPage(offers));
    const params = { listingId: 'listing-1' };
    return renderScreen(DealerOffersScreen, { user: createUser(), params });
  }

  test('before day 60 it gives the date in Bogotá and no opt-in button', async () => {
    await renderOffers({ is_enabled: false, is_eligible: false });

    expect(await screen.findByText('Disponible desde el 1 de marzo de 2020')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Recibir ofertas' })).toBeNull();
  });

  test('a refused opt-in says why', async () => {
    server.onPut(OPT_IN_URL).reply(409, createErrorBody('dealer_offers_unavailable'));
    await renderOffers({ is_enabled: false });

    await pressButton('Recibir ofertas');

    expect(await screen.findByText(/no puede recibir ofertas de concesionarios/)).toBeTruthy();
  });

  test('a confirmed choice opens the introduction', async () => {
    server.onPost('/dealer-offers/offer-1/choose').reply(200, { id: 'introduction-1' });
    const { navigate } = await renderOffers();

    await pressButton('Elegir la oferta de Autos Norte');
    await pressButton('Sí, elegir');

    await waitFor(() =>
      expect(navigate).toHaveBeenCalledWith('Introduction', { introductionId: 'introduction-1' }),
    );
  });

  test('the confirm step warns of a higher private bid', async () => {
    await renderOffers({ listing: createVehicle({ top_bid_amount: 38_000_000 }) });

    await pressButton('Elegir la oferta de Autos Norte');

    expect(await screen.findByText('Un particular ofrece más: $ 38.000.000.')).toBeVisible();
  });

  test('an expired offer cannot be chosen', async () => {
    await renderOffers({ offers: [{ ...OFFER, status: 'expired' }] });

    expect(await screen.findByText('Vencida')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Elegir/ })).toBeNull();
  });

  test('a withdrawn offer is not shown as expired', async () => {
    await renderOffers({ offers: [{ ...OFFER, status: 'expired', is_withdrawn: true }] });

    expect(await screen.findByText('Retirada')).toBeVisible();
  });

  test('a live event shows a new offer', async () => {
    const { emitLiveEvent } = await renderOffers({ offers: [] });
    await screen.findByText('Esperando ofertas');
    server.onGet(OFFERS_URL).reply(200, createPage([OFFER]));

    emitLiveEvent({ resource: 'dealer-offers' });

    expect(await screen.findByText('Autos Norte')).toBeVisible();
  });
});

describe('Dealer tab', () => {
  function renderDealerTab() {
    const listing = createVehicle({
      owner_count: 1,
      transmission: 'automatic',
      guide_price: null,
      firm_offer: null,
    });
    server.onGet('/dealer/listings').reply(200, createPage([listing]));
    return renderScreen(DealerScreen, { user: createUser({ role: 'dealer' }) });
  }

  async function sendOffer(amountText) {
    await pressButton('Ofertar');
    fireEvent.changeText(await screen.findByLabelText('Valor de la oferta'), amountText);
    await pressButton('Enviar oferta');
  }

  test('a pasted amount is sent as whole pesos', async () => {
    server.onPost(OFFERS_URL).reply(201, OFFER);
    await renderDealerTab();

    await sendOffer("$ 36'000.000");

    await screen.findByText('Enviamos tu oferta.');
    expect(getRequestBodies('post', OFFERS_URL)).toMatchObject([{ amount: 36_000_000 }]);
  });

  test('a sent offer stays busy until the list is refetched', async () => {
    server.onPost(OFFERS_URL).reply(201, OFFER);
    await renderDealerTab();
    await screen.findByText('Ofertar');
    const answerRefetch = jest.fn(() => new Promise(() => {}));
    server.onGet('/dealer/listings').reply(answerRefetch);

    await sendOffer('36000000');

    await waitFor(() => expect(answerRefetch).toHaveBeenCalled());
    expect(screen.getByRole('button', { name: 'Enviar oferta' })).toBeBusy();
  });

  test('a failed offer keeps the typed amount', async () => {
    server.onPost(OFFERS_URL).networkError();
    await renderDealerTab();

    await sendOffer('36000000');

    await screen.findByText(/Sin conexión\. Inténtalo/);
    expect(screen.getByLabelText('Valor de la oferta')).toHaveDisplayValue('$ 36.000.000');
  });

  test('a dismissed offer returns when its sheet is reopened', async () => {
    await renderDealerTab();
    await pressButton('Ofertar');
    fireEvent.changeText(await screen.findByLabelText('Valor de la oferta'), '36000000');
    fireEvent.press(screen.getByRole('radio', { name: '15' }));

    await pressButton('Cerrar');
    await pressButton('Ofertar');

    expect(screen.getByLabelText('Valor de la oferta')).toHaveDisplayValue('$ 36.000.000');
    expect(screen.getByRole('radio', { name: '15' })).toBeChecked();
  });

  test('the search is kept across sections', async () => {
    server.onGet('/dealer/offers').reply(200, createPage([]));
    await renderDealerTab();
    fireEvent.changeText(screen.getByLabelText('Buscar'), 'kicks');
    fireEvent.press(screen.getByRole('radio', { name: 'Ganadas' }));

    await pressButton('Ver vehículos');

    expect(await screen.findByLabelText('Buscar')).toHaveDisplayValue('kicks');
  });

  test("a colleague's won offer has no introduction button", async () => {
    const offer = { ...OFFER, status: 'chosen', listing: createVehicle(), author_name: 'Ana Ruiz' };
    server.onGet('/dealer/offers').reply(200, createPage([offer]));
    await renderDealerTab();

    fireEvent.press(screen.getByRole('radio', { name: 'Ganadas' }));

    expect(await screen.findByText(/Quien hizo la oferta tiene los datos/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Ver el trato' })).toBeNull();
  });
});

describe('expired offers', () => {
  const EXPIRED_OFFER = { ...OFFER, status: 'expired', listing: createVehicle() };
  const OTHER_OFFER = {
    ...EXPIRED_OFFER,
    id: 'offer-9',
    listing: createVehicle({ id: 'listing-9' }),
  };

  /** `OTHER_OFFER` comes last and can be repeated, so its button shows that loading has ended. */
  async function findRepeatButtons({ offers = [EXPIRED_OFFER], openListings }) {
    server.onGet('/dealer/listings').reply(200, createPage([]));
    server.onGet('/dealer/offers').reply(200, createPage([...offers, OTHER_OFFER]));
    server
      .onGet('/dealer/open-listings')
      .reply(200, createPage([...openListings, { id: 'listing-9', firm_offer: null }]));
    await renderScreen(DealerScreen, { user: createUser({ role: 'dealer' }) });
    fireEvent.press(screen.getByRole('radio', { name: 'Vencidas' }));
    return screen.findAllByRole('button', { name: 'Ofertar de nuevo' });
  }

  test('one on an open listing is offered again from its amount', async () => {
    server.onPost(OFFERS_URL).reply(201, OFFER);
    const [button] = await findRepeatButtons({
      openListings: [{ id: 'listing-1', firm_offer: null }],
    });

    fireEvent.press(button);
    await pressButton('Enviar oferta');

    await screen.findByText('Enviamos tu oferta.');
    expect(getRequestBodies('post', OFFERS_URL)).toMatchObject([{ amount: 36_000_000 }]);
  });

  test.each([
    ['takes no more offers', []],
    ['has an open offer of the firm', [{ id: 'listing-1', firm_offer: OFFER }]],
  ])('one is not offered again when its listing %s', async (_, openListings) => {
    expect(await findRepeatButtons({ openListings })).toHaveLength(1);
  });

  test('two on one listing share one button', async () => {
    const offers = [EXPIRED_OFFER, { ...EXPIRED_OFFER, id: 'offer-2' }];
    const openListings = [{ id: 'listing-1', firm_offer: null }];

    expect(await findRepeatButtons({ offers, openListings })).toHaveLength(2);
  });
});
