import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ServicesScreen } from '../../../app/screens/tools/ServicesScreen';
import { TransferCostScreen } from '../../../app/screens/tools/TransferCostScreen';
import { renderScreen } from '../../support/renderScreen';
import { createPage, server } from '../../support/server';

const RATES = [
  { kind: 'carTransferFee', value: 260_300, effective_date: '2025-01-01', source: 'Bogotá' },
  { kind: 'motorcycleTransferFee', value: 145_400, effective_date: '2025-01-01', source: 'Bogotá' },
  { kind: 'withholdingTax', value: 1, effective_date: '2020-01-01', source: 'Estatuto' },
];

function renderCalculator(params, rates = RATES) {
  server.onGet('/catalog/regulatory-rates').reply(200, createPage(rates));
  return renderScreen(TransferCostScreen, { params });
}

describe('Services', () => {
  test.each([
    [/Costos del traspaso/, 'TransferCost'],
    [/Cuánto vale tu vehículo/, 'PriceTool'],
    [/Así es la consignación/, 'ConsignmentInfo'],
  ])('%s opens %s for a guest', async (name, routeName) => {
    const { navigate } = await renderScreen(ServicesScreen);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(navigate).toHaveBeenCalledWith(routeName, undefined);
  });

  test('the SIMIT row opens the official site', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderScreen(ServicesScreen);

    fireEvent.press(screen.getByRole('link', { name: /SIMIT/ }));

    expect(openUrl).toHaveBeenCalledWith('https://www.fcm.org.co/simit/');
  });

  test('pressing a fraud shows its advice', async () => {
    await renderScreen(ServicesScreen);

    fireEvent.press(screen.getByRole('button', { name: 'El falso intermediario' }));

    expect(screen.getByText(/Págale solo al propietario registrado/)).toBeOnTheScreen();
  });
});

describe('TransferCost', () => {
  test('a pasted price shows what the seller keeps', async () => {
    await renderCalculator();

    fireEvent.changeText(screen.getByLabelText('Precio de venta'), "$ 50'000.000");

    expect(await screen.findByText('$ 49.369.850')).toBeOnTheScreen();
  });

  test('the route parameters choose the price and the motorcycle fee', async () => {
    await renderCalculator({ price: '8000000', vehicleType: 'motorcycle' });

    expect(await screen.findByText('$ 225.400')).toBeOnTheScreen();
  });

  test('a fee shows its source and date', async () => {
    await renderCalculator();

    expect(await screen.findByText('Bogotá Desde el 1 de enero de 2025')).toBeOnTheScreen();
  });

  test('a fee of an earlier year carries a warning', async () => {
    await renderCalculator();

    expect(await screen.findByText(/son de un año anterior/)).toBeOnTheScreen();
  });

  test('a price in thousands gets the range under the field', async () => {
    await renderCalculator();

    fireEvent.changeText(screen.getByLabelText('Precio de venta'), '45.000');
    fireEvent(screen.getByLabelText('Precio de venta'), 'blur');

    expect(await screen.findByText(/Debe estar entre \$ 500.000/)).toBeOnTheScreen();
  });

  test('a missing rate gives no total', async () => {
    await renderCalculator({ price: 50_000_000 }, RATES.slice(0, 2));

    expect(await screen.findByText('Aún no tenemos las tarifas')).toBeOnTheScreen();
  });
});
