import { getBogotaDate } from '../../app/domain/dates';
import { createSeededSession } from '../support/api';
import {
  getButton,
  getInput,
  getSheet,
  getText,
  openApp,
  pickOption,
  selectSection,
} from '../support/app';
import { answerRequests, expect, failRequests, stallRequests, test } from '../support/screenshots';

const EMPTY_PAGE = { next: null, results: [] };

async function openAsOperator(page, path) {
  await openApp(page, { path, session: await createSeededSession('operator') });
}

async function closeSheet(page) {
  await getButton(getSheet(page), 'Cerrar').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('services', async ({ page, capture }) => {
  await openApp(page, { path: '/services' });
  await expect(getText(page, 'Consultar el RUNT')).toBeVisible();
  await capture('catalog-services-tools');

  await getText(page, 'El cobro para soltar el crédito').scrollIntoViewIfNeeded();
  await capture('catalog-services-frauds');
});

test('transfer cost', async ({ page, context, capture }) => {
  await openApp(page, { path: '/transfer-cost' });
  await expect(getText(page, 'Tarifas que usamos')).toBeVisible();
  await capture('catalog-transfer-cost-empty');

  await getInput(page, 'Precio de venta').fill('45.000');
  await getInput(page, 'Precio de venta').blur();
  await capture('catalog-transfer-cost-field-error');

  await getInput(page, 'Precio de venta').fill('71.200.000');
  await capture('catalog-transfer-cost-loaded');

  await getInput(page, 'Precio de venta').fill('1.250.000.000');
  await context.setOffline(true);
  await getText(page, 'Es un estimado').scrollIntoViewIfNeeded();
  await capture('catalog-transfer-cost-offline');
});

test('transfer cost without rates', async ({ page, capture }) => {
  await answerRequests(page, /regulatory-rates/, EMPTY_PAGE);
  await openApp(page, { path: '/transfer-cost' });
  await expect(getText(page, 'Aún no tenemos las tarifas')).toBeVisible();
  await capture('catalog-transfer-cost-no-rates');
});

test('makes and models', async ({ page, capture }) => {
  await openAsOperator(page, '/operator/catalog');
  await expect(getText(page, 'Alfa Romeo')).toBeVisible();
  await capture('catalog-makes-loaded');

  await selectSection(page, 'Motos');
  await capture('catalog-makes-motorcycles');

  await getInput(page, 'Buscar una marca').fill('Lynk & Co');
  await capture('catalog-makes-empty');

  await getInput(page, 'Buscar una marca').fill('suzuki');
  await getButton(page, 'Agregar marca').click();
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'ya está en el catálogo')).toBeVisible();
  await capture('catalog-make-sheet-duplicate');
  await closeSheet(page);

  await page.getByRole('button', { name: /^Suzuki/ }).click();
  await expect(getText(page, 'Baleno')).toBeVisible();
  await capture('catalog-models-loaded');

  await getButton(page, 'Agregar línea').click();
  await getButton(page, 'Guardar').click();
  await capture('catalog-model-sheet-field-errors');
});

test('a make without models', async ({ page, capture }) => {
  await answerRequests(page, /operator\/catalog\/models/, EMPTY_PAGE);
  await openAsOperator(page, '/operator/catalog/1');
  await expect(getText(page, 'Aún no tiene líneas')).toBeVisible();
  await capture('catalog-models-empty');
});

test('reference prices', async ({ page, capture }) => {
  await openAsOperator(page, '/operator/prices');
  await expect(getText(page, 'Elige una línea')).toBeVisible();
  await capture('catalog-prices-start');

  await pickOption(page, 'Marca', 'Nissan');
  await pickOption(page, 'Línea', 'Maxima');
  await expect(getText(page, 'Sin precios todavía')).toBeVisible();
  await capture('catalog-prices-empty');

  await pickOption(page, 'Línea', 'Kicks');
  await capture('catalog-prices-loaded');

  await page.getByRole('button', { name: /\$/ }).first().click();
  await capture('catalog-price-sheet-edit');

  await getButton(page, 'Eliminar').click();
  await capture('catalog-price-sheet-confirm-delete');
});

test('regulatory rates', async ({ page, capture }) => {
  await openAsOperator(page, '/operator/rates');
  await getButton(page, 'Agregar valor: Tasa de usura').waitFor();
  await capture('catalog-rates-loaded');

  await getButton(page, 'Agregar valor: Tasa de usura').click();
  await getInput(page, 'Valor').fill('2552');
  await getButton(page, 'Guardar').click();
  await capture('catalog-rate-sheet-field-error');
});

test('regulatory rates with a history', async ({ page, capture }) => {
  const results = [
    { kind: 'usuryCap', value: 24.36, effective_date: '2099-01-01' },
    { kind: 'usuryCap', value: 25.01, effective_date: '2025-12-01' },
    { kind: 'usuryCap', value: 24.99, effective_date: '2025-11-01' },
    { kind: 'carTransferFee', value: 260_400, effective_date: '2025-01-01' },
  ].map((rate, id) => ({ ...rate, id, source: 'Fuente oficial' }));
  await answerRequests(page, /operator\/regulatory-rates/, { next: null, results });
  await openAsOperator(page, '/operator/rates');
  await getButton(page, 'Ver 2 valores anteriores').click();
  await capture('catalog-rates-outdated');
});

test('regulatory rates that are up to date', async ({ page, capture }) => {
  const results = [
    { kind: 'usuryCap', value: 25.52 },
    { kind: 'carTransferFee', value: 260_400 },
    { kind: 'motorcycleTransferFee', value: 145_500 },
    { kind: 'withholdingTax', value: 1 },
  ].map((rate, id) => ({ ...rate, id, effective_date: getBogotaDate(), source: 'Fuente oficial' }));
  await answerRequests(page, /operator\/regulatory-rates/, { next: null, results });
  await openAsOperator(page, '/operator/rates');
  await getText(page, 'Todos los valores están al día.').waitFor();
  await capture('catalog-rates-current');
});

const REQUESTS_BY_SCREEN = [
  { name: 'transfer-cost', path: '/transfer-cost', urlPattern: /regulatory-rates/ },
  { name: 'makes', path: '/operator/catalog', urlPattern: /catalog\/makes/ },
  { name: 'rates', path: '/operator/rates', urlPattern: /regulatory-rates/ },
];

for (const { name, path, urlPattern } of REQUESTS_BY_SCREEN) {
  test(`${name} while loading`, async ({ page, capture }) => {
    await stallRequests(page, urlPattern);
    await openAsOperator(page, path);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(`catalog-${name}-loading`);
  });

  test(`${name} after a failure`, async ({ page, capture }) => {
    await failRequests(page, urlPattern);
    await openAsOperator(page, path);
    await expect(getButton(page, 'Reintentar')).toBeVisible();
    await capture(`catalog-${name}-error`);
  });
}
