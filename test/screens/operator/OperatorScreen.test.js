import { fireEvent, screen } from '@testing-library/react-native';

import { OperatorScreen } from '../../../app/screens/operator/OperatorScreen';
import { createSummary } from '../../support/moderation';
import { renderScreen } from '../../support/renderScreen';
import { createUser, server } from '../../support/server';

function renderHome(summary) {
  server.onGet('/operator/summary').reply(200, createSummary(summary));
  return renderScreen(OperatorScreen, { user: createUser({ role: 'operator' }) });
}

test('the total adds up every queue', async () => {
  await renderHome({ counts: { reports: 2, inquiries: 3 } });

  expect(await screen.findByText('5 pendientes')).toBeOnTheScreen();
});

test.each([
  ['Reportes: 0', 'OperatorReports'],
  ['Aliados: 0', 'OperatorPartners'],
  ['Consignación: 0', 'OperatorConsignments'],
  ['Consultas: 0', 'OperatorInquiries'],
  ['Tratos: 0', 'OperatorIntroductions'],
  ['Créditos: 0', 'OperatorLenderDeliveries'],
  ['Cuentas', 'OperatorAccounts'],
  ['Vitrina', 'OperatorShowroom'],
  ['Catálogo', 'OperatorCatalog'],
  ['Precios de referencia', 'OperatorPriceReferences'],
  ['Tasas y tarifas', 'OperatorRates'],
])('"%s" opens %s', async (name, routeName) => {
  const { navigate } = await renderHome();

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(navigate).toHaveBeenCalledWith(routeName, undefined);
});

test.each(['reports', 'partners', 'consignments', 'inquiries', 'introductions', 'credit'])(
  'a live event for %s refreshes the counts',
  async (resource) => {
    const { emitLiveEvent } = await renderHome();
    await screen.findByText('Todo al día');
    server.onGet('/operator/summary').reply(200, createSummary({ counts: { reports: 1 } }));

    emitLiveEvent({ resource });

    expect(await screen.findByText('1 pendiente')).toBeOnTheScreen();
  },
);

test('only the missing setup steps are listed', async () => {
  await renderHome({ setup: { has_lender: false } });

  expect(await screen.findByText('Aprueba una entidad')).toBeOnTheScreen();
  expect(screen.queryByText('Aprueba un concesionario')).not.toBeOnTheScreen();
});
