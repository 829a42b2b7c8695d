import { expect, test } from '@playwright/test';

import { callApi, createListing, createPlate, createSession, placeBid } from './support/api';
import { getButton, getInput, getSheet, getText, openApp } from './support/app';
import { createAcceptedDeal, createListingWithBids } from './support/deals';

function getBidCard(page, bidderName) {
  return page.getByRole('group', { name: bidderName });
}

test('acceptance check 6: the inbox shows "Bidder #n" and no name or phone', async ({ page }) => {
  const { seller, listing } = await createListingWithBids();

  await openApp(page, { path: `/listings/${listing.id}/bids`, session: seller, language: 'en' });

  await expect(getBidCard(page, 'Bidder #1')).toContainText('$ 36.000.000');
  await expect(getBidCard(page, 'Bidder #2')).toContainText('$ 38.000.000');
  await expect(page.locator('body')).not.toContainText(/Andrés|Paula|300\s?444/);
});

test('acceptance check 7: accepting declines the rest and reveals both contacts', async ({
  page,
}) => {
  const plate = createPlate();
  const { seller, listing } = await createListingWithBids({ plate });
  await openApp(page, { path: `/listings/${listing.id}/bids`, session: seller });

  await getButton(getBidCard(page, 'Oferente #2'), 'Aceptar').click();
  await getButton(getSheet(page), 'Aceptar oferta').click();

  await expect(getText(page, `Nissan Kicks 2021 · ${plate}`)).toBeVisible();
  await expect(getText(page, 'Andrés Muñoz')).toBeVisible();
  await expect(getText(page, '300 444 0002')).toBeVisible();
  await expect(getText(page, 'Laura Gómez (tú)')).toBeVisible();
  await expect(getText(page, '300 444 0001')).toBeVisible();
  await getButton(page, 'Atrás').last().click();
  await expect(getBidCard(page, 'Oferente #1')).toContainText('Rechazada');
  expect((await callApi('GET', `/listings/${listing.id}`)).status).toBe('offerAccepted');
});

test('a new bid reaches the open inbox', async ({ page }) => {
  const { seller, listing } = await createListingWithBids();
  await openApp(page, { path: `/listings/${listing.id}/bids`, session: seller });
  await expect(getText(page, 'En vivo')).toBeVisible();

  await placeBid(await createSession(), listing, 39_000_000);

  await expect(getBidCard(page, 'Oferente #3')).toContainText('Mejor oferta');
});

test('the seller cancels a deal and reopens the listing', async ({ page }) => {
  const { seller, listing, path } = await createAcceptedDeal();
  await openApp(page, { path, session: seller });

  await getText(page, 'Cancelar el trato').click();
  await getButton(getSheet(page), 'Sí, cancelar el trato').click();
  await expect(getText(page, 'Andrés Muñoz')).toHaveCount(0);
  await getButton(page, 'Volver a publicar').click();

  await expect(getText(page, 'Tu vehículo está en venta otra vez.')).toBeVisible();
  expect((await callApi('GET', `/listings/${listing.id}`)).status).toBe('active');
});

test('the seller sees a checklist step that the buyer marked', async ({ page }) => {
  const { seller, buyer, path } = await createAcceptedDeal();
  await openApp(page, { path, session: buyer });
  await page.getByRole('checkbox', { name: 'Revisen el RUNT y el SIMIT' }).click();
  await expect(getText(page, 'Lo marcaste tú')).toBeVisible();

  await openApp(page, { path, session: seller });

  await expect(getText(page, 'Lo marcó quien compra')).toBeVisible();
  await expect(getText(page, '1 de 8')).toBeVisible();
});

test('a question becomes public once the seller answers it', async ({ page }) => {
  const seller = await createSession();
  const path = `/listings/${(await createListing(seller)).id}/questions`;
  await openApp(page, { path, session: await createSession() });
  await getButton(page, 'Hacer una pregunta').click();
  await getInput(page, 'Tu pregunta').fill('¿Tiene <b>dos</b> llaves?');
  await getButton(page, 'Enviar pregunta').click();
  await expect(getText(page, 'Sin responder')).toBeVisible();

  await openApp(page, { path, session: seller });
  await getButton(page, 'Responder').click();
  await getInput(page, 'Tu respuesta').fill('Sí, las dos.');
  await getButton(page, 'Publicar respuesta').click();
  await expect(getButton(page, 'Editar respuesta')).toBeVisible();

  await openApp(page, { path });
  await expect(getText(page, '¿Tiene <b>dos</b> llaves?')).toBeVisible();
  await expect(getText(page, 'Sí, las dos.')).toBeVisible();
});
