import { expect, test } from '@playwright/test';

import { callApi, createListing, createSession, placeBid } from './support/api';
import { getButton, getInput, getText, openApp } from './support/app';
import { findReport, makeUnique, reportListing } from './support/moderation';

async function openAsOperator(browser, path) {
  const page = await browser.newPage();
  await openApp(page, { path, session: await createSession({ role: 'operator' }) });
  return page;
}

async function submitDecision(page, { actionLabel, reason, confirmLabel }) {
  await getButton(page, actionLabel).click();
  await getInput(page, 'Motivo').fill(reason);
  await getButton(page, confirmLabel).click();
}

async function takeDownListing(page, reason) {
  await submitDecision(page, {
    actionLabel: 'Retirar',
    reason,
    confirmLabel: 'Retirar publicación',
  });
  await expect(getText(page, 'Publicación retirada')).toBeVisible();
}

test('an approved applicant gets the dealer tab without a refresh', async ({ page, browser }) => {
  const companyName = makeUnique('Autos');
  await openApp(page, { path: '/account', session: await createSession() });
  await getButton(page, 'Concesionarios y entidades').click();
  await getInput(page, 'Nombre de la empresa').fill(companyName);
  await getInput(page, 'NIT').fill('900.123.456-8');
  await getButton(page, 'Enviar solicitud').click();
  await expect(getText(page, 'En revisión')).toBeVisible();

  const operatorPage = await openAsOperator(browser, '/operator');
  await operatorPage.getByRole('button', { name: /^Aliados: / }).click();
  await getText(operatorPage, companyName).click();
  await getButton(operatorPage, 'Aprobar').click();
  await getButton(operatorPage, 'Aprobar aliado').click();

  await getButton(page, 'Ir a Compras').click();
  await expect(page.getByRole('tab', { name: 'Compras', selected: true })).toBeVisible();
});

test('a reported listing is taken down and its seller reads why', async ({ page, browser }) => {
  const seller = await createSession();
  const listing = await createListing(seller);
  const details = makeUnique('Pide un anticipo');
  const operatorPage = await openAsOperator(browser, '/operator/reports');

  await openApp(page, { path: `/listings/${listing.id}`, session: await createSession() });
  await getButton(page, 'Reportar publicación').click();
  await page.getByRole('radio', { name: 'Parece una estafa' }).click();
  await getInput(page, 'Detalles (opcional)').fill(details);
  await getButton(page, 'Enviar reporte').click();
  await getText(operatorPage, details).click();
  await takeDownListing(operatorPage, 'Las fotos son de otro anuncio.');

  await openApp(page, { path: `/my-listings/${listing.id}`, session: seller });
  await expect(getText(page, 'Las fotos son de otro anuncio.')).toBeVisible();
});

test('the owner publishes a claimed plate that was in an introduction', async ({
  page,
  browser,
}) => {
  const impostor = await createSession();
  const listing = await createListing(impostor);
  const bid = await placeBid(await createSession(), listing, 30_000_000);
  await callApi('POST', `/bids/${bid.id}/accept`, { session: impostor });
  const owner = await createSession();
  const details = makeUnique('Está a mi nombre');

  await openApp(page, { path: '/vehicle-form', session: owner });
  await getInput(page, 'Placa').fill(listing.plate);
  await getButton(page, 'Es mi vehículo').click();
  await getInput(page, 'Cuéntanos tu caso').fill(details);
  await getButton(page, 'Enviar reclamo').click();
  await expect(getText(page, 'Recibimos tu reclamo')).toBeVisible();
  const operatorPage = await openAsOperator(browser, '/operator/reports');
  await getText(operatorPage, details).click();
  await takeDownListing(operatorPage, 'El vehículo no está a tu nombre.');

  expect((await createListing(owner, { plate: listing.plate })).status).toBe('active');
});

test('a suspended seller cannot bid until the suspension is lifted', async ({ page, browser }) => {
  const sellerName = makeUnique('Óscar');
  const seller = await createSession({ full_name: sellerName });
  const otherUser = await createSession();
  const [listing, otherListing] = [await createListing(seller), await createListing(otherUser)];
  await reportListing(otherUser, listing, 'Pide un anticipo.');
  const operator = await createSession({ role: 'operator' });
  const report = await findReport(operator, listing);
  await openApp(page, { path: '/account', session: seller });

  const operatorPage = await openAsOperator(browser, `/operator/reports/${report.id}`);
  await submitDecision(operatorPage, {
    actionLabel: 'Suspender a quien vende',
    reason: 'Pediste anticipos.',
    confirmLabel: 'Suspender cuenta',
  });
  await expect(getText(page, 'Tu cuenta está suspendida')).toBeVisible();
  await expect(placeBid(seller, otherListing, 30_000_000)).rejects.toThrow('account_suspended');

  await operatorPage.goto('/operator/reports');
  await operatorPage.getByRole('radio', { name: 'Suspendidos' }).click();
  await getButton(operatorPage, `Levantar suspensión de ${sellerName}`).click();
  await getButton(operatorPage, 'Reactivar cuenta').click();
  await expect(getText(page, 'Tu cuenta está suspendida')).toBeHidden();
  expect((await placeBid(seller, otherListing, 30_000_000)).status).toBe('active');
});

test('an account search keeps the typed contact', async ({ page }) => {
  const session = await createSession({ role: 'operator' });
  await openApp(page, { path: '/operator/accounts', session });
  await getInput(page, 'Correo o celular').fill('nadie@example.com');

  await getButton(page, 'Buscar').click();

  await expect(getText(page, 'No encontramos esa cuenta')).toBeVisible();
  await expect(getInput(page, 'Correo o celular')).toHaveValue('nadie@example.com');
});

test('a bidder found by contact is suspended and reinstated', async ({ page }) => {
  const bidder = await createSession({ full_name: 'Ramiro Peñaloza' });
  const listing = await createListing(await createSession());
  await placeBid(bidder, listing, 30_000_000);
  const session = await createSession({ role: 'operator' });
  await openApp(page, { path: '/operator/accounts', session });

  await getInput(page, 'Correo o celular').fill(bidder.user.email);
  await getButton(page, 'Buscar').click();
  await submitDecision(page, {
    actionLabel: 'Suspender',
    reason: 'Ofertaste sin intención de comprar.',
    confirmLabel: 'Suspender cuenta',
  });
  await expect(getText(page, 'Suspendida desde')).toBeVisible();
  await expect(placeBid(bidder, listing, 31_000_000)).rejects.toThrow('account_suspended');

  await getButton(page, 'Levantar suspensión de Ramiro Peñaloza').click();
  await getButton(page, 'Reactivar cuenta').click();
  await expect(getButton(page, 'Suspender')).toBeVisible();
  expect((await placeBid(bidder, listing, 20_000_000)).status).toBe('active');
});
