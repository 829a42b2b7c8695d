import { createAccountDetail, createSummary } from '../../test/support/moderation';
import {
  callApi,
  createListing,
  createSeededSession,
  createSession,
  placeBid,
} from '../support/api';
import { closeSheet, getButton, getInput, getText, openApp, selectSection } from '../support/app';
import { findOperatorRow, findReport, makeUnique, reportListing } from '../support/moderation';
import { answerRequests, expect, failRequests, stallRequests, test } from '../support/screenshots';

const EMPTY_PAGE = { next: null, results: [] };

/** Captures the error and loading states of the screen that requests `urlPattern`. */
async function captureRequestStates({ page, capture }, name, urlPattern) {
  await failRequests(page, urlPattern);
  await page.reload();
  await expect(getButton(page, 'Reintentar')).toBeVisible();
  await capture(`${name}-error`);
  await stallRequests(page, urlPattern);
  await getButton(page, 'Reintentar').click();
  await capture(`${name}-loading`);
}

test('operator home', async ({ page, capture }) => {
  const session = await createSeededSession('operator');
  await failRequests(page, '**/operator/summary');
  await openApp(page, { path: '/operator', session });
  await captureRequestStates({ page, capture }, 'moderation-home', '**/operator/summary');

  await page.unroute('**/operator/summary');
  await page.reload();
  await expect(getText(page, /\d+ pendientes/)).toBeVisible();
  await capture('moderation-home-loaded');
  await page.context().setOffline(true);
  await capture('moderation-home-offline');
  await page.context().setOffline(false);

  const setup = { has_price_references: false, has_dealer: false, has_lender: false };
  await answerRequests(page, '**/operator/summary', createSummary({ setup }));
  await openApp(page, { path: '/operator', session });
  await expect(getText(page, 'Todo al día')).toBeVisible();
  await capture('moderation-home-idle');
  await getText(page, 'Tasas y tarifas').scrollIntoViewIfNeeded();
  await capture('moderation-home-setup');
});

test('partner application', async ({ page, capture }) => {
  const operator = await createSeededSession('operator');
  const session = await createSession();
  async function decideApplication(action, body) {
    const { application } = await callApi('GET', '/me/partner-application', { session });
    const path = `/operator/partner-applications/${application.id}/${action}`;
    await callApi('POST', path, { session: operator, body });
  }

  await openApp(page, { path: '/partner-application', session });
  await expect(getButton(page, 'Enviar solicitud')).toBeVisible();
  await capture('moderation-apply-form');
  await getButton(page, 'Enviar solicitud').click();
  await capture('moderation-apply-errors');
  await getInput(page, 'Nombre de la empresa').fill(makeUnique('Autos del Caribe'));
  await getInput(page, 'NIT').fill('901.555.204-1');
  await getButton(page, 'Enviar solicitud').click();
  await expect(getText(page, 'En revisión')).toBeVisible();
  await capture('moderation-apply-pending');

  await decideApplication('reject', { reason: 'No encontramos el NIT.' });
  await expect(getButton(page, 'Enviar solicitud')).toBeVisible();
  await capture('moderation-apply-rejected');
  await getButton(page, 'Enviar solicitud').click();
  await expect(getText(page, 'En revisión')).toBeVisible();
  await decideApplication('approve');
  await expect(getButton(page, 'Ir a Compras')).toBeVisible();
  await capture('moderation-apply-approved');

  const { partner } = await callApi('GET', '/me', { session });
  await callApi('POST', `/operator/partners/${partner.id}/deactivate`, { session: operator });
  await expect(getButton(page, 'Ir a Cuenta')).toBeVisible();
  await capture('moderation-apply-deactivated');
  await openApp(page, { path: `/operator/partners/${partner.id}`, session: operator });
  await getButton(page, 'Reactivar aliado').waitFor();
  await capture('moderation-partner-inactive');
  await getButton(page, 'Reactivar aliado').click();
  await capture('moderation-partner-reactivate');
});

test('partner applications queue', async ({ page, capture }) => {
  const session = await createSeededSession('operator');
  await openApp(page, { path: '/operator/partners', session });
  await getText(page, 'Cooperativa Guayacán').waitFor();
  await capture('moderation-partners-applications');
  await getText(page, 'Cooperativa Guayacán').click();
  await getButton(page, 'Aprobar').waitFor();
  await capture('moderation-application-loaded');
  await getButton(page, 'Aprobar').click();
  await capture('moderation-application-approve');
  await closeSheet(page);
  await getButton(page, 'Rechazar').click();
  await getButton(page, 'Rechazar solicitud').click();
  await capture('moderation-application-reject');

  const urlPattern = '**/operator/partner-applications?*';
  await answerRequests(page, urlPattern, EMPTY_PAGE);
  await page.goto('/operator/partners');
  await getText(page, 'Sin solicitudes pendientes').waitFor();
  await capture('moderation-partners-empty');
  await captureRequestStates({ page, capture }, 'moderation-partners', urlPattern);
});

test('partner and its staff', async ({ page, capture }) => {
  const session = await createSeededSession('operator');
  await openApp(page, { path: '/operator/partners', session });
  await selectSection(page, 'Empresas');
  await getText(page, 'Autos del Valle').waitFor();
  await capture('moderation-partners-companies');
  await getText(page, 'Autos del Valle').click();
  await getButton(page, 'Agregar persona').waitFor();
  await capture('moderation-partner-loaded');
  await getButton(page, 'Agregar persona').click();
  await getInput(page, 'Correo o celular').fill('nadie@example.com');
  await getButton(page, 'Agregar al equipo').click();
  await getText(page, 'Nadie entra a Trato').waitFor();
  await capture('moderation-partner-add-staff');
  await closeSheet(page);
  await getButton(page, 'Agregar persona').click();
  await capture('moderation-partner-add-staff-restored');
  await closeSheet(page);
  await getButton(page, 'Quitar a Julián Herrera').click();
  await capture('moderation-partner-remove-staff');
  await closeSheet(page);
  await getButton(page, 'Desactivar aliado').click();
  await capture('moderation-partner-deactivate');
});

test('report and plate claim', async ({ page, capture }) => {
  const listing = await createListing(await createSession({ full_name: 'Ramiro Peñaloza' }));
  const session = await createSession();
  await openApp(page, { path: `/listings/${listing.id}/report`, session });
  await getButton(page, 'Enviar reporte').click();
  await capture('moderation-report-errors');
  await selectSection(page, 'Parece una estafa');
  await capture('moderation-report-form');
  await getButton(page, 'Enviar reporte').click();
  await getButton(page, 'Entendido').waitFor();
  await capture('moderation-report-sent');

  await page.goto(`/plates/${listing.plate}/claim`);
  await getInput(page, 'Cuéntanos tu caso').fill('Lo compré en 2022 y sigue a mi nombre.');
  await capture('moderation-claim-form');
  await getButton(page, 'Enviar reclamo').click();
  await getButton(page, 'Entendido').waitFor();
  await capture('moderation-claim-sent');
});

test('resolved report and suspended account', async ({ page, capture }) => {
  const session = await createSeededSession('operator');
  const listing = await createListing(await createSession({ full_name: 'Ramiro Peñaloza' }));
  await reportListing(await createSession(), listing, 'Me pidió un anticipo para separarlo.');
  const report = await findReport(session, listing);
  await openApp(page, { path: `/operator/reports/${report.id}`, session });
  await getButton(page, 'Suspender a quien vende').click();
  await getButton(page, 'Publicaste un vehículo ajeno.').click();
  await capture('moderation-review-suspend');
  await getButton(page, 'Suspender cuenta').click();
  await getText(page, 'Vendedor suspendido').waitFor();
  await capture('moderation-review-resolved');

  await page.goto('/operator/reports');
  await selectSection(page, 'Resueltos');
  await getText(page, 'Reporte descartado').waitFor();
  await capture('moderation-reports-resolved');
  await selectSection(page, 'Suspendidos');
  const liftButton = getButton(page, 'Levantar suspensión de Ramiro Peñaloza').first();
  await liftButton.waitFor();
  await capture('moderation-reports-suspended');
  await liftButton.click();
  await capture('moderation-reports-lift');
});

test('reports queue', async ({ page, capture }) => {
  const session = await createSeededSession('operator');
  const isClaim = (report) => report.category === 'plateClaim';
  const claim = await findOperatorRow(session, '/operator/reports', isClaim);
  await openApp(page, { path: '/operator/reports', session });
  await getText(page, claim.details).waitFor();
  await capture('moderation-reports-open');
  await getText(page, claim.details).click();
  await getButton(page, 'Retirar').waitFor();
  await capture('moderation-review-loaded');
  await getButton(page, 'Suspender a quien vende').scrollIntoViewIfNeeded();
  await capture('moderation-review-people');
  await getButton(page, 'Retirar').click();
  await capture('moderation-review-take-down');
  await closeSheet(page);
  await getButton(page, 'Descartar').click();
  await capture('moderation-review-dismiss');

  await answerRequests(page, '**/operator/reports?*', EMPTY_PAGE);
  await answerRequests(page, '**/operator/suspensions', EMPTY_PAGE);
  await page.goto('/operator/reports');
  await getText(page, 'Nada por revisar').waitFor();
  await capture('moderation-reports-empty');
  await selectSection(page, 'Suspendidos');
  await getButton(page, 'Buscar una cuenta').waitFor();
  await capture('moderation-reports-suspended-empty');
  await captureRequestStates({ page, capture }, 'moderation-reports', '**/operator/reports?*');
});

async function searchAccount(page, contact) {
  await getInput(page, 'Correo o celular').fill(contact);
  await getButton(page, 'Buscar').click();
}

test('account suspension', async ({ page, capture }) => {
  const bidder = await createSession({ full_name: 'Ramiro Peñaloza' });
  const seller = await createSession();
  await placeBid(bidder, await createListing(seller), 30_000_000);
  const bid = await placeBid(bidder, await createListing(seller), 30_000_000);
  await callApi('POST', `/bids/${bid.id}/accept`, { session: seller });
  await openApp(page, {
    path: '/operator/accounts',
    session: await createSeededSession('operator'),
  });
  await getText(page, 'Buscar una cuenta').waitFor();
  await capture('moderation-accounts-idle');
  await searchAccount(page, bidder.user.email);
  await getButton(page, 'Suspender').waitFor();
  await capture('moderation-accounts-found');
  await getButton(page, 'Suspender').click();
  await getButton(page, 'Ofertaste sin intención de comprar.').click();
  await capture('moderation-accounts-suspend');
  await getButton(page, 'Suspender cuenta').click();
  await getText(page, 'Suspendida desde').waitFor();
  await capture('moderation-accounts-suspended');
  await getButton(page, 'Levantar suspensión de Ramiro Peñaloza').click();
  await capture('moderation-accounts-lift');
});

test('account search', async ({ page, capture }) => {
  const session = await createSeededSession('operator');
  const urlPattern = '**/operator/account-lookup';
  await openApp(page, { path: '/operator/accounts', session });
  await searchAccount(page, 'Ramiro');
  await page.getByRole('alert').waitFor();
  await capture('moderation-accounts-invalid');
  await searchAccount(page, 'nadie@example.com');
  await getText(page, 'No encontramos esa cuenta').waitFor();
  await capture('moderation-accounts-not-found');
  await searchAccount(page, session.user.email);
  await getText(page, 'No se puede suspender').waitFor();
  await capture('moderation-accounts-operator');

  await page.context().setOffline(true);
  await searchAccount(page, 'oscar@example.com');
  await getButton(page, 'Reintentar').waitFor();
  await capture('moderation-accounts-offline');
  await failRequests(page, urlPattern);
  await page.context().setOffline(false);
  await getButton(page, 'Reintentar').click();
  await capture('moderation-accounts-error');
  await stallRequests(page, urlPattern);
  await getButton(page, 'Reintentar').click();
  await capture('moderation-accounts-loading');

  const account = createAccountDetail({ full_name: '', id_type: '', id_number: '', phone: '' });
  await answerRequests(page, urlPattern, { account });
  await searchAccount(page, 'Oscar@example.com');
  await getText(page, 'Perfil sin completar').waitFor();
  await capture('moderation-accounts-incomplete');
});

test('account of a dealer, in English', async ({ page, capture }) => {
  const dealer = await createSession({
    full_name: 'María de los Ángeles Santodomingo Villaquirán',
    role: 'dealer',
    partner_name: 'Comercializadora Automotriz del Eje Cafetero',
  });
  const session = await createSession({ role: 'operator' });
  await openApp(page, { path: '/operator/accounts', session, language: 'en' });
  await getInput(page, 'Email or phone').fill(dealer.user.email);
  await getButton(page, 'Search').click();
  await getButton(page, 'Suspend').waitFor();
  await capture('moderation-accounts-english');
});

test('without access', async ({ page, capture }) => {
  await openApp(page, { path: '/operator/reports', session: await createSession() });
  await getText(page, 'Tu cuenta no tiene acceso').waitFor();
  await capture('moderation-reports-denied');
  await openApp(page, { path: '/partner-application' });
  await getButton(page, 'Iniciar sesión').waitFor();
  await capture('moderation-apply-signed-out');
});
