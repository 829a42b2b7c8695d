import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AccountScreen } from '../../../app/screens/account/AccountScreen';
import { DeleteAccountScreen } from '../../../app/screens/account/DeleteAccountScreen';
import { apiClient } from '../../../app/services/apiClient';
import { createPrivateStorage } from '../../../app/services/privateStorage';
import { DOCUMENT_SET } from '../../fixtures/documents';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createPage, createUser, server } from '../../support/server';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function signOut() {
  pressButton('Cerrar sesión');
  pressButton('Sí, cerrar sesión');
  await screen.findByText('Entra para ofertar y publicar');
}

function sendRequest() {
  return act(() => apiClient.get('/probe').catch(() => {}));
}

test("signing out removes the user's data from storage", async () => {
  await renderScreen(AccountScreen, { user: createUser() });

  await signOut();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('Laura');
});

test('signing out revokes the token on the server', async () => {
  await renderScreen(AccountScreen, { user: createUser() });

  await signOut();

  expect(server.history.post[0]).toMatchObject({
    url: '/auth/sign-out',
    headers: { Authorization: 'Bearer token-1' },
  });
});

async function openSignOutSheet({ serverSets }) {
  await createPrivateStorage().setItem('document-sets', [
    DOCUMENT_SET,
    { ...DOCUMENT_SET, id: 'set-2' },
  ]);
  server.onGet('/documents').reply(200, createPage(serverSets));
  await renderScreen(AccountScreen, { user: createUser() });
  pressButton('Cerrar sesión');
}

test('signing out warns about the document sets that have no backup', async () => {
  await openSignOutSheet({ serverSets: [] });

  expect(await screen.findByText(/Perderás los documentos de 2 traspasos/)).toBeOnTheScreen();
});

test('the sign-out warning leaves out a set that has a backup', async () => {
  await openSignOutSheet({ serverSets: [DOCUMENT_SET] });

  expect(await screen.findByText(/Perderás los documentos de un traspaso/)).toBeOnTheScreen();
});

test('a 401 clears the token', async () => {
  server.onGet('/probe').reply(401, createErrorBody('authentication_failed'));
  const { device } = await renderScreen(AccountScreen, { user: createUser() });

  await sendRequest();

  await screen.findByText('Entra para ofertar y publicar');
  expect(await device.tokenStore.getToken()).toBeNull();
});

test('a network error keeps the user signed in', async () => {
  server.onGet('/probe').networkError();
  await renderScreen(AccountScreen, { user: createUser() });

  await sendRequest();

  expect(screen.getByText('Laura Gómez')).toBeOnTheScreen();
});

test('the offline banner shows without a connection', async () => {
  await renderScreen(AccountScreen, { isOnline: false });

  expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
});

test('a suspended user reads the reason', async () => {
  const user = createUser({ suspended_at: '2026-06-01T12:00:00Z', suspension_reason: 'Fraude' });

  await renderScreen(AccountScreen, { user });

  expect(screen.getByText('Motivo: Fraude')).toBeOnTheScreen();
});

test('deleting the account ends the session', async () => {
  server.onDelete('/me').reply(204);
  const { device } = await renderScreen(DeleteAccountScreen, { user: createUser() });

  pressButton('Eliminar mi cuenta');
  pressButton('Sí, eliminar para siempre');

  await screen.findByText('Eliminamos tu cuenta.');
  await waitFor(async () => expect(await device.tokenStore.getToken()).toBeNull());
});

test('a 401 that precedes the response to a deletion ends the session once', async () => {
  const documentFiles = { erasePrivateData: jest.fn() };
  server.onGet('/probe').reply(401, createErrorBody('authentication_failed'));
  server.onDelete('/me').reply(() => apiClient.get('/probe').catch(() => [204]));
  await renderScreen(DeleteAccountScreen, { user: createUser(), adapters: { documentFiles } });

  pressButton('Eliminar mi cuenta');
  pressButton('Sí, eliminar para siempre');

  await screen.findByText('Eliminamos tu cuenta.');
  expect(documentFiles.erasePrivateData).toHaveBeenCalledTimes(1);
});

test('the last operator is told why deletion is refused', async () => {
  server.onDelete('/me').reply(409, createErrorBody('last_operator'));
  await renderScreen(DeleteAccountScreen, { user: createUser({ role: 'operator' }) });

  pressButton('Eliminar mi cuenta');
  pressButton('Sí, eliminar para siempre');

  expect(await screen.findByText(/Eres la única persona operadora/)).toBeOnTheScreen();
});

test('a screen that throws is replaced and reported', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await renderScreen(AccountScreen, { user: createUser() });
  server.onGet('/me').reply(200, createUser({ full_name: 42 }));

  act(() => device.network.sockets[0].onclose({ code: 4401 }));

  expect(await screen.findByText('Algo falló')).toBeOnTheScreen();
  expect(device.crashReporter.recordError).toHaveBeenCalledTimes(1);
});

test('a dismissed sign-in contact returns when the sheet is reopened', async () => {
  server.onGet('/config').reply(200, { sign_in_channels: ['email'] });
  await renderScreen(AccountScreen);
  pressButton('Iniciar sesión');
  fireEvent.changeText(await screen.findByLabelText(/correo/i), 'ana@example.com');

  pressButton('Cerrar');
  pressButton('Iniciar sesión');

  expect(await screen.findByDisplayValue('ana@example.com')).toBeOnTheScreen();
});
