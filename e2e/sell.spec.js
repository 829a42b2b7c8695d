import { expect, test } from '@playwright/test';

import {
  callApi,
  createListing,
  createPlate,
  createSession,
  PHOTO_PATH,
  placeBid,
} from './support/api';
import { getButton, getInput, getSheet, getText, openApp } from './support/app';
import {
  chooseGalleryFiles,
  chooseRadio,
  fillDetailsStep,
  fillPlateStep,
  fillUntilPapersStep,
  installFakeCamera,
  pickVehicle,
  pressContinue,
} from './support/sell';

let session;

test.beforeEach(async () => {
  session = await createSession();
});

async function fetchOnlyListing() {
  const { results } = await callApi('GET', '/me/listings', { session });
  expect(results).toHaveLength(1);
  return callApi('GET', `/me/listings/${results[0].id}`, { session });
}

async function publishAtShownPrice(page) {
  await page.getByRole('button', { name: 'Publicar por' }).click();
  await expect(getText(page, 'Mis publicaciones')).toBeVisible();
}

test('acceptance check 2: the plate abc123 is saved as ABC123', async ({ page }) => {
  await openApp(page, { path: '/vehicle-form', session });
  await fillUntilPapersStep(page, { plate: 'abc123' });
  await pressContinue(page);

  await getButton(page, 'Guardar como borrador').click();

  await expect(getText(page, 'Falta el precio')).toBeVisible();
  expect((await fetchOnlyListing()).plate).toBe('ABC123');
});

test('acceptance check 2: the plate AB1234 is rejected', async ({ page }) => {
  await openApp(page, { path: '/vehicle-form', session });
  await fillPlateStep(page, { plate: 'AB1234' });

  await pressContinue(page);

  await expect(getText(page, 'La placa debe ser como ABC123')).toBeVisible();
});

test('acceptance check 12: with no reference price, a custom price is required', async ({
  page,
}) => {
  await openApp(page, { path: '/vehicle-form', session });
  await fillUntilPapersStep(page, { model: 'Otra línea' });
  await pressContinue(page);
  await expect(getText(page, 'Sin precio de referencia')).toBeVisible();

  await getButton(page, 'Publicar').click();
  await expect(getText(page, 'Completa este dato.')).toBeVisible();
  await getInput(page, 'Tu precio').fill("45'000.000");
  await publishAtShownPrice(page);

  expect(await fetchOnlyListing()).toMatchObject({
    asking_price: 45_000_000,
    price_band: 'custom',
  });
});

test('a seller publishes gallery and camera photos at a suggested price', async ({ page }) => {
  await installFakeCamera(page, { isAllowed: true });
  await openApp(page, { path: '/sell', session });
  await getButton(page, 'Publicar mi vehículo').click();
  await fillPlateStep(page);
  await pressContinue(page);
  await fillDetailsStep(page);
  await pressContinue(page);
  await chooseGalleryFiles(page, [PHOTO_PATH]);
  await getButton(page, 'Cámara').click();
  await getButton(page, 'Tomar foto').click();
  await expect(getText(getSheet(page), '2 de 10 fotos')).toBeVisible();
  await getButton(page, 'Listo').click();
  await pressContinue(page);
  await pressContinue(page);
  await chooseRadio(page, 'Guía de precios', 'Rápido');

  await publishAtShownPrice(page);

  const { prices } = await callApi(
    'GET',
    '/price-reference?make=Nissan&model=Kicks&year=2020&km=48300',
  );
  const listing = await fetchOnlyListing();
  expect(listing).toMatchObject({
    status: 'active',
    asking_price: prices.fast,
    price_band: 'fast',
  });
  expect(listing.photos).toHaveLength(2);
});

test('the legal declaration is published with what was left undeclared', async ({ page }) => {
  await openApp(page, { path: '/vehicle-form', session });
  await fillUntilPapersStep(page);
  await chooseRadio(page, '¿Tiene prenda?', 'Sí');
  await chooseRadio(page, '¿Debe multas?', 'No');
  await getInput(page, 'Vencimiento del SOAT').pressSequentially('14032027');
  await pressContinue(page);

  await publishAtShownPrice(page);

  expect(await fetchOnlyListing()).toMatchObject({
    has_lien: true,
    has_unpaid_fines: false,
    has_unpaid_taxes: null,
    soat_expires_on: '2027-03-14',
    roadworthiness_expires_on: null,
  });
});

test('an unfinished form survives a restart', async ({ page }) => {
  const plate = createPlate();
  await openApp(page, { path: '/vehicle-form', session });
  await fillPlateStep(page, { plate });
  await getButton(page, 'Atrás').click();
  await page.waitForFunction(() => localStorage['private:unfinished-listing']?.includes('2020'));

  await page.goto('/sell');
  await getText(page, 'Continúa tu publicación').click();

  await expect(getInput(page, 'Placa')).toHaveValue(plate);
  await expect(getButton(page, 'Línea: Kicks')).toBeVisible();
});

test('a confirmed mileage edit declines the bids', async ({ page }) => {
  const listing = await createListing(session);
  await placeBid(await createSession(), listing, 30_000_000);
  await openApp(page, { path: `/my-listings/${listing.id}`, session });
  await getButton(page, 'Editar').click();
  await page.getByRole('tab', { name: 'Datos' }).click();
  await getInput(page, 'Kilometraje').fill('67.000 km');

  await getButton(page, 'Guardar cambios').click();
  await getButton(page, 'Guardar y rechazar ofertas').click();

  await expect(getText(page, 'Aún no tienes ofertas')).toBeVisible();
  expect(await fetchOnlyListing()).toMatchObject({ km: 67_000, asking_price: 40_000_000 });
});

test('a guest gets three prices from the price tool', async ({ page }) => {
  await openApp(page, { path: '/price-tool' });
  await pickVehicle(page);
  await getInput(page, 'Kilometraje').fill('48300');

  await getButton(page, 'Calcular precio').click();

  await expect(getText(page, /^(Rápido|Equilibrado|Sin afán)$/)).toHaveCount(3);
});
