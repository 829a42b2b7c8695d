import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

import { callApi, createListing, createSession, placeBid } from './support/api';
import { getButton, getInput, getText, openApp } from './support/app';
import { completeForm, STEP_FILLERS, storeDocumentSet } from './support/documents';
import { readPdf } from './support/pdf';

const TITLES = ['Contrato de compraventa', 'Formulario de traspaso', 'Contrato de mandato'];

async function openDocuments(page) {
  const session = await createSession({ full_name: 'Laura Gómez Rincón' });
  await openApp(page, { path: '/documents', session });
  await expect(getButton(page, 'Crear documentos')).toBeVisible();
  return session;
}

async function generateDocuments(page) {
  await getButton(page, 'Crear documentos').click();
  await completeForm(page);
  await getButton(page, 'Generar documentos').click();
  await expect(getText(page, 'Listos para firmar').last()).toBeVisible();
}

async function shareDocument(page, title) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, `Compartir ${title}`).click(),
  ]);
  return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
}

test('acceptance check 11: three PDFs are produced and shared with the network off', async ({
  page,
  context,
}) => {
  await openDocuments(page);
  await context.setOffline(true);

  await generateDocuments(page);
  const files = [];
  for (const title of TITLES) {
    const { name, content } = await shareDocument(page, title);
    const { pageCount, pageSize } = readPdf(content);
    files.push([name, pageCount, pageSize]);
  }

  expect(files).toEqual([
    ['Compraventa-JKL427.pdf', 2, '612 x 792'],
    ['Traspaso-JKL427.pdf', 2, '792 x 612'],
    ['Mandato-JKL427.pdf', 1, '612 x 792'],
  ]);
});

test('a correction replaces the copy in the account', async ({ page }) => {
  const session = await openDocuments(page);
  await generateDocuments(page);
  await expect(getText(page, 'Copia guardada en tu cuenta')).toBeVisible();

  await getButton(page, 'Corregir datos').click();
  await getButton(page, 'Editar: Precio y condiciones').click();
  await getInput(page, 'Precio de venta').fill('70.000.000');
  await getButton(page, 'Continuar').click();
  await getButton(page, 'Generar documentos').click();

  const fetchPrices = async () =>
    (await callApi('GET', '/documents', { session })).results.map(({ details }) => details.price);
  await expect.poll(fetchPrices).toEqual([70_000_000]);
});

test('a set from another phone is downloaded to be shared', async ({ page }) => {
  const session = await createSession();
  await storeDocumentSet(session);
  await openApp(page, { path: '/documents', session });

  await getText(page, 'Nissan Kicks 2021').click();
  const { content } = await shareDocument(page, 'Contrato de mandato');

  expect(content.toString()).toBe('%PDF-mandate_contract%%EOF');
});

test('the form resumes at its step after a restart', async ({ page }) => {
  await openDocuments(page);
  await getButton(page, 'Crear documentos').click();
  await STEP_FILLERS.plate(page);
  await getButton(page, 'Continuar').click();
  await getInput(page, 'Nombres').fill('Laura');
  await getButton(page, 'Guardar y salir').click();
  await page.waitForFunction(() => localStorage['private:document-draft:new'].includes('Laura'));

  await page.reload();
  await getButton(page, 'Continuar').click();

  await expect(getInput(page, 'Nombres')).toHaveValue('Laura');
});

test('an introduction prefills the plate and the seller', async ({ page }) => {
  const seller = await createSession({ full_name: 'Laura Gómez Rincón' });
  const buyer = await createSession();
  const listing = await createListing(seller);
  const bid = await placeBid(buyer, listing, 39_000_000);
  const { id } = await callApi('POST', `/bids/${bid.id}/accept`, { session: seller });

  await openApp(page, { path: `/documents/form?introductionId=${id}`, session: buyer });

  await expect(getInput(page, 'Placa')).toHaveValue(listing.plate);
  await getButton(page, 'Continuar').click();
  await expect(getInput(page, 'Primer apellido')).toHaveValue('Gómez');
});
