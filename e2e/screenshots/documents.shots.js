import { COMPANY, DETAILS } from '../../test/fixtures/documents';
import { createSession } from '../support/api';
import { getButton, getText, openApp } from '../support/app';
import { chooseOption, STEP_FILLERS, storeDocumentSet } from '../support/documents';
import { expect, failRequests, stallRequests, test } from '../support/screenshots';

const MISSING_SET_PATH = '/documents/sets/00000000-0000-4000-8000-000000000000';

test('documents: signed out', async ({ page, capture }) => {
  await openApp(page, { path: '/documents' });
  await expect(getButton(page, 'Crear documentos')).toBeVisible();
  await capture('documents-tab-signed-out');
});

test('documents: form steps and result', async ({ page, context, capture }) => {
  test.slow();
  const session = await createSession({ full_name: 'Laura Gómez Rincón' });
  await openApp(page, { path: '/documents', session });
  await expect(getText(page, 'Los que generes')).toBeVisible();
  await capture('documents-tab-empty');

  await getButton(page, 'Crear documentos').click();
  for (const [step, fillStep] of Object.entries(STEP_FILLERS)) {
    await getButton(page, 'Continuar').click();
    await capture(`documents-form-${step}-errors`);
    await fillStep(page);
    await capture(`documents-form-${step}-filled`);
    await getButton(page, 'Continuar').click();
  }
  await capture('documents-form-review');

  await context.setOffline(true);
  await getButton(page, 'Generar documentos').click();
  await expect(getButton(page, 'Imprimir')).toBeVisible();
  await expect(getText(page, 'Tus tres documentos')).toBeHidden();
  await capture('documents-set-offline');
  await getButton(page, 'Atrás').click();
  await capture('documents-tab-offline');
});

test('documents: company and draft', async ({ page, capture }) => {
  const session = await createSession();
  await storeDocumentSet(session);
  await openApp(page, { path: '/documents', session });
  await expect(getText(page, 'Nissan Kicks 2021')).toBeVisible();
  await getButton(page, 'Crear documentos').click();
  await STEP_FILLERS.plate(page);
  await capture('documents-form-plate-known');

  await getButton(page, 'Continuar').click();
  await chooseOption(page, 'NIT');
  await capture('documents-form-seller-company');

  await getButton(page, 'Guardar y salir').click();
  await capture('documents-tab-draft');
  await getButton(page, 'Descartar').click();
  await capture('documents-tab-discard-confirm');
});

test('documents: stored sets', async ({ page, capture }) => {
  test.slow();
  const session = await createSession();
  await storeDocumentSet(session, {
    ...DETAILS,
    plate: 'WMW884',
    price: 1_250_000_000,
    buyer: COMPANY,
    vehicle: { ...DETAILS.vehicle, make: 'Mercedes-Benz', model: 'GLE 450 4Matic Coupé' },
  });
  await storeDocumentSet(session);
  await openApp(page, { path: '/documents', session });
  await expect(getText(page, 'Nissan Kicks 2021')).toBeVisible();
  await capture('documents-tab-loaded');

  await getText(page, 'Nissan Kicks 2021').click();
  await capture('documents-set-loaded');
  await getButton(page, 'Imprimir').click();
  await capture('documents-set-print');
  await getButton(page, 'Cerrar').click();

  for (const [title, name] of [
    ['Contrato de compraventa', 'sale-contract'],
    ['Formulario de traspaso', 'transfer-form'],
  ]) {
    await getButton(page, `Ver ${title}`).click();
    await capture(`documents-preview-${name}`);
    await getButton(page, 'Atrás').last().click();
  }

  await getButton(page, 'Eliminar documentos').click();
  await capture('documents-set-delete-confirm');
  await getButton(page, 'Sí, eliminar').click();
  await expect(getText(page, 'Eliminamos los documentos.')).toBeVisible();
  await capture('documents-tab-deleted');
});

test('documents: loading, error and missing', async ({ page, capture }) => {
  const session = await createSession();
  await openApp(page, { path: MISSING_SET_PATH, session });
  await expect(getText(page, 'Estos documentos ya no están')).toBeVisible();
  await capture('documents-set-missing');

  await stallRequests(page, '**/documents');
  await openApp(page, { path: '/documents', session });
  await expect(getButton(page, 'Crear documentos')).toBeVisible();
  await capture('documents-tab-loading');

  await failRequests(page, '**/documents');
  await openApp(page, { path: '/documents', session });
  await getButton(page, 'Reintentar').scrollIntoViewIfNeeded();
  await capture('documents-tab-error');
});
