import { callApi, createListing, createSession, placeBid } from '../support/api';
import { getButton, getInput, getText, openApp } from '../support/app';
import { createOptedInListing, submitDealerOffer } from '../support/dealers';
import { answerRequests, test } from '../support/screenshots';

const LONG_NAME = 'María de los Ángeles Santamaría Villavicencio';
const LONG_FIRM_NAME = 'Comercializadora Automotriz Interandina del Magdalena Medio';
const LISTING_FIELDS = { make: 'Toyota', model: 'Corolla Cross', asking_price: 2_480_000_000 };

test('a deal with a ten-digit price and a long name', async ({ page, capture }) => {
  const session = await createSession({ full_name: LONG_NAME });
  const listing = await createListing(session, LISTING_FIELDS);
  await placeBid(await createSession(), listing, 2_280_000_000);
  await placeBid(await createSession({ full_name: LONG_NAME }), listing, 2_388_800_000);
  await openApp(page, { path: `/listings/${listing.id}/bids`, session });
  await getText(page, 'Mejor oferta').waitFor();
  await capture('deals-inbox-long-content');

  await getButton(page, 'Aceptar').first().click();
  await getButton(page, 'Aceptar oferta').click();
  await getText(page, '¡Trato hecho!').waitFor();
  await capture('deals-introduction-long-content');

  await page.goto('/introductions');
  await getText(page, LONG_NAME).waitFor();
  await capture('deals-introductions-long-content');
});

test('a dealer offer with a ten-digit price and a long name', async ({ page, capture }) => {
  const session = await createSession();
  const listing = await createOptedInListing(session, LISTING_FIELDS);
  await submitDealerOffer(listing, { partnerName: LONG_FIRM_NAME, amount: 2_288_000_000 });
  await openApp(page, { path: `/listings/${listing.id}/dealer-offers`, session });
  await getText(page, LONG_FIRM_NAME).waitFor();
  await capture('dealer-offers-long-content');

  const dealer = await createSession({ role: 'dealer', partner_name: LONG_FIRM_NAME });
  await openApp(page, { path: '/dealer', session: dealer });
  await getInput(page, 'Buscar').fill('corolla cross');
  await getButton(page, 'Cambiar oferta').first().click();
  await capture('dealer-offer-sheet-long-content');
  await callApi('DELETE', `/listings/${listing.id}/dealer-opt-in`, { session });
});

test('a consignment with a ten-digit price and a long name', async ({ page, capture }) => {
  const session = await createSession({ role: 'operator' });
  const { results } = await callApi('GET', '/operator/consignments?status=approved', { session });
  const consignment = {
    ...results[0],
    listing: { ...results[0].listing, asking_price: LISTING_FIELDS.asking_price },
    seller: { ...results[0].seller, full_name: LONG_NAME },
  };
  await answerRequests(page, '**/operator/consignments?*', { next: null, results: [consignment] });
  await openApp(page, { path: '/operator/showroom', session });
  await getText(page, LONG_NAME).waitFor();
  await capture('dealer-operator-showroom-long-content');
});
