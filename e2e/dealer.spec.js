import { expect, test } from '@playwright/test';

import { callApi, createListing, createSession } from './support/api';
import { getButton, getInput, getSheet, getText, openApp } from './support/app';
import { backdateListing, createOptedInListing, submitDealerOffer } from './support/dealers';

const OPT_IN_LABEL = 'Recibir ofertas de concesionarios';

function getCard(page, text) {
  return page.getByTestId('card').filter({ hasText: text, visible: true });
}

test('acceptance check 8: the dealer-offers option appears on day 60', async ({ page }) => {
  const session = await createSession();
  const listing = await createListing(session);
  await backdateListing(listing, 59);
  await openApp(page, { path: '/sell', session });
  await expect(getText(page, '59 días')).toBeVisible();
  await expect(getButton(page, OPT_IN_LABEL)).toHaveCount(0);

  await backdateListing(listing, 1);
  await openApp(page, { path: '/sell', session });

  await getButton(page, OPT_IN_LABEL).click();
  await getButton(page, 'Recibir ofertas').click();
  await expect(getText(page, 'Esperando ofertas')).toBeVisible();
});

test('acceptance check 9: choosing one dealer offer expires the other', async ({ page }) => {
  const session = await createSession();
  const listing = await createOptedInListing(session);
  await submitDealerOffer(listing, { partnerName: 'Autos Norte', amount: 36_000_000 });
  await submitDealerOffer(listing, { partnerName: 'Autos Sur', amount: 34_000_000 });
  await openApp(page, { path: `/listings/${listing.id}/dealer-offers`, session });

  await getButton(page, 'Elegir la oferta de Autos Norte').click();
  await getButton(page, 'Sí, elegir').click();

  await expect(page).toHaveURL(/introductions/);
  await getButton(page, 'Atrás').last().click();
  await expect(getCard(page, 'Autos Norte')).toContainText('Elegida');
  await expect(getCard(page, 'Autos Sur')).toContainText('Vencida');
});

test("a dealer's offer reaches the seller's open screen", async ({ page, browser }) => {
  const seller = await createSession();
  const km = 100_000 + (Date.now() % 900);
  const listing = await createOptedInListing(seller, { km });
  await openApp(page, { path: `/listings/${listing.id}/dealer-offers`, session: seller });
  await expect(getText(page, 'Esperando ofertas')).toBeVisible();
  const dealerPage = await browser.newPage();
  const dealer = await createSession({ role: 'dealer', partner_name: 'Autos Oriente' });
  await openApp(dealerPage, { path: '/dealer', session: dealer });
  await getInput(dealerPage, 'Buscar').fill('kicks');

  await getButton(getCard(dealerPage, km.toLocaleString('es-CO')), 'Ofertar').click();
  await getInput(dealerPage, 'Valor de la oferta').fill('36.500.000');
  await getButton(dealerPage, 'Enviar oferta').click();

  await expect(getCard(page, 'Autos Oriente')).toContainText('36.500.000');
});

test('a consigned vehicle is approved, asked about and sold', async ({ page }) => {
  test.slow();
  const seller = await createSession();
  const buyer = await createSession();
  const operator = await createSession({ role: 'operator' });
  const listing = await createListing(seller);
  const consignmentPath = `/listings/${listing.id}/consignment`;
  const question = `¿Puedo verlo el sábado? ${listing.plate}`;

  await openApp(page, { path: consignmentPath, session: seller });
  await getButton(page, 'Solicitar consignación').click();
  await getButton(page, 'Sí, solicitar').click();
  await expect(getText(page, 'Estamos revisando tu solicitud')).toBeVisible();

  await openApp(page, { path: '/operator/consignments', session: operator });
  await getButton(getCard(page, listing.plate), 'Aprobar').click();
  await getButton(page, 'Sí, aprobar').click();
  await expect(getText(page, 'El vehículo ya está en la vitrina.')).toBeVisible();

  await openApp(page, { path: `/listings/${listing.id}`, session: buyer });
  await getButton(page, 'Contactar').click();
  await getInput(page, 'Tu mensaje').fill(question);
  await getButton(page, 'Enviar consulta').click();
  await expect(getText(page, 'Esperando respuesta')).toBeVisible();

  await openApp(page, { path: '/operator/inquiries', session: operator });
  await getButton(getCard(page, question), 'Responder').click();
  await getInput(page, 'Tu respuesta').fill('Sí, a las 10.');
  await getButton(page, 'Enviar respuesta').click();
  await expect(getText(page, 'Enviamos tu respuesta.')).toBeVisible();
  const inquiries = await callApi('GET', '/me/inquiries', { session: buyer });
  expect(inquiries.results[0].answer).toBe('Sí, a las 10.');

  await openApp(page, { path: '/operator/showroom', session: operator });
  await getButton(getCard(page, listing.plate), 'Cerrar venta').click();
  await getInput(getSheet(page), 'Precio de venta').fill('39.000.000');
  await getButton(page, 'Confirmar venta').click();
  await expect(getText(page, 'Cerraste la venta.')).toBeVisible();

  await openApp(page, { path: consignmentPath, session: seller });
  await expect(getText(page, /La venta se cerró en \$\s39\.000\.000/)).toBeVisible();
});
