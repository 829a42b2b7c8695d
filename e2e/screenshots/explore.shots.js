import { callApi, createSeededSession, createSession } from '../support/api';
import { getButton, getInput, getText, openApp, pickOption } from '../support/app';
import { fetchAllListingCards, findListingCard, getCard } from '../support/explore';
import { answerRequests, expect, failRequests, stallRequests, test } from '../support/screenshots';
import { apiUrl } from '../support/stack';

const EXPLORE_URL = /\/listings(\?|$)/;
const DETAIL_URL = /\/listings\/[\w-]+$/;
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const MIN_SEEDED_AGE_MS = 60 * 60 * 1000;
const EMPTY_PAGE = { next: null, results: [] };
const LUXURY_LISTING_FIELDS = {
  title: 'Mercedes-Benz Clase GLE Coupé 2026',
  city_name: 'San José del Guaviare',
  asking_price: 1_500_000_000,
  top_bid_amount: 1_380_000_000,
  min_bid_amount: 1_380_100_001,
  max_bid_amount: 2_250_000_000,
  guide_prices: { fast: 1_288_000_000, balanced: 1_400_000_000, patient: 1_484_000_000 },
  price_rating: 'high',
};

/** Omits the listings that other tests have just published, whose photo is the app icon. */
async function fetchSeededCards() {
  const cards = await fetchAllListingCards();
  return cards.filter((card) => Date.now() - Date.parse(card.published_at) > MIN_SEEDED_AGE_MS);
}

async function fetchSeededDetail() {
  const card = await findListingCard(
    ({ bid_count: bidCount, price_rating: rating }) => bidCount > 1 && rating === 'good',
  );
  return callApi('GET', `/listings/${card.id}`);
}

test('explore', async ({ page, capture }) => {
  await answerRequests(page, /\/listings$/, { next: null, results: await fetchSeededCards() });
  await openApp(page);
  await expect(getText(page, 'Un trato con menos riesgo')).toBeVisible();
  await capture('explore-list-loaded');
  await page.context().setOffline(true);
  await capture('explore-list-offline');
  await page.context().setOffline(false);
  await getText(page, 'Un trato con menos riesgo').scrollIntoViewIfNeeded();
  await capture('explore-list-scrolled');

  await getButton(page, 'Ordenar').click();
  await capture('explore-sort');
  await page.getByRole('radio', { name: 'Menor precio' }).click();
  await getButton(page, 'Filtros').click();
  await capture('explore-filters-empty');
  await pickOption(page, 'Marca', 'Toyota');
  await getInput(page, 'Precio hasta').fill('200.000.000');
  await getInput(page, 'Año desde').fill('2018');
  await getInput(page, 'Año hasta').fill('2015');
  await getButton(page, 'Ver resultados').click();
  await capture('explore-filters-error');
  await getInput(page, 'Año hasta').fill('');
  await getButton(page, 'Ver resultados').click();
  await expect(getCard(page, 'Toyota').first()).toBeVisible();
  await capture('explore-list-filtered');

  await getInput(page, 'Buscar').fill('ferrari');
  await expect(getText(page, 'Sin resultados')).toBeVisible();
  await capture('explore-list-no-results');
});

for (const [name, path, url] of [
  ['list', '/explore', EXPLORE_URL],
  ['detail', `/listings/${UNKNOWN_ID}`, DETAIL_URL],
  ['my-bids', '/my-bids', /\/me\/bids/],
  ['favourites', '/favourites', /\/me\/favourites/],
]) {
  test(`${name} without data`, async ({ page, capture }) => {
    const session = await createSession();
    await stallRequests(page, url);
    await openApp(page, { path, session });
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture(`explore-${name}-loading`);

    await failRequests(page, url);
    await page.reload();
    await expect(getButton(page, 'Reintentar')).toBeVisible();
    await capture(`explore-${name}-error`);

    await page.unroute(url);
    if (name === 'list') await answerRequests(page, url, EMPTY_PAGE);
    await page.reload();
    await expect(
      getButton(page, name === 'list' ? 'Vender mi vehículo' : 'Explorar vehículos'),
    ).toBeVisible();
    await capture(`explore-${name}-empty`);
  });
}

test('listing detail and bid', async ({ page, capture }) => {
  const listing = await fetchSeededDetail();
  await openApp(page, { path: `/listings/${listing.id}`, session: await createSession() });
  await expect(getButton(page, 'Ofertar')).toBeVisible();
  await capture('explore-detail-loaded');
  await page.getByRole('button', { name: /^Foto 1 de/ }).click();
  await capture('explore-detail-photo');
  await getButton(page, 'Cerrar').click();

  await getButton(page, 'Ofertar').click();
  await capture('explore-bid-amount');
  await getInput(page, 'Valor de tu oferta').fill(String(listing.top_bid_amount + 50_000));
  await getButton(page, 'Revisar oferta').click();
  await capture('explore-bid-error');
  await page.getByRole('radio', { name: '+ 1 millón' }).click();
  await getButton(page, 'Revisar oferta').click();
  await capture('explore-bid-confirm');
  await page.context().setOffline(true);
  await getButton(page, 'Enviar oferta').click();
  await capture('explore-bid-offline');
  await getButton(page, 'Cerrar').click();
  await page.context().setOffline(false);

  await getText(page, /^La guía lo estima/).scrollIntoViewIfNeeded();
  await capture('explore-detail-price-rating');
  await getButton(page, 'Abrir el RUNT').scrollIntoViewIfNeeded();
  await capture('explore-detail-papers');
  await getButton(page, 'Reportar publicación').scrollIntoViewIfNeeded();
  await capture('explore-detail-end');
});

test('long name and ten-digit price', async ({ page, capture }) => {
  const listing = { ...(await fetchSeededDetail()), ...LUXURY_LISTING_FIELDS };
  await answerRequests(page, EXPLORE_URL, { next: null, results: [listing] });
  await stallRequests(page, DETAIL_URL);
  await openApp(page, { session: await createSession(), language: 'en' });
  await expect(getCard(page, listing.title)).toBeVisible();
  await capture('explore-list-long');
  await getCard(page, listing.title).click();
  await capture('explore-detail-loading-from-card');

  await answerRequests(page, DETAIL_URL, listing);
  await page.reload();
  await expect(getButton(page, 'Bid')).toBeVisible();
  await capture('explore-detail-long');
  await getButton(page, 'Bid').click();
  await capture('explore-bid-long');
  await getButton(page, 'Review bid').click();
  await capture('explore-bid-confirm-long');
});

test('listing detail variants', async ({ page, capture }) => {
  const listing = await fetchSeededDetail();
  const variants = {
    suspicious: {
      price_rating: 'suspicious',
      asking_price: listing.guide_prices.balanced / 2,
      top_bid_amount: 0,
      bid_count: 0,
    },
    outbid: { own_bid_amount: listing.top_bid_amount - 500_000 },
    owner: { is_owner: true },
    showroom: { is_in_showroom: true },
    sold: { status: 'sold' },
    'limit-reached': {
      ...LUXURY_LISTING_FIELDS,
      top_bid_amount: 2_250_000_000,
      min_bid_amount: 2_250_100_001,
    },
  };
  for (const [name, changes] of Object.entries(variants)) {
    await answerRequests(page, DETAIL_URL, { ...listing, ...changes });
    await openApp(page, { path: `/listings/${listing.id}` });
    await expect(getButton(page, 'Compartir')).toBeVisible();
    await capture(`explore-detail-${name}`);
  }
});

test('my bids', async ({ page, capture }) => {
  await openApp(page, { path: '/my-bids', session: await createSeededSession('buyer') });
  await expect(getButton(page, 'Retirar').first()).toBeVisible();
  await capture('explore-my-bids-loaded');
  await getButton(page, 'Ver el trato').first().scrollIntoViewIfNeeded();
  await capture('explore-my-bids-accepted');
  await getButton(page, 'Retirar').first().click();
  await capture('explore-my-bids-withdraw');
  await getButton(page, 'Volver').click();

  await answerRequests(page, /\/listings\/[\w-]+\/bids$/, {});
  await getButton(page, 'Ofertar de nuevo').first().click();
  await getButton(page, 'Revisar oferta').click();
  await getButton(page, 'Enviar oferta').click();
  await expect(getText(page, 'Enviamos tu oferta.')).toBeVisible();
  await capture('explore-bid-success');
});

test('favourites', async ({ page, capture }) => {
  const session = await createSession();
  for (const vehicleType of ['motorcycle', 'car']) {
    const card = await findListingCard(({ vehicle_type: type }) => type === vehicleType);
    await callApi('PUT', `/me/favourites/${card.id}`, { session });
  }
  await openApp(page, { path: '/favourites', session });
  await expect(getText(page, 'Te avisamos cuando alguno baje de precio.')).toBeVisible();
  await capture('explore-favourites-loaded');
});

test('shared page', async ({ page, capture }) => {
  await page.goto((await fetchSeededDetail()).share_url);
  await capture('explore-shared-page-loaded');
  await page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));
  await capture('explore-shared-page-end');
  await page.goto(`${apiUrl}/l/${UNKNOWN_ID}`);
  await capture('explore-shared-page-unavailable');
});
