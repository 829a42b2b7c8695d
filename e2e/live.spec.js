import { expect, test } from '@playwright/test';

import { createListing, createSession, placeBid } from './support/api';
import { getButton, getInput, getText, openApp } from './support/app';

const IDLE_DURATION_MS = 61_000;

/** Opens a new listing as a guest and waits until its socket is subscribed. */
async function watchNewListing(page) {
  const listing = await createListing(await createSession());
  const socketPromise = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/live'))
    .then(async (socket) => {
      await socket.waitForEvent('framereceived');
      return socket;
    });
  await openApp(page, { path: `/listings/${listing.id}` });
  await expect(getText(page, 'Precio · Sin ofertas')).toBeVisible();
  return { listing, socket: await socketPromise };
}

test('a bid in one browser appears in another', async ({ page, browser }) => {
  const { listing } = await watchNewListing(page);
  const bidderPage = await browser.newPage();
  await openApp(bidderPage, { path: `/listings/${listing.id}`, session: await createSession() });

  await getButton(bidderPage, 'Ofertar').click();
  await getInput(bidderPage, 'Valor de tu oferta').fill('31.200.000');
  await getButton(bidderPage, 'Revisar oferta').click();
  await getButton(bidderPage, 'Enviar oferta').click();

  await expect(getText(page, '31.200.000')).toBeVisible();
  await bidderPage.close();
});

test('a bid placed while the socket was down appears after it reconnects', async ({ page }) => {
  const listing = await createListing(await createSession());
  let isSocketBlocked = true;
  await page.routeWebSocket('**/live', (socket) =>
    isSocketBlocked ? socket.close() : socket.connectToServer(),
  );
  await openApp(page, { path: `/listings/${listing.id}` });
  await expect(getText(page, 'Precio · Sin ofertas')).toBeVisible();
  await placeBid(await createSession(), listing, 31_200_000);

  isSocketBlocked = false;

  await expect(getText(page, '31.200.000')).toBeVisible();
});

test('a socket left idle for a minute stays open and gets the next bid', async ({ page }) => {
  const { listing, socket } = await watchNewListing(page);
  await page.waitForTimeout(IDLE_DURATION_MS);

  await placeBid(await createSession(), listing, 31_200_000);

  await expect(getText(page, '31.200.000')).toBeVisible();
  expect(socket.isClosed()).toBe(false);
});

test('an outbid buyer gets a notification that opens the listing', async ({ page }) => {
  const [listing, buyer] = [await createListing(await createSession()), await createSession()];
  await placeBid(buyer, listing, 30_000_000);
  await openApp(page, { path: '/account', session: buyer });
  await expect(getButton(page, 'Notificaciones')).toBeVisible();

  await placeBid(await createSession(), listing, 31_200_000);
  await getButton(page, 'Notificaciones, 1 sin leer').click();
  await getText(page, 'Superaron tu oferta').click();

  await expect(page).toHaveURL(`/listings/${listing.id}`);
});
