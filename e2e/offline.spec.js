import { expect, test } from '@playwright/test';

import { callApi, createListing, createSession } from './support/api';
import { getButton, getInput, getText, openApp } from './support/app';
import { apiPort } from './support/stack';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

function waitUntilStored(page, text) {
  return expect.poll(() => readStorage(page)).toContain(text);
}

/** Restarts the app with no network. Only the page's own files still load, as on a phone. */
async function restartOffline(page) {
  const isApiUrl = (url) => url.port === String(apiPort);
  await page.route(isApiUrl, (route) => route.abort());
  await page.routeWebSocket(isApiUrl, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

test('Explore is readable after a cold start offline, with its age', async ({ page }) => {
  await openApp(page);
  await waitUntilStored(page, 'top_bid_amount');

  await restartOffline(page);

  await expect(getText(page, /\d\skm/).first()).toBeVisible();
  await expect(getText(page, 'Última actualización')).toBeVisible();
});

test('My Listings is readable after a cold start offline', async ({ page }) => {
  const session = await createSession();
  const listing = await createListing(session);
  await openApp(page, { path: '/sell', session });
  await waitUntilStored(page, listing.id);

  await restartOffline(page);

  await expect(getText(page, 'Nissan Kicks 2021')).toBeVisible();
});

test('an opened listing is readable after a cold start offline', async ({ page }) => {
  const listing = await createListing(await createSession());
  await openApp(page, { path: `/listings/${listing.id}` });
  await waitUntilStored(page, 'Mantenimientos al día.');

  await restartOffline(page);

  await expect(getText(page, 'Mantenimientos al día.')).toBeVisible();
});

test('a bid made offline says so and is not sent later', async ({ page, context }) => {
  const listing = await createListing(await createSession());
  await openApp(page, { path: `/listings/${listing.id}`, session: await createSession() });
  await getButton(page, 'Ofertar').click();
  await getInput(page, 'Valor de tu oferta').fill('31.200.000');
  await getButton(page, 'Revisar oferta').click();

  await context.setOffline(true);
  await getButton(page, 'Enviar oferta').click();
  await expect(page.getByRole('alert')).toContainText('Sin conexión');
  const refetch = page.waitForResponse(`**/listings/${listing.id}`);
  await context.setOffline(false);
  await refetch;

  expect((await callApi('GET', `/listings/${listing.id}`)).bid_count).toBe(0);
});

test('the next user finds nothing of the last, even offline', async ({ page }) => {
  const session = await createSession({ full_name: 'Zoraida Quintanilla' });
  const { plate } = await createListing(session, { make: 'Renault', model: 'Twingo', year: 2005 });
  await openApp(page, { path: '/sell', session });
  await waitUntilStored(page, plate);

  await page.getByRole('tab', { name: 'Cuenta' }).click();
  await getButton(page, 'Cerrar sesión').click();
  await getButton(page, 'Sí, cerrar sesión').click();
  await getButton(page, 'Iniciar sesión').click();
  await getButton(page, 'Operador').click();
  await waitUntilStored(page, 'Mateo Salazar');
  await restartOffline(page);
  await page.getByRole('tab', { name: 'Vender' }).click();

  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await expect(getText(page, 'Renault Twingo 2005')).toBeHidden();
  expect(await readStorage(page)).not.toMatch(
    new RegExp([plate, 'Zoraida', session.token, session.user.email].join('|')),
  );
});
