import { expect, test } from '@playwright/test';

import { callApi, createSession } from './support/api';
import { getButton, getInput, getSheet, getText, openApp } from './support/app';
import {
  createAdvisorSession,
  findResponse,
  getLenderCard,
  sendFirstAnswer,
  submitApplication,
} from './support/credit';

async function simulateLoan(page, { amount, term, rate }) {
  await getInput(page, 'Monto').fill(amount);
  await getInput(page, 'Plazo').fill(term);
  await getInput(page, 'Tasa mensual').fill(rate);
}

test('acceptance check 3: 50,000,000 over 60 months at 1.5% costs 1,269,671 a month', async ({
  page,
}) => {
  await openApp(page, { path: '/credit' });
  await simulateLoan(page, { amount: '8.000.000', term: '36', rate: '2' });
  await expect(page.getByTestId('instalment')).toHaveText('$ 313.863');

  await simulateLoan(page, { amount: '50,000,000', term: '60', rate: '1.5' });

  await expect(page.getByTestId('instalment')).toHaveText('$ 1.269.671');
});

test('acceptance check 4: 12,000,000 over 12 months at 0% costs 1,000,000 a month', async ({
  page,
}) => {
  await openApp(page, { path: '/credit' });

  await simulateLoan(page, { amount: '12,000,000', term: '12', rate: '0' });

  await expect(page.getByTestId('instalment')).toHaveText('$ 1.000.000');
});

test('acceptance check 10: an application reaches both lenders, and an approval shows its advisor', async ({
  page,
  browser,
}) => {
  const approver = await createAdvisorSession('Marcela Duarte');
  const otherAdvisor = await createAdvisorSession('Iván Prieto');
  await openApp(page, {
    path: '/credit',
    session: await createSession({ full_name: 'Sara León' }),
  });

  await page.getByRole('button', { name: /^Solicitar a/ }).click();
  await getInput(page, 'Precio del vehículo').fill('62.500.000');
  await getInput(page, 'Cuota inicial').fill('12.500.000');
  await page.getByRole('radio', { name: 'Empleo' }).click();
  await getInput(page, 'Ingresos mensuales').fill('6.400.000');
  await getInput(page, 'Cuotas de otras deudas').fill('0');
  await page.getByRole('checkbox', { name: approver.user.partner.name }).click();
  await page.getByRole('button', { name: /^Enviar a/ }).click();

  await expect(getLenderCard(page, approver)).toContainText('Enviada');
  await expect(getLenderCard(page, otherAdvisor)).toContainText('Enviada');

  const advisorPage = await browser.newPage();
  await openApp(advisorPage, { path: '/advisor', session: approver });
  await getText(advisorPage, 'Sara León').click();
  await advisorPage.getByRole('radio', { name: 'Aprobar' }).click();
  await getInput(advisorPage, 'Tasa mensual').fill('1,4');
  await getInput(advisorPage, 'Mensaje (opcional)').fill('Llámame y agendamos la firma.');
  await getButton(advisorPage, 'Enviar respuesta').click();
  await getButton(getSheet(advisorPage), 'Aprobar').click();

  await expect(getLenderCard(page, approver)).toContainText('Marcela Duarte');
  await expect(getLenderCard(page, approver)).toContainText('Llámame y agendamos la firma.');
  await expect(getLenderCard(page, otherAdvisor)).toContainText('Enviada');
  await expect(getText(advisorPage, 'Aprobadas · 1')).toBeVisible();
  await advisorPage.close();
});

test("a reply reaches the advisor's open screen", async ({ page }) => {
  const advisor = await createAdvisorSession('Marcela Duarte');
  const applicant = await createSession();
  const application = await submitApplication(applicant, [advisor]);
  const { id } = await sendFirstAnswer(advisor, application, {
    status: 'needsInfo',
    message: '¿Antigüedad?',
  });
  await openApp(page, { path: `/advisor/applications/${id}`, session: advisor });
  await expect(getText(page, '¿Antigüedad?')).toBeVisible();

  await callApi('POST', `/lender-responses/${id}/reply`, {
    session: applicant,
    body: { text: 'Cuatro años.' },
  });

  await expect(getText(page, 'Respondió: Cuatro años.')).toBeVisible();
});

test("cancelling takes the applicant's data off the advisor's open screen", async ({ page }) => {
  const advisor = await createAdvisorSession('Marcela Duarte');
  const applicant = await createSession({ full_name: 'Tomás Rincón' });
  const application = await submitApplication(applicant, [advisor]);
  const { id } = findResponse(application, advisor);
  await openApp(page, { path: `/advisor/applications/${id}`, session: advisor });
  await expect(getText(page, 'Ingresos mensuales')).toBeVisible();

  await callApi('POST', `/credit/applications/${application.id}/cancel`, { session: applicant });

  await expect(getText(page, 'Ya no puedes ver esta solicitud')).toBeVisible();
  await expect(getText(page, 'Tomás Rincón')).toHaveCount(0);
});
