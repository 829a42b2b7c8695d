import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { BidsInboxScreen } from '../../../app/screens/deals/BidsInboxScreen';
import { createIntroduction, createVehicleSummary } from '../../support/deals';
import { renderScreen } from '../../support/renderScreen';
import {
  createErrorBody,
  createPage,
  createUser,
  getRequestBodies,
  server,
} from '../../support/server';

function createBid(number, amount, status, fields = {}) {
  const created_at = '2026-06-05T12:00:00Z';
  return { id: `bid-${number}`, bidder_number: number, amount, status, created_at, ...fields };
}

const OPEN_BIDS = [createBid(2, 38_000_000, 'active'), createBid(1, 36_000_000, 'outbid')];

function mockBids(bids) {
  server.onGet('/listings/listing-1/bids').reply(200, createPage(bids));
}

function renderInbox(bids = OPEN_BIDS) {
  server.onGet('/me/listings/listing-1').reply(200, createVehicleSummary({ days_live: 4 }));
  mockBids(bids);
  return renderScreen(BidsInboxScreen, { user: createUser(), params: { listingId: 'listing-1' } });
}

async function findBidCard(bidderName) {
  return within(await screen.findByLabelText(bidderName));
}

async function pressOnBid(bidderName, buttonName) {
  fireEvent.press((await findBidCard(bidderName)).getByRole('button', { name: buttonName }));
}

test('the top bid is marked', async () => {
  await renderInbox();

  expect((await findBidCard('Oferente #2')).getByText('Mejor oferta')).toBeOnTheScreen();
});

test('a lower bid shows its share of the asking price', async () => {
  await renderInbox();

  expect(await screen.findByText('90 % de tu precio')).toBeOnTheScreen();
});

test('accepting sends nothing before the confirm step', async () => {
  await renderInbox();

  await pressOnBid('Oferente #2', 'Aceptar');

  expect(screen.getByText('¿Aceptar esta oferta?')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/bids/bid-2/accept')).toEqual([]);
});

test('a confirmed accept opens the introduction', async () => {
  server.onPost('/bids/bid-2/accept').reply(200, createIntroduction());
  const { navigate } = await renderInbox();

  await pressOnBid('Oferente #2', 'Aceptar');
  fireEvent.press(screen.getByRole('button', { name: 'Aceptar oferta' }));

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('Introduction', { introductionId: 'introduction-1' }),
  );
});

test('accepting a lower bid warns about the top bid', async () => {
  await renderInbox();

  await pressOnBid('Oferente #1', 'Aceptar');

  expect(screen.getByText('Tienes una oferta más alta, de $ 38.000.000.')).toBeOnTheScreen();
});

test('accepting a withdrawn bid says why it failed', async () => {
  server.onPost('/bids/bid-2/accept').reply(409, createErrorBody('bid_not_open'));
  await renderInbox();

  await pressOnBid('Oferente #2', 'Aceptar');
  fireEvent.press(screen.getByRole('button', { name: 'Aceptar oferta' }));

  expect(await screen.findByText('Esa oferta ya no está vigente.')).toBeOnTheScreen();
});

test('a declined bid leaves the inbox', async () => {
  server.onPost('/bids/bid-1/decline').reply(200, {});
  await renderInbox();
  await pressOnBid('Oferente #1', 'Rechazar');
  mockBids([OPEN_BIDS[0]]);

  fireEvent.press(screen.getByRole('button', { name: 'Rechazar oferta' }));

  expect(await screen.findByText('1 oferente')).toBeOnTheScreen();
});

test('a live event brings a new bid', async () => {
  const { emitLiveEvent } = await renderInbox([]);
  await screen.findByText('Aún no hay ofertas');
  mockBids([createBid(1, 36_000_000, 'active')]);

  emitLiveEvent({ resource: 'bids' });

  expect(await screen.findByText('Oferente #1')).toBeOnTheScreen();
});

test('an accepted bid links to its introduction', async () => {
  const fields = { introduction_id: 'introduction-1', introduction_status: 'pending' };
  const { navigate } = await renderInbox([createBid(1, 36_000_000, 'accepted', fields)]);

  await pressOnBid('Oferente #1', 'Ver el trato');

  expect(navigate).toHaveBeenCalledWith('Introduction', { introductionId: 'introduction-1' });
});
