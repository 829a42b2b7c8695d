import { callApi, createListing, createSeededSession, createSession } from '../support/api';
import { closeSheet, getButton, getInput, getText, openApp, selectSection } from '../support/app';
import { createAcceptedDeal, findSeededListing } from '../support/deals';
import { expect, failRequests, stallRequests, test } from '../support/screenshots';

async function waitForText(page, text) {
  await expect(getText(page, text).first()).toBeVisible();
}

/** Captures the loading and error states of the screen at `path`, whose request is `urlPattern`. */
async function captureRequestStates({ page, capture }, { name, path, session, urlPattern }) {
  await stallRequests(page, urlPattern);
  await openApp(page, { path, session });
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture(`${name}-loading`);

  await failRequests(page, urlPattern);
  await openApp(page, { path, session });
  await waitForText(page, 'No pudimos cargar esto');
  await capture(`${name}-error`);
}

test('bids inbox', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('LQW482');
  const path = `/listings/${listing.id}/bids`;
  await openApp(page, { path, session });
  await waitForText(page, 'En vivo');
  await capture('deals-inbox-loaded');

  await getButton(page, 'Rechazar').first().click();
  await capture('deals-inbox-decline');
  await closeSheet(page);

  await getButton(page, 'Aceptar').nth(1).click();
  await capture('deals-inbox-accept');

  await page.context().setOffline(true);
  await getButton(page, 'Aceptar oferta').click();
  await capture('deals-inbox-offline');
  await page.context().setOffline(false);

  await captureRequestStates(
    { page, capture },
    { name: 'deals-inbox', path, session, urlPattern: '**/bids' },
  );
});

test('bids inbox without open bids', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('JNP164');
  await openApp(page, { path: `/listings/${listing.id}/bids`, session });
  await waitForText(page, 'Ver el trato');
  await capture('deals-inbox-accepted');

  const seller = await createSession();
  const emptyListing = await createListing(seller);
  await callApi('POST', `/me/listings/${emptyListing.id}/pause`, { session: seller });
  await openApp(page, { path: `/listings/${emptyListing.id}/bids`, session: seller });
  await waitForText(page, 'Aún no hay ofertas');
  await capture('deals-inbox-empty');

  await openApp(page, { path: `/listings/${listing.id}/bids` });
  await expect(getButton(page, 'Iniciar sesión')).toBeVisible();
  await capture('deals-inbox-signed-out');
});

test('open introduction', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('JNP164');
  const path = `/introductions/${listing.introduction_id}`;
  await openApp(page, { path, session });
  await waitForText(page, 'Trato en marcha');
  await capture('deals-introduction-contacted');

  await getText(page, 'Radiquen el traspaso').click();
  await getText(page, 'Confirmen el pago en el banco').scrollIntoViewIfNeeded();
  await capture('deals-introduction-checklist');

  await getText(page, 'Cerrar la venta').click();
  await capture('deals-introduction-close');
  await closeSheet(page);

  await page.context().setOffline(true);
  await capture('deals-introduction-offline');
  await page.context().setOffline(false);

  await captureRequestStates(
    { page, capture },
    { name: 'deals-introduction', path, session, urlPattern: `**${path}` },
  );
});

test('new introduction that fails', async ({ page, capture }) => {
  const { seller, buyer, path } = await createAcceptedDeal();
  await openApp(page, { path, session: buyer });
  await waitForText(page, '¡Trato hecho!');
  await capture('deals-introduction-pending');

  await getText(page, 'Cancelar el trato').click();
  await capture('deals-introduction-cancel');

  await getButton(page, 'Sí, cancelar el trato').click();
  await waitForText(page, 'El trato no se concretó');
  await capture('deals-introduction-failed-buyer');

  await openApp(page, { path, session: seller });
  await waitForText(page, 'Volver a publicar');
  await capture('deals-introduction-failed-seller');

  await getButton(page, 'Eliminar publicación').click();
  await capture('deals-introduction-delete');
});

test('introductions list', async ({ page, capture }) => {
  const path = '/introductions';
  const session = await createSeededSession('seller');
  await openApp(page, { path, session });
  await waitForText(page, 'Renault Logan');
  await capture('deals-introductions-loaded');

  await getText(page, 'Renault Logan').click();
  await waitForText(page, 'Venta cerrada');
  await capture('deals-introduction-closed');

  await openApp(page, { path, session: await createSession() });
  await waitForText(page, 'Aún no tienes tratos');
  await capture('deals-introductions-empty');

  await captureRequestStates(
    { page, capture },
    { name: 'deals-introductions', path, session, urlPattern: '**/introductions' },
  );
});

test('operator introductions', async ({ page, capture }) => {
  const path = '/operator/introductions';
  const session = await createSeededSession('operator');
  await openApp(page, { path, session });
  await selectSection(page, 'En contacto');
  await waitForText(page, 'Chevrolet D-Max');
  await capture('deals-operator-list-loaded');

  await getText(page, 'Chevrolet D-Max').click();
  await waitForText(page, 'Trato en marcha');
  await capture('deals-operator-introduction');

  await captureRequestStates(
    { page, capture },
    { name: 'deals-operator-list', path, session, urlPattern: /operator\/introductions/ },
  );
});

test('questions', async ({ page, capture }) => {
  const { session, listing } = await findSeededListing('LQW482');
  const path = `/listings/${listing.id}/questions`;
  await openApp(page, { path, session });
  await waitForText(page, 'Editar respuesta');
  await capture('deals-questions-seller');

  await getButton(page, 'Responder').first().click();
  await capture('deals-questions-answer');

  await openApp(page, { path, session: await createSession() });
  await waitForText(page, '¿Aceptas que lo lleve');
  await capture('deals-questions-buyer');

  await getButton(page, 'Hacer una pregunta').click();
  await getInput(page, 'Tu pregunta').fill('Llámame al 310 555 1234');
  await getButton(page, 'Enviar pregunta').click();
  await waitForText(page, 'Quita el teléfono');
  await capture('deals-questions-field-error');

  const { listing: unaskedListing } = await findSeededListing('JNP164');
  await openApp(page, { path: `/listings/${unaskedListing.id}/questions` });
  await waitForText(page, 'Aún no hay preguntas');
  await capture('deals-questions-empty');

  await captureRequestStates(
    { page, capture },
    { name: 'deals-questions', path, urlPattern: '**/questions' },
  );
});
