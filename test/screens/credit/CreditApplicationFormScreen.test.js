import { fireEvent, screen } from '@testing-library/react-native';

import { CreditApplicationFormScreen } from '../../../app/screens/credit/CreditApplicationFormScreen';
import { createApplication, LENDERS } from '../../support/credit';
import { renderScreen } from '../../support/renderScreen';
import {
  createErrorBody,
  createPage,
  createUser,
  getRequestBodies,
  server,
} from '../../support/server';

async function renderFilledForm() {
  server.onGet('/credit/lenders').reply(200, createPage(LENDERS));
  server.onGet('/credit/applications').reply(200, createPage([]));
  await renderScreen(CreditApplicationFormScreen, {
    user: createUser(),
    params: { amount: 50_000_000, termMonths: 60, vehiclePrice: 62_500_000 },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Empleo' }));
  fireEvent.changeText(screen.getByLabelText('Ingresos mensuales'), '6.400.000');
  fireEvent.changeText(screen.getByLabelText('Cuotas de otras deudas'), '0');
}

function consentAndSend() {
  fireEvent.press(screen.getByRole('checkbox', { name: /Banco Ceiba, Financiera Guadua/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Enviar a 2 entidades' }));
}

test('sends the prefilled loan with the lenders that the consent named', async () => {
  server.onPost('/credit/applications').reply(201, createApplication());
  await renderFilledForm();

  consentAndSend();

  await screen.findByText(/Enviamos tu solicitud/);
  expect(getRequestBodies('post', '/credit/applications')).toEqual([
    {
      vehicle_price: 62_500_000,
      down_payment: 12_500_000,
      amount: 50_000_000,
      term_months: 60,
      employment: 'employee',
      monthly_income: 6_400_000,
      monthly_debts: 0,
      consent: true,
      consent_version: '2027-01',
      credit_bureau_consent: false,
      lender_ids: ['lender-1', 'lender-2'],
    },
  ]);
});

test('sends nothing without consent', async () => {
  await renderFilledForm();

  fireEvent.press(screen.getByRole('button', { name: 'Enviar a 2 entidades' }));

  expect(await screen.findByText(/Necesitamos tu autorización/)).toBeOnTheScreen();
  expect(server.history.post).toHaveLength(0);
});

test('a down payment equal to the price gets its message', async () => {
  await renderFilledForm();
  fireEvent.changeText(screen.getByLabelText('Cuota inicial'), '62.500.000');

  consentAndSend();

  expect(await screen.findByText(/debe ser menor que el precio/)).toBeOnTheScreen();
});

test('a high debt ratio gives advice and does not block', async () => {
  server.onPost('/credit/applications').reply(201, createApplication());
  await renderFilledForm();
  fireEvent.changeText(screen.getByLabelText('Ingresos mensuales'), '2.000.000');
  await screen.findByText('63 % · Alto');

  consentAndSend();

  expect(await screen.findByText(/Enviamos tu solicitud/)).toBeOnTheScreen();
});

test("the server's field error appears as an alert under the field", async () => {
  server.onPost('/credit/applications').reply(400, createErrorBody('max_value', 'amount'));
  await renderFilledForm();

  consentAndSend();

  expect(await screen.findByRole('alert', { name: 'Este valor es muy alto.' })).toBeOnTheScreen();
});

test('with no connection it says so and keeps what was typed', async () => {
  server.onPost('/credit/applications').networkError();
  await renderFilledForm();

  consentAndSend();

  await screen.findByText(/^Sin conexión/);
  expect(screen.getByLabelText('Ingresos mensuales')).toHaveDisplayValue('$ 6.400.000');
});

test('a repeated application leads to the existing one', async () => {
  server.onPost('/credit/applications').reply(409, createErrorBody('application_already_open'));
  await renderFilledForm();
  server.onGet('/credit/applications').reply(200, createPage([createApplication()]));

  consentAndSend();

  expect(await screen.findByRole('button', { name: 'Ver mi solicitud' })).toBeOnTheScreen();
});
