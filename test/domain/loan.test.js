import sumBy from 'lodash/sumBy';

import {
  buildSchedule,
  buildVehicleLoan,
  calculateDebtRatio,
  calculateEffectiveAnnualRate,
  calculateInstalment,
  calculateTotalCost,
} from '../../app/domain/loan';

describe.each([
  [50_000_000, 60, 1.5, 1_269_671, 76_180_260],
  [12_000_000, 12, 0, 1_000_000, 12_000_000],
  [1_000_000, 12, 0, 83_333, 1_000_000],
  [8_000_000, 36, 2, 313_863, 11_299_068],
  [500_000_000, 84, 5, 25_421_996, 2_135_447_664],
])('%d over %d months at %d percent', (amount, termMonths, monthlyRate, instalment, totalCost) => {
  const loan = { amount, termMonths, monthlyRate };

  test(`has an instalment of ${instalment}`, () => {
    expect(calculateInstalment(loan)).toBe(instalment);
  });

  test(`costs ${totalCost} in total`, () => {
    expect(calculateTotalCost(loan)).toBe(totalCost);
  });

  test('has a schedule whose payments sum to the total cost', () => {
    expect(sumBy(buildSchedule(loan), 'payment')).toBe(totalCost);
  });

  test('has a schedule that repays the amount exactly', () => {
    expect(sumBy(buildSchedule(loan), 'principal')).toBe(amount);
  });
});

test('the first month splits the instalment into interest and principal', () => {
  const [firstRow] = buildSchedule({ amount: 50_000_000, termMonths: 60, monthlyRate: 1.5 });

  expect(firstRow).toEqual({
    month: 1,
    payment: 1_269_671,
    principal: 519_671,
    interest: 750_000,
    balance: 49_480_329,
  });
});

test('1.5% a month is 19.56% a year', () => {
  expect(calculateEffectiveAnnualRate(1.5)).toBe(19.56);
});

test.each([
  [74_500_000, 59_600_000],
  [1_100_000, 1_000_000],
  [1_500_000_000, 500_000_000],
])('a vehicle of %d is financed with %d', (price, amount) => {
  expect(buildVehicleLoan(price)).toEqual({ amount, termMonths: 60, monthlyRate: 1.5 });
});

test('a vehicle under the minimum amount has no loan', () => {
  expect(buildVehicleLoan(999_999)).toBeNull();
});

test.each([
  [1_000_000, 30, 'low'],
  [1_500_000, 40, 'medium'],
  [1_550_000, 41, 'high'],
])(
  'an instalment of %d makes a debt ratio of %d percent, which is %s',
  (instalment, percentage, level) => {
    const ratio = calculateDebtRatio({
      monthlyIncome: 5_000_000,
      monthlyDebts: 500_000,
      instalment,
    });

    expect(ratio).toEqual({ percentage, level });
  },
);
