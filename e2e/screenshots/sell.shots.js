import { callApi, createListing, createSeededSession, createSession } from '../support/api';
import { getButton, getInput, getText, openApp } from '../support/app';
import { answerRequests, expect, failRequests, stallRequests, test } from '../support/screenshots';
import {
  chooseGalleryFiles,
  chooseRadio,
  fillDetailsStep,
  fillPlateStep,
  fillUntilPapersStep,
  getPhotoPath,
  installFakeCamera,
  pickVehicle,
  pressContinue,
} from '../support/sell';

const LIST_URL = /\/me\/listings$/;
const PHOTO_PATHS = [1, 2, 3, 4].map((number) => getPhotoPath(`toyota-hilux_${number}`));

async function fetchSeededListings() {
  const session = await createSeededSession('seller');
  const { results: listings } = await callApi('GET', '/me/listings', { session });
  return { session, listings, listingWithBids: listings.find((listing) => listing.bid_count > 0) };
}

test('sell tab without listings', async ({ page, capture }) => {
  await openApp(page, { path: '/sell' });
  await expect(getButton(page, 'Publicar mi vehículo')).toBeVisible();
  await capture('sell-tab-signed-out');

  const session = await createSession();
  await openApp(page, { path: '/sell', session });
  await expect(getButton(page, 'Publicar mi vehículo')).toBeVisible();
  await capture('sell-tab-empty');

  await failRequests(page, LIST_URL);
  await openApp(page, { path: '/sell', session });
  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await capture('sell-tab-error');

  await stallRequests(page, LIST_URL);
  await openApp(page, { path: '/sell', session });
  await expect(getText(page, 'Mis publicaciones')).toBeVisible();
  await capture('sell-tab-loading');
});

test('my listings', async ({ page, context, capture }) => {
  const { session, listingWithBids } = await fetchSeededListings();
  await openApp(page, { path: '/sell', session });
  await expect(getText(page, listingWithBids.title)).toBeVisible();
  await capture('sell-tab-loaded');

  await getButton(page, `Opciones de ${listingWithBids.title}`).click();
  await capture('sell-tab-actions');
  await getButton(page, 'Eliminar').click();
  await capture('sell-tab-delete-confirm');
  await getButton(page, 'Volver').click();

  await context.setOffline(true);
  await capture('sell-tab-offline');
});

test('listings that need attention', async ({ page, capture }) => {
  const { session, listings } = await fetchSeededListings();
  const results = [
    { status: 'draft', asking_price: null },
    { status: 'offerAccepted', introduction_status: 'failed' },
    { status: 'withdrawn', takedown_reason: 'Las fotos son de otro vehículo.' },
  ].map((fields, index) => ({ ...listings[index], ...fields }));
  await answerRequests(page, LIST_URL, { next: null, results });
  await openApp(page, { path: '/sell', session });
  await expect(getText(page, 'Borrador')).toBeVisible();
  await capture('sell-tab-attention');
});

test('long name and ten-digit price', async ({ page, capture }) => {
  const { session, listingWithBids } = await fetchSeededListings();
  const listing = {
    ...(await callApi('GET', `/me/listings/${listingWithBids.id}`, { session })),
    title: 'Mercedes-Benz Clase GLE Coupé 2026',
    asking_price: 1_500_000_000,
    top_bid_amount: 1_380_000_000,
  };
  await answerRequests(page, LIST_URL, { next: null, results: [listing] });
  await answerRequests(page, /\/me\/listings\//, listing);
  await answerRequests(page, /price-reference/, {
    ...(await callApi('GET', '/price-reference?make=Nissan&model=Kicks&year=2020')),
    prices: { fast: 1_288_000_000, balanced: 1_400_000_000, patient: 1_484_000_000 },
  });
  await openApp(page, { path: '/sell', session, language: 'en' });
  await expect(getText(page, listing.title)).toBeVisible();
  await capture('sell-tab-long');
  await getText(page, listing.title).click();
  await capture('sell-manage-long');
  await getButton(page, 'Change the price').click();
  await expect(getInput(page, 'Your price')).toBeVisible();
  await capture('sell-edit-long');
});

test('managing and editing', async ({ page, capture }) => {
  const { session, listingWithBids } = await fetchSeededListings();
  const path = `/my-listings/${listingWithBids.id}`;
  await openApp(page, { path, session });
  await expect(getText(page, 'Actividad')).toBeVisible();
  await capture('sell-manage-loaded');

  await getButton(page, 'Cambiar el precio').click();
  await expect(getInput(page, 'Tu precio')).toBeVisible();
  await capture('sell-edit-price');
  await page.getByRole('tab', { name: 'Datos' }).click();
  await getButton(page, 'Dueños: uno más').click();
  await getButton(page, 'Guardar cambios').click();
  await expect(getButton(page, 'Guardar y rechazar ofertas')).toBeVisible();
  await capture('sell-edit-confirm');
  await getButton(page, 'Volver').click();
  await getButton(page, 'Atrás').last().click();
  await capture('sell-edit-discard');

  await failRequests(page, /\/me\/listings\//);
  await openApp(page, { path, session });
  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await capture('sell-manage-error');

  await stallRequests(page, /\/me\/listings\//);
  await openApp(page, { path, session });
  await expect(getText(page, 'Tu publicación')).toBeVisible();
  await capture('sell-manage-loading');
});

test('publishing', async ({ page, capture }) => {
  await installFakeCamera(page, { isAllowed: true });
  await openApp(page, { path: '/sell', session: await createSession() });
  await getButton(page, 'Publicar mi vehículo').click();
  await pressContinue(page);
  await capture('sell-form-plate-errors');
  await fillPlateStep(page);
  await capture('sell-form-plate');
  await pressContinue(page);
  await fillDetailsStep(page, '120.000');
  await capture('sell-form-details');
  await pressContinue(page);
  await capture('sell-form-photos-empty');

  await getButton(page, 'Cámara').click();
  await capture('sell-form-camera');
  await getButton(page, 'Listo').click();
  await chooseGalleryFiles(page, PHOTO_PATHS);
  await expect(getButton(page, 'Foto 4: Lista')).toBeVisible();
  await capture('sell-form-photos');
  await getButton(page, 'Foto 3: Lista').click();
  await capture('sell-form-photo-actions');
  await getButton(page, 'Usar como portada').click();
  await pressContinue(page);
  await chooseRadio(page, '¿Tiene prenda?', 'No');
  await capture('sell-form-papers');

  await pressContinue(page);
  await expect(getText(page, 'Equilibrado')).toBeVisible();
  await capture('sell-form-price');
  await getButton(page, 'Poner mi propio precio').click();
  await getInput(page, 'Tu precio').fill('7.400.000');
  await capture('sell-form-price-low');
  await chooseRadio(page, 'Guía de precios', 'Equilibrado');
  await page.getByRole('button', { name: 'Publicar por' }).click();
  await expect(getText(page, 'Mis publicaciones')).toBeVisible();
  await capture('sell-form-success');
});

test('taken plate and photo problems', async ({ page, capture }) => {
  const { plate } = await createListing(await createSession());
  await installFakeCamera(page, { isAllowed: false });
  await openApp(page, { path: '/vehicle-form', session: await createSession() });
  await getInput(page, 'Placa').fill(plate);
  await expect(getButton(page, 'Es mi vehículo')).toBeVisible();
  await capture('sell-form-plate-taken');

  await fillPlateStep(page);
  await pressContinue(page);
  await fillDetailsStep(page);
  await pressContinue(page);
  await getButton(page, 'Cámara').click();
  await capture('sell-form-camera-denied');

  await failRequests(page, /\/photos$/);
  await chooseGalleryFiles(page, PHOTO_PATHS.slice(0, 2));
  await expect(getText(page, '2 fotos no se subieron')).toBeVisible();
  await capture('sell-form-photos-failed');
  await stallRequests(page, /\/photos$/);
  await getButton(page, 'Reintentar').click();
  await capture('sell-form-photos-uploading');
});

test('no reference price', async ({ page, capture }) => {
  await openApp(page, { path: '/vehicle-form', session: await createSession() });
  await fillUntilPapersStep(page, { model: 'Otra línea' });
  await pressContinue(page);
  await expect(getText(page, 'Sin precio de referencia')).toBeVisible();
  await capture('sell-form-no-reference');

  await page.reload();
  await expect(getButton(page, 'Empezar de nuevo')).toBeVisible();
  await expect(page.getByLabel('Paso 5 de 5')).toBeVisible();
  await capture('sell-form-restored');
});

test('price tool', async ({ page, capture }) => {
  await openApp(page, { path: '/price-tool' });
  await pickVehicle(page);
  await getInput(page, 'Kilometraje').fill('120000');
  await getButton(page, 'Dueños: uno más').click();
  await capture('sell-price-tool-form');

  await failRequests(page, /price-reference/);
  await getButton(page, 'Calcular precio').click();
  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await capture('sell-price-tool-error');

  await page.unrouteAll();
  await getButton(page, 'Reintentar').click();
  await expect(getText(page, 'Así lo calculamos')).toBeVisible();
  await capture('sell-price-tool-result');
});
