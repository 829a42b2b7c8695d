import { fireEvent, screen } from '@testing-library/react-native';

import { OperatorAccountsScreen } from '../../../app/screens/operator/OperatorAccountsScreen';
import { pressButton } from '../../support/actions';
import { createAccountDetail } from '../../support/moderation';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createUser, getRequestBodies, server } from '../../support/server';

const LOOKUP_PATH = '/operator/account-lookup';
const SUSPENSION_PATH = '/operator/suspensions/account-1';
const SUSPENSION = { suspended_at: '2026-01-09T15:00:00Z', suspension_reason: 'Insultos.' };

function answerLookup(fields) {
  server.onPost(LOOKUP_PATH).reply(200, { account: fields && createAccountDetail(fields) });
}

async function searchContact(contact = 'oscar@example.com') {
  const user = createUser({ role: 'operator' });
  const rendered = await renderScreen(OperatorAccountsScreen, { user });
  fireEvent.changeText(await screen.findByLabelText('Correo o celular'), contact);
  await pressButton('Buscar');
  return rendered;
}

async function submitSuspension(reason) {
  await pressButton('Suspender');
  fireEvent.changeText(await screen.findByLabelText('Motivo'), reason);
  await pressButton('Suspender cuenta');
}

test('a search sends the typed contact', async () => {
  answerLookup({});

  await searchContact('300 000 0017');

  await screen.findByText('Óscar Beltrán');
  expect(getRequestBodies('post', LOOKUP_PATH)).toEqual([{ contact: '300 000 0017' }]);
});

test('an unknown contact says that no account has it', async () => {
  answerLookup(null);

  await searchContact();

  expect(await screen.findByText('No encontramos esa cuenta')).toBeOnTheScreen();
});

test('a malformed contact shows its error under the field', async () => {
  server.onPost(LOOKUP_PATH).reply(400, createErrorBody('invalid_contact', 'contact'));

  await searchContact('Óscar');

  expect(await screen.findByRole('alert')).toHaveTextContent(/correo/);
});

test('a failed search can be retried', async () => {
  server.onPost(LOOKUP_PATH).networkError();
  await searchContact();
  await screen.findByText('Reintentar');
  answerLookup({});

  await pressButton('Reintentar');

  expect(await screen.findByText('Óscar Beltrán')).toBeOnTheScreen();
});

test('a suspension sends the reason', async () => {
  answerLookup({});
  server.onPut(SUSPENSION_PATH).reply(204);
  await searchContact();

  await submitSuspension('Insultos.');

  await screen.findByText('Suspendiste la cuenta.');
  expect(getRequestBodies('put', SUSPENSION_PATH)).toEqual([{ reason: 'Insultos.' }]);
});

test('a suspension warns of open introductions', async () => {
  answerLookup({ open_counts: { listings: 0, bids: 0, introductions: 2, questions: 0 } });
  await searchContact();

  await pressButton('Suspender');

  expect(await screen.findByText(/2 tratos en curso/)).toBeOnTheScreen();
});

test('a suspended account can be reinstated', async () => {
  answerLookup(SUSPENSION);
  server.onDelete(SUSPENSION_PATH).reply(204);
  await searchContact();
  await pressButton('Levantar suspensión de Óscar Beltrán');
  answerLookup({});

  await pressButton('Reactivar cuenta');

  await screen.findByText('Levantaste la suspensión.');
  expect(await screen.findByRole('button', { name: 'Suspender' })).toBeOnTheScreen();
});

test("another operator's suspension appears without a new search", async () => {
  answerLookup({});
  const { emitLiveEvent } = await searchContact();
  await screen.findByText('Óscar Beltrán');
  answerLookup(SUSPENSION);

  emitLiveEvent({ resource: 'reports' });

  expect(await screen.findByText('Insultos.')).toBeOnTheScreen();
});

test("an operator's account has no suspension", async () => {
  answerLookup({ role: 'operator' });

  await searchContact();

  await screen.findByText('No se puede suspender a un operador.');
  expect(screen.queryByText('Suspender')).not.toBeOnTheScreen();
});

test('an account with no profile is named by its contact', async () => {
  answerLookup({ full_name: '', id_type: '', id_number: '' });

  await searchContact();

  expect(await screen.findByText('Perfil sin completar')).toBeOnTheScreen();
  expect(screen.getByText('oscar@example.com')).toBeOnTheScreen();
});
