import { getBogotaDate } from '../../app/domain/dates';
import { createSeededSession, createSession } from '../support/api';
import { getButton, getInput, getSheet, getText, openApp } from '../support/app';
import {
  createAdvisorSession,
  findResponse,
  sendFirstAnswer,
  submitApplication,
} from '../support/credit';
import { answerRequests, expect, failRequests, stallRequests, test } from '../support/screenshots';

const APPLICATIONS_PATH = '/credit?section=applications';
const FORM_PATH = '/credit/apply?amount=59600000&termMonths=60&vehiclePrice=74500000';
const DELIVERIES_PATH = '/operator/lender-deliveries';
const EMPTY_PAGE = { next: null, results: [] };

function scrollToText(page, text) {
  return getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('simulator', async ({ page, context, capture }) => {
  const usuryCap = { kind: 'usuryCap', value: 25.52, effective_date: getBogotaDate(), source: '' };
  await answerRequests(page, '**/catalog/regulatory-rates', { next: null, results: [usuryCap] });
  await openApp(page, { path: '/credit' });
  await expect(page.getByRole('button', { name: /^Solicitar a/ })).toBeVisible();
  await capture('credit-simulator-loaded');

  await getButton(page, 'Ver plan de pagos').click();
  await capture('credit-schedule-loaded');
  await getButton(page, 'Atrás').click();

  await getInput(page, 'Monto').fill('500.000.000');
  await getInput(page, 'Plazo').fill('84');
  await getInput(page, 'Tasa mensual').fill('5');
  await expect(getText(page, 'Supera la usura')).toBeInViewport({ ratio: 1 });
  await capture('credit-simulator-above-usury-cap');

  await getInput(page, 'Monto').fill('500.000');
  await getInput(page, 'Plazo').fill('96');
  await context.setOffline(true);
  await capture('credit-simulator-offline-field-errors');

  await context.setOffline(false);
  await page.getByRole('radio', { name: 'Mis solicitudes' }).click();
  await capture('credit-applications-signed-out');
});

test('application form', async ({ page, capture }) => {
  await openApp(page, { path: FORM_PATH, session: await createSession() });
  await expect(getInput(page, 'Cuota inicial')).toBeVisible();
  await capture('credit-form-prefilled');

  await page.getByRole('button', { name: /^Enviar a/ }).click();
  await capture('credit-form-field-errors');

  await page.getByRole('radio', { name: 'Empleo' }).click();
  await getInput(page, 'Ingresos mensuales').fill('4.500.000');
  await getInput(page, 'Cuotas de otras deudas').fill('600.000');
  await page.getByRole('checkbox').first().click();
  await scrollToText(page, 'Tus autorizaciones');
  await capture('credit-form-consent');

  await answerRequests(page, '**/credit/lenders', EMPTY_PAGE);
  await page.reload();
  await expect(getText(page, 'Aún no hay entidades')).toBeVisible();
  await capture('credit-form-no-lenders');
});

test('my applications', async ({ page, capture }) => {
  await openApp(page, { path: APPLICATIONS_PATH, session: await createSeededSession('buyer') });
  await expect(getText(page, 'Menor tasa')).toBeVisible();
  await capture('credit-applications-loaded');

  await getButton(page, 'Elegir').first().click();
  await capture('credit-applications-confirm-choice');
  await getButton(getSheet(page), 'Cerrar').click();

  await getButton(page, 'Responder').click();
  await capture('credit-applications-reply');
  await getButton(getSheet(page), 'Cerrar').click();

  await scrollToText(page, 'Cancelar solicitud');
  await capture('credit-applications-past');
  await getButton(page, 'Cancelar solicitud').click();
  await capture('credit-applications-confirm-cancel');
  await getButton(getSheet(page), 'Cerrar').click();

  await getText(page, 'Vencida').click();
  await expect(getText(page, 'Venció tras 30 días')).toBeVisible();
  await capture('credit-application-expired');

  await page.goto(FORM_PATH);
  await expect(getButton(page, 'Ver mi solicitud')).toBeVisible();
  await capture('credit-form-already-open');
});

test('chosen approval', async ({ page, capture }) => {
  const advisor = await createAdvisorSession('Marcela Duarte');
  const session = await createSession();
  await sendFirstAnswer(advisor, await submitApplication(session, [advisor]), {
    status: 'approved',
    approved_amount: 50_000_000,
    approved_monthly_rate: 1.4,
    approved_term_months: 60,
  });
  await openApp(page, { path: APPLICATIONS_PATH, session });

  await getButton(page, 'Elegir').click();
  await getButton(page, 'Elegir este crédito').click();
  await expect(getText(page, 'Elegida')).toBeVisible();
  await capture('credit-applications-chosen');
});

test('advisor queue and answer', async ({ page, capture }) => {
  await openApp(page, { path: '/advisor', session: await createSeededSession('advisor') });
  await expect(getText(page, 'Valentina Ospina')).toBeVisible();
  await capture('credit-queue-loaded');

  await getText(page, 'Valentina Ospina').click();
  await expect(getButton(page, 'Tomar')).toBeVisible();
  await capture('credit-review-new');

  await page.getByRole('radio', { name: 'Aprobar' }).click();
  await getButton(page, 'Enviar respuesta').click();
  await capture('credit-review-field-errors');

  await getInput(page, 'Tasa mensual').fill('1,35');
  await getButton(page, 'Enviar respuesta').click();
  await capture('credit-review-confirm-approval');
  await getButton(getSheet(page), 'Cerrar').click();

  await getButton(page, 'Atrás').click();
  await capture('credit-review-confirm-discard');
  await getButton(page, 'Descartar').click();

  await page.getByRole('radio', { name: /^En estudio/ }).click();
  await getText(page, 'Esteban Pardo').click();
  await expect(getText(page, 'tomó esta solicitud')).toBeVisible();
  await capture('credit-review-taken-by-colleague');
  await getButton(page, 'Atrás').click();

  await getInput(page, 'Nombre o documento').fill('oscar');
  await getText(page, 'Óscar Beltrán').click();
  await expect(getText(page, 'Eligió esta aprobación')).toBeVisible();
  await capture('credit-review-chosen');
  await getButton(page, 'Atrás').click();

  await getInput(page, 'Nombre o documento').fill('zzz');
  await expect(getText(page, 'Sin resultados')).toBeVisible();
  await capture('credit-queue-no-matches');
});

test('application changed by a colleague, then unavailable', async ({ page, capture }) => {
  const advisor = await createAdvisorSession('Marcela Duarte');
  const colleague = await createSession({
    full_name: 'Iván Prieto',
    role: 'advisor',
    partner_name: advisor.user.partner.name,
  });
  const application = await submitApplication(await createSession(), [advisor]);
  const path = `/advisor/applications/${findResponse(application, advisor).id}`;
  await openApp(page, { path, session: advisor });
  await page.getByRole('radio', { name: 'Pedir datos' }).click();

  await sendFirstAnswer(colleague, application, { status: 'reviewing' });
  await expect(getButton(page, 'Ya lo revisé')).toBeVisible();
  await capture('credit-review-changed');

  await openApp(page, { path, session: await createSeededSession('advisor') });
  await expect(getText(page, 'Ya no puedes ver')).toBeVisible();
  await capture('credit-review-unavailable');
});

test('undelivered requests', async ({ page, capture }) => {
  await openApp(page, { path: DELIVERIES_PATH, session: await createSeededSession('operator') });
  await expect(getText(page, 'Sin asesores').first()).toBeVisible();
  await capture('credit-deliveries-loaded');
});

const LISTS = [
  { name: 'applications', login: 'buyer', path: APPLICATIONS_PATH, url: '**/credit/applications' },
  { name: 'queue', login: 'advisor', path: '/advisor', url: /advisor\/lender-responses\?/ },
  { name: 'deliveries', login: 'operator', path: DELIVERIES_PATH, url: '**/lender-deliveries' },
];

for (const { name, login, path, url } of LISTS) {
  test(`${name} while loading, failed and empty`, async ({ page, capture }) => {
    await stallRequests(page, url);
    await openApp(page, { path, session: await createSeededSession(login) });
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(`credit-${name}-loading`);

    await failRequests(page, url);
    await page.reload();
    await expect(getButton(page, 'Reintentar')).toBeVisible();
    await capture(`credit-${name}-error`);

    await answerRequests(page, url, EMPTY_PAGE);
    await getButton(page, 'Reintentar').click();
    await capture(`credit-${name}-empty`);
  });
}
