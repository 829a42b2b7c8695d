import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPrivateStorage } from '../../../app/services/privateStorage';
import { pressButton, pressText } from '../../support/actions';
import { createOwnListing } from '../../support/myListings';
import { getRequestBodies, server } from '../../support/server';
import { continueToPriceStep, renderForm } from '../../support/vehicleForm';

describe('an unfinished form', () => {
  // Written out, since it must stay as the first release stored it: flat values and no step.
  const STORED_VALUES = {
    plate: 'JKL427',
    make: { id: 1, name: 'Nissan' },
    model: { id: 11, name: 'Kicks', vehicle_type: 'car' },
    year: { id: 2021, name: '2021' },
    km: 48_300,
    owner_count: 2,
    accident_count: 1,
    fuel: 'diesel',
    transmission: 'automatic',
    city: { id: 2, name: 'Cali', department: 'Valle del Cauca' },
    photos: [{ uri: 'file:///a.jpg', id: 'photo-1', uploadedAt: Date.now() }],
    description: 'Mantenimientos al día.',
    has_lien: true,
    has_unpaid_fines: false,
    has_unpaid_taxes: null,
    soat_expires_on: '2027-03-14',
    roadworthiness_expires_on: '',
    price_band: 'custom',
    asking_price: 70_000_000,
  };

  async function renderStoredForm(fields) {
    await createPrivateStorage().setItem('unfinished-listing', { ...STORED_VALUES, ...fields });
    return renderForm();
  }

  test('is stored with the step where it was closed', async () => {
    const { navigate } = await renderStoredForm({ step: 'photos' });
    await pressText('Continuar');
    await screen.findByLabelText('Paso 4 de 5');

    await pressButton('Guardar y salir');

    expect(navigate).toHaveBeenCalledWith('goBack');
    expect(await createPrivateStorage().getItem('unfinished-listing')).toEqual({
      ...STORED_VALUES,
      step: 'papers',
    });
  });

  test('reopens at its stored step', async () => {
    await renderStoredForm({ step: 'papers' });

    expect(await screen.findByLabelText('Paso 4 de 5')).toBeOnTheScreen();
  });

  test('names its vehicle on a later step', async () => {
    await renderStoredForm({ step: 'papers' });

    expect(await screen.findByText('JKL427 · Nissan Kicks')).toBeOnTheScreen();
  });

  test('reopened at the price step shows the guide', async () => {
    await renderStoredForm({ step: 'price', price_band: 'patient' });

    expect(await screen.findByText('Publicar por $ 82.300.000')).toBeOnTheScreen();
  });

  test.each([undefined, 'colour'])('with the step %p opens at the first', async (step) => {
    await renderStoredForm({ step });

    expect(await screen.findByLabelText('Paso 1 de 5')).toBeOnTheScreen();
  });

  test('stored without a step is published with every value', async () => {
    server.onPost('/listings').reply(201, createOwnListing());
    await renderStoredForm();
    await continueToPriceStep();

    await pressText('Publicar por $ 70.000.000');

    await screen.findByText(/ya está publicado/);
    expect(getRequestBodies('post', '/listings')).toEqual([
      {
        plate: 'JKL427',
        model_id: 11,
        year: 2021,
        km: 48_300,
        owner_count: 2,
        accident_count: 1,
        fuel: 'diesel',
        transmission: 'automatic',
        city_id: 2,
        photo_ids: ['photo-1'],
        description: 'Mantenimientos al día.',
        has_lien: true,
        has_unpaid_fines: false,
        has_unpaid_taxes: null,
        soat_expires_on: '2027-03-14',
        roadworthiness_expires_on: null,
        price_band: 'custom',
        asking_price: 70_000_000,
      },
    ]);
  });

  test('starting over from a later step returns to an empty plate', async () => {
    await renderStoredForm({ step: 'price' });

    await pressButton('Empezar de nuevo');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Descartar' })));

    expect(screen.getByLabelText('Placa')).toHaveDisplayValue('');
  });
});
