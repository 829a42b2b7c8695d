import {
  callApi,
  createListing,
  createSeededSession,
  createSession,
  placeBid,
} from '../support/api';
import { closeSheet, getButton, getInput, getText, openApp, selectSection } from '../support/app';
import { createOptedInListing } from '../support/dealers';
import { findSeededListing } from '../support/deals';
import { answerRequests, expect, failRequests, stallRequests, test } from '../support/screenshots';

const EMPTY_PAGE = { next: null, results: [] };

const LIST_SCREENS = [
  { name: 'vehicles', login: 'dealer', path: '/dealer', api: '**/dealer/listings*' },
  { name: 'showroom', login: 'buyer', path: '/showroom', api: '**/showroom' },
  { name: 'inquiries', login: 'buyer', path: '/inquiries', api: '**/me/inquiries' },
  ...['consignments', 'showroom', 'inquiries'].map((name) => ({
    name: `operator-${name}`,
    login: 'operator',
    path: `/operator/${name}`,
    api: /\/operator\/(consignments|inquiries)\?/,
  })),
];

async function openScreen(page, options) {
  await openApp(page, options);
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
}

async function openAs(page, login, path) {
  await openScreen(page, { path, session: await createSeededSession(login) });
}

for (const { name, login, path, api } of LIST_SCREENS) {
  test(`${name} with rows`, async ({ page, context, capture }) => {
    await openAs(page, login, path);
    await capture(`dealer-${name}-loaded`);
    await context.setOffline(true);
    await capture(`dealer-${name}-offline`);
  });

  test(`${name} without rows`, async ({ page, capture }) => {
    const session = await createSeededSession(login);
    await answerRequests(page, api, EMPTY_PAGE);
    await openScreen(page, { path, session });
    await capture(`dealer-${name}-empty`);

    await failRequests(page, api);
    await openScreen(page, { path, session });
    await capture(`dealer-${name}-error`);

    await stallRequests(page, api);
    await openApp(page, { path, session });
    await page.getByRole('progressbar').last().waitFor();
    await capture(`dealer-${name}-loading`);
  });
}

test('Dealer tab', async ({ page, capture }) => {
  await openAs(page, 'dealer', '/dealer');
  // Named, because a parallel test can add a vehicle above it.
  const vehicleCard = page.getByTestId('card').filter({ hasText: 'Mazda 3 2021' });
  await getButton(vehicleCard, 'Ofertar').click();
  await getButton(page, 'Enviar oferta').click();
  await capture('dealer-offer-sheet-errors');
  await getInput(page, 'Valor de la oferta').fill('780.000.000');
  await capture('dealer-offer-sheet-warning');
  await closeSheet(page);
  await getButton(vehicleCard, 'Ofertar').click();
  await expect(getInput(page, 'Valor de la oferta')).toHaveValue(/780\.000\.000/);
  await capture('dealer-offer-sheet-restored');
  await closeSheet(page);

  await getInput(page, 'Buscar').fill('ferrari');
  await getText(page, 'Sin resultados').waitFor();
  await capture('dealer-vehicles-no-results');

  await selectSection(page, 'Vigentes');
  await getButton(page, 'Retirar').first().waitFor();
  await capture('dealer-firm-offers-open');
  await getButton(page, 'Cambiar oferta').first().click();
  await capture('dealer-offer-sheet-revise');
  await closeSheet(page);
  await getButton(page, 'Retirar').first().click();
  await capture('dealer-firm-offers-withdraw');
  await closeSheet(page);

  await selectSection(page, 'Ganadas');
  await capture('dealer-firm-offers-won');
  await selectSection(page, 'Vencidas');
  await capture('dealer-firm-offers-expired');
});

test("a dealer's Listing Detail, then offering again", async ({ page, capture }) => {
  const seller = await createSession();
  const listing = await createOptedInListing(seller);
  await placeBid(await createSession(), listing, 30_000_000);
  const session = await createSession({ role: 'dealer', partner_name: 'Autos de la Sabana' });
  await openScreen(page, { path: `/listings/${listing.id}`, session });
  await getButton(page, 'Ofertar como particular').scrollIntoViewIfNeeded();
  await capture('dealer-listing-detail-open');

  await getButton(page, 'Hacer oferta').click();
  await getInput(page, 'Valor de la oferta').fill('36.000.000');
  await getButton(page, 'Enviar oferta').click();
  await getText(page, 'Tu concesionario ya ofertó').waitFor();
  await capture('dealer-listing-detail-offered');

  await openScreen(page, { path: '/dealer', session });
  await selectSection(page, 'Vigentes');
  await getButton(page, 'Retirar').first().click();
  await getButton(page, 'Sí, retirar').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await selectSection(page, 'Vencidas');
  await getButton(page, 'Ofertar de nuevo').first().waitFor();
  await capture('dealer-firm-offers-repeat');

  // It would otherwise head the Dealer tab of every other screenshot.
  await callApi('DELETE', `/me/listings/${listing.id}`, { session: seller });
});

test('documents of a sold consignment', async ({ page, capture }) => {
  const session = await createSession();
  const listing = await createListing(session);
  const { id } = await callApi('POST', `/listings/${listing.id}/consignment`, { session });
  const operator = await createSeededSession('operator');
  await callApi('POST', `/operator/consignments/${id}/approve`, { session: operator });
  const body = { sale_price: 39_000_000 };
  await callApi('POST', `/operator/consignments/${id}/close`, { session: operator, body });
  await openScreen(page, { path: `/listings/${listing.id}/consignment`, session });

  await getButton(page, 'Generar documentos').click();

  await expect(getInput(page, 'Placa')).toHaveValue(listing.plate);
  await capture('dealer-consignment-documents');
});

test('received dealer offers', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('FOS425');
  const path = `/listings/${listing.id}/dealer-offers`;
  await openScreen(page, { path, session });
  await capture('dealer-offers-loaded');
  await getButton(page, 'Elegir la oferta de Autos del Valle').click();
  await capture('dealer-offers-confirm');
  await closeSheet(page);
  await getButton(page, 'Dejar de recibir ofertas').click();
  await capture('dealer-offers-opt-out');

  await answerRequests(page, '**/dealer-offers', EMPTY_PAGE);
  await openScreen(page, { path, session });
  await capture('dealer-offers-empty');

  const optIn = await callApi('GET', `/listings/${listing.id}/dealer-opt-in`, { session });
  await answerRequests(page, '**/dealer-opt-in', { ...optIn, is_enabled: false });
  await openScreen(page, { path, session });
  await capture('dealer-offers-opt-in');

  await failRequests(page, '**/dealer-opt-in');
  await openScreen(page, { path, session });
  await capture('dealer-offers-error');
});

test('dealer offers before day 60', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('LQW482');
  await openScreen(page, { path: `/listings/${listing.id}/dealer-offers`, session });
  await capture('dealer-offers-waiting');
});

test('consignment request', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('KTZ012');
  const path = `/listings/${listing.id}/consignment`;
  await openScreen(page, { path, session });
  await capture('dealer-consignment-requested');
  await getButton(page, 'Cancelar consignación').click();
  await capture('dealer-consignment-cancel');
});

test('consignment outcomes', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('KTZ012');
  const path = `/listings/${listing.id}/consignment`;
  const overview = await callApi('GET', path, { session });
  const consignments = {
    approved: { ...overview.consignment, status: 'approved' },
    sold: { ...overview.consignment, status: 'sold', sale_price: 33_000_000 },
    rejected: { ...overview.consignment, status: 'rejected', operator_note: 'Faltan fotos.' },
    intro: null,
  };
  for (const [state, consignment] of Object.entries(consignments)) {
    await answerRequests(page, '**/consignment', { ...overview, consignment });
    await openScreen(page, { path, session });
    await capture(`dealer-consignment-${state}`);
  }
  await getButton(page, 'Solicitar consignación').click();
  await capture('dealer-consignment-confirm');
});

test('a restored sale price', async ({ page, capture }) => {
  await openAs(page, 'operator', '/operator/showroom');
  await getButton(page, 'Cerrar venta').first().click();
  await getInput(page, 'Precio de venta').fill('96.500.000');
  await closeSheet(page);
  await getButton(page, 'Cerrar venta').first().click();
  await capture('dealer-operator-showroom-close-restored');
});

test('signed out', async ({ page, capture }) => {
  await openScreen(page, { path: '/showroom' });
  await capture('dealer-showroom-signed-out');
  await getButton(page, '¿Quieres que vendamos el tuyo?').click();
  await capture('dealer-consignment-info-signed-out');
});

test('showroom contact', async ({ page, capture }) => {
  const { results } = await callApi('GET', '/showroom');
  await openAs(page, 'buyer', `/listings/${results[0].listing.id}`);
  await getButton(page, 'Contactar').click();
  await capture('dealer-contact-empty');
  await getButton(page, 'Enviar consulta').click();
  await capture('dealer-contact-errors');
  await getButton(page, '¿Cuándo puedo verlo?').click();
  await capture('dealer-contact-filled');
});

for (const [name, label] of [
  ['consignments-approve', 'Aprobar'],
  ['consignments-reject', 'Rechazar'],
  ['showroom-remove', 'Retirar'],
  ['showroom-close', 'Cerrar venta'],
  ['inquiries-answer', 'Responder'],
]) {
  test(`operator sheet ${name}`, async ({ page, capture }) => {
    await openAs(page, 'operator', `/operator/${name.split('-')[0]}`);
    await getButton(page, label).first().click();
    await capture(`dealer-operator-${name}`);
  });
}
