import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WelcomeScreen } from '../../../app/screens/account/WelcomeScreen';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createUser, server } from '../../support/server';

async function openSignInSheet(channels = ['email', 'phone']) {
  server.onGet('/config').reply(200, { sign_in_channels: channels });
  server.onPost('/auth/request').reply(204);
  const rendered = await renderScreen(WelcomeScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Iniciar sesión' }));
  await screen.findByRole('button', { name: 'Enviar código' });
  return rendered;
}

async function submitPhoneAndCode() {
  fireEvent.changeText(screen.getByLabelText('Número de celular'), '300 123 4567');
  fireEvent.press(screen.getByRole('button', { name: 'Enviar código' }));
  fireEvent.changeText(await screen.findByLabelText('Código de 6 dígitos'), '123 456');
}

test('a correct code stores the token without a press', async () => {
  server.onPost('/auth/verify').reply(200, { token: 'new-token', user: createUser() });
  const { device } = await openSignInSheet();

  await submitPhoneAndCode();

  await waitFor(async () => expect(await device.tokenStore.getToken()).toBe('new-token'));
});

test('a new user goes on to complete the profile', async () => {
  const user = createUser({ is_profile_complete: false });
  server.onPost('/auth/verify').reply(200, { token: 'new-token', user });
  const { navigate } = await openSignInSheet();

  await submitPhoneAndCode();

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('EditProfile', undefined));
});

test('a wrong code gets its message under the field', async () => {
  server.onPost('/auth/verify').reply(400, createErrorBody('code_incorrect', 'code'));
  await openSignInSheet();

  await submitPhoneAndCode();

  expect(await screen.findByText('Ese no es el código. Usa el más reciente.')).toBeOnTheScreen();
});

test('a server with no SMS gateway offers email only', async () => {
  await openSignInSheet(['email']);

  expect(screen.getByLabelText('Correo electrónico')).toBeOnTheScreen();
  expect(screen.queryByText('Celular')).not.toBeOnTheScreen();
});
