import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ShowroomContactButton } from '../../../app/components/showroom/ShowroomContactButton';
import { OperatorConsignmentsScreen } from '../../../app/screens/operator/OperatorConsignmentsScreen';
import { OperatorShowroomScreen } from '../../../app/screens/operator/OperatorShowroomScreen';
import { ConsignmentScreen } from '../../../app/screens/showroom/ConsignmentScreen';
import { ShowroomScreen } from '../../../app/screens/showroom/ShowroomScreen';
import { pressButton } from '../../support/actions';
import { createVehicle } from '../../support/dealers';
import { renderScreen } from '../../support/renderScreen';
import { createPage, createUser, getRequestBodies, server } from '../../support/server';

function createConsignment(fields = {}) {
  return {
    id: 'consignment-1',
    status: 'requested',
    operator_note: '',
    sale_price: null,
    created_at: '2026-03-03T12:00:00Z',
    listing: createVehicle(),
    plate: 'ABC123',
    seller: { full_name: 'Ana Ruiz', phone: '+573001234567', email: '' },
    ...fields,
  };
}

describe('Consignment', () => {
  function renderConsignment({ consignment = null, isForSale = true } = {}) {
    const overview = { listing: createVehicle(), is_for_sale: isForSale, consignment };
    server.onGet('/listings/listing-1/consignment').reply(200, overview);
    const params = { listingId: 'listing-1' };
    return renderScreen(ConsignmentScreen, { user: createUser(), params });
  }

  test('the seller reads that approval declines bids before requesting', async () => {
    await renderConsignment();

    expect(await screen.findByText(/Si la aprobamos, tus ofertas se rechazan/)).toBeVisible();
  });

  test("a rejected request shows the operator's reason and can be repeated", async () => {
    const consignment = createConsignment({ status: 'rejected', operator_note: 'Faltan fotos.' });

    await renderConsignment({ consignment });

    expect(await screen.findByText('Faltan fotos.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Solicitar consignación' })).toBeEnabled();
  });

  test('a closed sale leads to the documents', async () => {
    const consignment = createConsignment({ status: 'sold', sale_price: 39_000_000 });
    const { navigate } = await renderConsignment({ consignment, isForSale: false });

    await pressButton('Generar documentos');

    expect(navigate).toHaveBeenCalledWith('DocumentForm', { listingId: 'listing-1' });
  });

  test('a listing that is not for sale has no request button', async () => {
    await renderConsignment({ isForSale: false });

    expect(await screen.findByText(/Solo puedes consignar/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Solicitar consignación' })).toBeNull();
  });
});

describe('Showroom', () => {
  afterEach(() => jest.useRealTimers());

  function ContactScreen() {
    return <ShowroomContactButton listing={createVehicle()} />;
  }

  test('a tile opens its listing', async () => {
    server.onGet('/showroom').reply(200, createPage([{ id: '1', listing: createVehicle() }]));
    const { navigate } = await renderScreen(ShowroomScreen);

    await pressButton(/Nissan Kicks 2021/);

    expect(navigate).toHaveBeenCalledWith('ListingDetail', { listingId: 'listing-1' });
  });

  test('a vehicle that was approved meanwhile appears after 30 seconds', async () => {
    jest.useFakeTimers();
    server.onGet('/showroom').reply(200, createPage([]));
    await renderScreen(ShowroomScreen);
    await screen.findByText('Estamos armando la vitrina');
    server.onGet('/showroom').reply(200, createPage([{ id: '1', listing: createVehicle() }]));

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await screen.findByText(/Nissan Kicks/)).toBeVisible();
  });

  test('Contact asks a guest to sign in', async () => {
    server.onGet('/config').reply(200, { sign_in_channels: ['email'] });
    await renderScreen(ContactScreen);

    await pressButton('Contactar');

    expect(await screen.findByRole('button', { name: 'Enviar código' })).toBeVisible();
  });

  test('a suggestion is appended to the typed message', async () => {
    server.onPost('/listings/listing-1/inquiries').reply(201, {});
    await renderScreen(ContactScreen, { user: createUser() });
    await pressButton('Contactar');

    fireEvent.changeText(await screen.findByLabelText('Tu mensaje'), 'Hola.');
    await pressButton('¿Tiene peritaje?');
    await pressButton('Enviar consulta');

    await screen.findByText(/Enviamos tu consulta/);
    expect(getRequestBodies('post', '/listings/listing-1/inquiries')).toEqual([
      { message: 'Hola. ¿Tiene peritaje?' },
    ]);
  });
});

describe('Operator', () => {
  function renderAsOperator(Screen, consignments = [createConsignment()]) {
    server.onGet('/operator/consignments').reply(200, createPage(consignments));
    return renderScreen(Screen, { user: createUser({ role: 'operator' }) });
  }

  test('a rejection without a reason is not sent', async () => {
    await renderAsOperator(OperatorConsignmentsScreen);

    await pressButton('Rechazar');
    await pressButton('Rechazar solicitud');

    expect(await screen.findByText('Completa este dato.')).toBeVisible();
    expect(server.history.post).toEqual([]);
  });

  test('a dismissed reason returns with its sheet', async () => {
    await renderAsOperator(OperatorConsignmentsScreen);
    await pressButton('Rechazar');
    fireEvent.changeText(await screen.findByLabelText('Motivo'), 'Falta el SOAT.');

    await pressButton('Cerrar');
    await pressButton('Rechazar');

    expect(await screen.findByLabelText('Motivo')).toHaveDisplayValue('Falta el SOAT.');
  });

  test("a dismissed reason stays out of another request's sheet", async () => {
    const consignments = [createConsignment(), createConsignment({ id: 'consignment-2' })];
    await renderAsOperator(OperatorConsignmentsScreen, consignments);
    const [firstButton, secondButton] = await screen.findAllByRole('button', { name: 'Rechazar' });
    fireEvent.press(firstButton);
    fireEvent.changeText(await screen.findByLabelText('Motivo'), 'Falta el SOAT.');

    await pressButton('Cerrar');
    fireEvent.press(secondButton);

    expect(await screen.findByLabelText('Motivo')).toHaveDisplayValue('');
  });

  test('a dismissed sale price returns when its sheet is reopened', async () => {
    await renderAsOperator(OperatorShowroomScreen);
    await pressButton('Cerrar venta');
    fireEvent.changeText(await screen.findByLabelText('Precio de venta'), '39.000.000');

    await pressButton('Cerrar');
    await pressButton('Cerrar venta');

    expect(screen.getByLabelText('Precio de venta')).toHaveDisplayValue('$ 39.000.000');
  });

  test('closing a sale sends its price', async () => {
    const url = '/operator/consignments/consignment-1/close';
    server.onPost(url).reply(200, {});
    await renderAsOperator(OperatorShowroomScreen);

    await pressButton('Cerrar venta');
    fireEvent.changeText(await screen.findByLabelText('Precio de venta'), '39.000.000');
    await pressButton('Confirmar venta');

    await screen.findByText('Cerraste la venta.');
    expect(getRequestBodies('post', url)).toEqual([{ sale_price: 39_000_000 }]);
  });

  test('moving the first vehicle down sends index 1', async () => {
    const url = '/operator/consignments/consignment-1/position';
    const listing = createVehicle({ title: 'Kia Picanto 2020' });
    server.onPut(url).reply(204);
    await renderAsOperator(OperatorShowroomScreen, [
      createConsignment(),
      createConsignment({ id: 'consignment-2', listing }),
    ]);

    await pressButton('Bajar Nissan Kicks 2021');

    await waitFor(() => expect(getRequestBodies('put', url)).toEqual([{ index: 1 }]));
  });
});
