import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EditProfileScreen } from '../../../app/screens/account/EditProfileScreen';
import { renderScreen } from '../../support/renderScreen';
import { createUser, server } from '../../support/server';

const DISCARD_TITLE = '¿Descartar lo que escribiste?';

function renderProfile() {
  return renderScreen(EditProfileScreen, { user: createUser(), isPushed: true });
}

async function renderEditedProfile() {
  const rendered = await renderProfile();
  fireEvent.changeText(screen.getByLabelText('Nombre completo'), 'Laura Gómez Ruiz');
  await screen.findByDisplayValue('Laura Gómez Ruiz');
  return rendered;
}

test('leaving an unchanged profile does not ask', async () => {
  const { navigate } = await renderProfile();

  fireEvent.press(screen.getByLabelText('Atrás'));

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('goBack'));
});

test('leaving an edited profile asks first', async () => {
  const { navigate } = await renderEditedProfile();

  fireEvent.press(screen.getByLabelText('Atrás'));

  expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
  expect(navigate).not.toHaveBeenCalled();
});

test('discarding the changes leaves the screen', async () => {
  const { navigate } = await renderEditedProfile();
  fireEvent.press(screen.getByLabelText('Atrás'));

  fireEvent.press(await screen.findByText('Descartar'));

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('goBack'));
});

test('saving leaves the screen without asking', async () => {
  const { navigate } = await renderEditedProfile();
  server.onPut('/me').reply(200, createUser({ full_name: 'Laura Gómez Ruiz' }));

  fireEvent.press(screen.getByText('Guardar'));

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('goBack'));
  expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
});
