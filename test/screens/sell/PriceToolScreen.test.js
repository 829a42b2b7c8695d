import { fireEvent, screen } from '@testing-library/react-native';

import { PriceToolScreen } from '../../../app/screens/sell/PriceToolScreen';
import { pressText } from '../../support/actions';
import { PRICE_GUIDE } from '../../support/myListings';
import { renderScreen } from '../../support/renderScreen';
import { createPage, createUser, server } from '../../support/server';

beforeEach(() => {
  server.onGet('/catalog/makes').reply(200, createPage([{ id: 1, name: 'Nissan' }]));
  server.onGet('/catalog/models').reply(200, createPage([{ id: 11, name: 'Kicks' }]));
  server.onGet('/price-reference').reply(200, PRICE_GUIDE);
});

async function pickOption(fieldLabel, optionName) {
  fireEvent.press(await screen.findByLabelText(`${fieldLabel}: Elegir`));
  await pressText(optionName);
}

async function calculatePrice() {
  await pickOption('Marca', 'Nissan');
  await pickOption('Línea', 'Kicks');
  await pickOption('Año', '2021');
  fireEvent.changeText(screen.getByLabelText('Kilometraje'), '105.000 km');
  await pressText('Calcular precio');
  await screen.findByText('Nissan Kicks 2021');
}

test('a guest gets the three prices', async () => {
  await renderScreen(PriceToolScreen);

  await calculatePrice();

  for (const price of ['$ 71.400.000', '$ 77.600.000', '$ 82.300.000']) {
    expect(await screen.findByText(price)).toBeOnTheScreen();
  }
});

test('a vehicle with no reference says so', async () => {
  server.onGet('/price-reference').reply(200, { sources: [], factors: null, prices: null });
  await renderScreen(PriceToolScreen);

  await calculatePrice();

  expect(await screen.findByText('Sin precio de referencia')).toBeOnTheScreen();
});

test('changing the vehicle type clears the make', async () => {
  await renderScreen(PriceToolScreen);
  await pickOption('Marca', 'Nissan');

  await pressText('Moto');

  expect(await screen.findByLabelText('Marca: Elegir')).toBeOnTheScreen();
});

test('publishing carries the valued vehicle into the form', async () => {
  const { navigate } = await renderScreen(PriceToolScreen, { user: createUser() });
  await calculatePrice();
  await screen.findByText('Equilibrado');

  await pressText('Publicarlo gratis');

  expect(navigate).toHaveBeenCalledWith('VehicleForm', {
    valuation: expect.objectContaining({ model: { id: 11, name: 'Kicks' }, km: 105_000 }),
  });
});
