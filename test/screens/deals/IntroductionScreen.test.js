import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { IntroductionScreen } from '../../../app/screens/deals/IntroductionScreen';
import { IntroductionsScreen } from '../../../app/screens/deals/IntroductionsScreen';
import { OperatorIntroductionsScreen } from '../../../app/screens/operator/OperatorIntroductionsScreen';
import { createChecklist, createIntroduction, createParty } from '../../support/deals';
import { renderScreen } from '../../support/renderScreen';
import { createPage, createUser, getRequestBodies, server } from '../../support/server';

const PATH = '/introductions/introduction-1';
const FAILED_FIELDS = { status: 'failed', seller: null, buyer: null, vehicle: null };

async function renderIntroduction(fields) {
  server.onGet(PATH).reply(200, createIntroduction(fields));
  const rendered = await renderScreen(IntroductionScreen, {
    user: createUser(),
    params: { introductionId: 'introduction-1' },
  });
  await screen.findByText(/\$ 38\.000\.000/);
  return rendered;
}

/** Answers the POST and every later GET with the changed introduction. */
function mockChange(action, fields) {
  server.onPost(`${PATH}/${action}`).reply(200, createIntroduction(fields));
  server.onGet(PATH).reply(200, createIntroduction(fields));
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

describe('contacts', () => {
  test.each([
    ['Llamar', 'tel:+573000000002'],
    ['WhatsApp', 'https://wa.me/573000000002?text=Hola'],
    ['Correo', 'mailto:andres@example.com?subject=Trato'],
  ])('%s opens %s', async (buttonName, expectedUrlStart) => {
    await renderIntroduction();

    pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedUrlStart));
  });

  test('a party with no phone has no call button', async () => {
    await renderIntroduction({ buyer: createParty({ phone: '' }) });

    expect(screen.queryByRole('button', { name: 'Llamar' })).not.toBeOnTheScreen();
  });

  test('a deleted party is anonymous', async () => {
    await renderIntroduction({ status: 'closed', buyer: null });

    expect(screen.getByText('Cuenta eliminada')).toBeOnTheScreen();
  });

  test('a dealer is shown with the firm', async () => {
    await renderIntroduction({ dealer_name: 'Autos del Valle' });

    expect(screen.getByText('Compra · Autos del Valle · Medellín')).toBeOnTheScreen();
  });

  test('the switch shares the ID number', async () => {
    server.onPut(`${PATH}/id-number-sharing`).reply(200, createIntroduction());
    await renderIntroduction();

    fireEvent(screen.getByLabelText('Compartir mi documento'), 'valueChange', true);

    await waitFor(() =>
      expect(getRequestBodies('put', `${PATH}/id-number-sharing`)).toEqual([{ is_shared: true }]),
    );
  });

  test('the footer opens the documents prefilled', async () => {
    const { navigate } = await renderIntroduction();

    pressButton('Generar documentos');

    expect(navigate).toHaveBeenCalledWith('DocumentForm', { introductionId: 'introduction-1' });
  });
});

describe('status', () => {
  test('a party marks the introduction contacted', async () => {
    await renderIntroduction();
    mockChange('contacted', { status: 'contacted' });

    pressButton('Ya hablamos');

    expect(await screen.findByText('Trato en marcha')).toBeOnTheScreen();
  });

  test('the buyer is not offered to close', async () => {
    await renderIntroduction({ role: 'buyer' });

    expect(screen.queryByText('Cerrar la venta')).not.toBeOnTheScreen();
  });

  test('closing before the payment step warns', async () => {
    await renderIntroduction();

    fireEvent.press(screen.getByText('Cerrar la venta'));

    expect(screen.getByText('El pago aún no está marcado como recibido.')).toBeOnTheScreen();
  });

  test('a confirmed failure hides the contacts', async () => {
    await renderIntroduction();
    mockChange('fail', FAILED_FIELDS);

    fireEvent.press(screen.getByText('Cancelar el trato'));
    pressButton('Sí, cancelar el trato');

    await screen.findByText('El trato no se concretó');
    expect(screen.queryByText('Andrés Muñoz')).not.toBeOnTheScreen();
  });

  test('the seller reopens the listing after a failure', async () => {
    server.onPost('/listings/listing-1/reopen').reply(200, {});
    await renderIntroduction({ ...FAILED_FIELDS, is_listing_reopenable: true });

    pressButton('Volver a publicar');

    expect(await screen.findByText('Tu vehículo está en venta otra vez.')).toBeOnTheScreen();
  });

  test('the buyer is not offered to reopen', async () => {
    await renderIntroduction({ ...FAILED_FIELDS, role: 'buyer', is_listing_reopenable: true });

    expect(screen.queryByText('Volver a publicar')).not.toBeOnTheScreen();
  });
});

describe('checklist', () => {
  test('marking a step advances the progress', async () => {
    await renderIntroduction();
    mockChange('checklist', { checklist: createChecklist({ registryCheck: 'seller' }) });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Revisen el RUNT y el SIMIT' }));

    expect(await screen.findByText('1 de 8')).toBeOnTheScreen();
  });

  test('a step that could not be saved is unmarked again', async () => {
    server.onPost(`${PATH}/checklist`).networkError();
    await renderIntroduction();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Hagan el peritaje' }));

    await screen.findByText(/^Sin conexión/);
    expect(screen.getByRole('checkbox', { name: 'Hagan el peritaje' })).not.toBeChecked();
  });

  test('the next step shows its advice', async () => {
    await renderIntroduction({ checklist: createChecklist({ registryCheck: 'buyer' }) });

    expect(screen.getByText(/^Nunca pagues para «separar»/)).toBeOnTheScreen();
  });

  test('the buyer cannot mark the payment', async () => {
    await renderIntroduction({ role: 'buyer' });

    expect(screen.getByRole('checkbox', { name: 'Confirmen el pago en el banco' })).toBeDisabled();
  });

  test('the first step links to the SIMIT', async () => {
    await renderIntroduction();

    pressButton('Abrir el SIMIT');

    expect(Linking.openURL).toHaveBeenCalledWith('https://www.fcm.org.co/simit/');
  });

  test('the filing step opens the transfer cost at the agreed price', async () => {
    const { navigate } = await renderIntroduction();

    fireEvent.press(screen.getByText('Radiquen el traspaso'));
    pressButton('Calcular el traspaso');

    expect(navigate).toHaveBeenCalledWith('TransferCost', { price: 38000000, vehicleType: 'car' });
  });
});

describe('lists', () => {
  test('a row opens its introduction', async () => {
    server.onGet('/introductions').reply(200, createPage([createIntroduction()]));
    const { navigate } = await renderScreen(IntroductionsScreen, { user: createUser() });

    fireEvent.press(await screen.findByText('Andrés Muñoz'));

    expect(navigate).toHaveBeenCalledWith('Introduction', { introductionId: 'introduction-1' });
  });

  test('the operator filters by status', async () => {
    const closedIntroduction = createIntroduction({ role: 'operator', status: 'closed' });
    server
      .onGet('/operator/introductions')
      .reply(({ params }) => [
        200,
        createPage(params.status === 'closed' ? [closedIntroduction] : []),
      ]);
    await renderScreen(OperatorIntroductionsScreen, { user: createUser({ role: 'operator' }) });

    fireEvent.press(await screen.findByRole('radio', { name: 'Cerrado' }));

    expect(await screen.findByText('Laura Gómez')).toBeOnTheScreen();
  });
});
