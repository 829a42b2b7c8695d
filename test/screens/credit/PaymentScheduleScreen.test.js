import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PaymentScheduleScreen } from '../../../app/screens/credit/PaymentScheduleScreen';
import { renderScreen } from '../../support/renderScreen';

const LARGEST_LOAN = { amount: 500_000_000, termMonths: 84, monthlyRate: 4.95 };

async function renderFirstMonth({ fontScale }) {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
  await renderScreen(PaymentScheduleScreen, { params: LARGEST_LOAN });
  return within(screen.getByLabelText(/^Mes 1:/));
}

test('at the default font scale a month is a table row of bare numbers', async () => {
  const firstMonth = await renderFirstMonth({ fontScale: 1 });

  expect(firstMonth.getByText('499.564.870')).toBeOnTheScreen();
});

test('at a font scale of 1.3 a month has a labelled line for each amount', async () => {
  const firstMonth = await renderFirstMonth({ fontScale: 1.3 });

  expect(firstMonth.getByText('Saldo')).toBeOnTheScreen();
  expect(firstMonth.getByText('$ 499.564.870')).toBeOnTheScreen();
});
