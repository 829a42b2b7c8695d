import { expect, test } from '@playwright/test';

import { callApi, createListing, createSession, placeBid } from './support/api';
import { getButton, getInput, getSheet, getText, openApp, pickOption } from './support/app';
import { findListingCard, getCard } from './support/explore';
import { stallRequests } from './support/screenshots';

async function publishListing(fields) {
  return createListing(await createSession(), fields);
}

function openListing(page, listing, session) {
  return openApp(page, { path: `/listings/${listing.id}`, session });
}

async function fetchBidCount(listing) {
  return (await callApi('GET', `/listings/${listing.id}`)).bid_count;
}

function readListOffset(card) {
  return card.evaluate((element) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list.scrollTop;
  });
}

async function reviewBid(page, amountText) {
  await getButton(page, 'Ofertar').click();
  await getInput(page, 'Valor de tu oferta').fill(amountText);
  await getButton(page, 'Revisar oferta').click();
}

test('acceptance check 1: Bid asks a guest to sign in and creates no bid', async ({ page }) => {
  const listing = await publishListing();
  await openListing(page, listing);

  await getButton(page, 'Ofertar').click();

  await expect(getButton(getSheet(page), 'Enviar código')).toBeVisible();
  expect(await fetchBidCount(listing)).toBe(0);
});

test('acceptance check 5: a bid under the minimum increment is rejected', async ({ page }) => {
  const listing = await publishListing();
  await placeBid(await createSession(), listing, 30_000_000);
  await openListing(page, listing, await createSession());

  await reviewBid(page, '30.050.000');

  await expect(getText(page, /El incremento mínimo.*30\.100\.001/)).toBeVisible();
  expect(await fetchBidCount(listing)).toBe(1);
});

test('a confirmed bid leads in My Bids', async ({ page }) => {
  await openListing(page, await publishListing(), await createSession());

  await reviewBid(page, '35.000.000');
  await getButton(page, 'Enviar oferta').click();

  await expect(page.getByRole('button', { name: /Kicks 2021.*Vas ganando/ })).toBeVisible();
});

test('a withdrawn bid leaves the listing with no bids', async ({ page }) => {
  const [listing, buyer] = [await publishListing(), await createSession()];
  await placeBid(buyer, listing, 35_000_000);
  await openApp(page, { path: '/my-bids', session: buyer });

  await getButton(page, 'Retirar').click();
  await getButton(page, 'Retirar oferta').click();

  await expect(getText(page, 'Retirada')).toBeVisible();
  expect(await fetchBidCount(listing)).toBe(0);
});

test("another buyer's bid appears without a reload", async ({ page }) => {
  const listing = await publishListing();
  const subscription = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/live'))
    .then((socket) =>
      socket.waitForEvent('framesent', ({ payload }) => payload.includes(listing.id)),
    );
  await openListing(page, listing);
  await expect(getText(page, 'Precio · Sin ofertas')).toBeVisible();
  await subscription;

  await placeBid(await createSession(), listing, 31_200_000);

  await expect(getText(page, '31.200.000')).toBeVisible();
});

test("a card's title stays on screen while its detail loads", async ({ page }) => {
  await publishListing({ make: 'Renault', model: 'Twingo', year: 2001 });
  await openApp(page);
  await getInput(page, 'Buscar').fill('twingo 2001');
  await stallRequests(page, /\/listings\/[\w-]+$/);

  await getCard(page, 'Renault Twingo 2001').first().click();

  await expect(page.getByRole('heading', { name: 'Renault Twingo 2001' })).toBeVisible();
});

test('Explore keeps its scroll offset behind a listing', async ({ page }) => {
  await openApp(page);
  const cards = page.getByRole('button', { name: / km · / });
  await cards.first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('radio', { name: 'Todos' })).not.toBeInViewport();
  const offsetBefore = await readListOffset(cards.first());

  await page.mouse.click(100, 400);
  await getButton(page, 'Atrás').click();

  expect(await readListOffset(cards.first())).toBe(offsetBefore);
});

test('filters keep only the matching listings', async ({ page }) => {
  await publishListing({ make: 'Renault', model: 'Twingo', year: 1999 });
  await publishListing({ make: 'Renault', model: 'Twingo', year: 2005 });
  await openApp(page);

  await getButton(page, 'Filtros').click();
  await pickOption(page, 'Marca', 'Renault');
  await pickOption(page, 'Línea', 'Twingo');
  await getInput(page, 'Año hasta').fill('2000');
  await getButton(page, 'Ver resultados').click();

  await expect(getCard(page, 'Renault Twingo 2005')).toHaveCount(0);
  await expect(getCard(page, 'Renault Twingo 1999').first()).toBeVisible();
});

test('search ignores case and accents', async ({ page }) => {
  await publishListing({ make: 'Chevrolet', model: 'Sprint', year: 1994 });
  await publishListing();
  await openApp(page);

  await getInput(page, 'Buscar').fill('SPRINT medellin');

  await expect(getCard(page, 'Nissan Kicks')).toHaveCount(0);
  await expect(getCard(page, 'Chevrolet Sprint 1994').first()).toBeVisible();
});

test('a saved listing appears in Favourites', async ({ page }) => {
  await openListing(page, await publishListing(), await createSession());

  await getButton(page, 'Guardar Nissan Kicks 2021 en favoritos').click();
  await getButton(page, 'Atrás').click();
  await getButton(page, 'Favoritos').click();

  await expect(getText(page, 'Te avisamos cuando alguno baje de precio.')).toBeVisible();
  await expect(getButton(page, 'Quitar Nissan Kicks 2021 de favoritos')).toBeVisible();
});

test('a price far below the guide is a fraud warning', async ({ page }) => {
  await openListing(page, await publishListing({ year: 2020, asking_price: 20_000_000 }));

  await expect(getText(page, 'Cuidado: podría ser una estafa')).toBeVisible();
});

test('a good price is placed against the guide', async ({ page }) => {
  await openListing(page, await findListingCard((card) => card.price_rating === 'good'));

  await expect(page.getByRole('heading', { name: 'Frente a la guía de precios' })).toBeVisible();
  await expect(getText(page, /^\d+\s% menos$/)).toBeVisible();
});

test('papers show what was declared and what was not', async ({ page }) => {
  await openListing(page, await publishListing({ has_lien: true, has_unpaid_fines: false }));

  await expect(getText(page, 'Con prenda')).toBeVisible();
  await expect(getText(page, 'Sin multas')).toBeVisible();
  await expect(getText(page, 'SOAT sin declarar')).toBeVisible();
});

test('the shared page shows markup as text and links to the app', async ({ page }) => {
  const listing = await publishListing({ description: 'Como <b>nuevo</b>' });

  await page.goto((await callApi('GET', `/listings/${listing.id}`)).share_url);

  await expect(page.getByText('Como <b>nuevo</b>')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Abrir en Trato' })).toHaveAttribute(
    'href',
    `trato://listings/${listing.id}`,
  );
});
