import { calculateValidUntil, sortOffersByStatus } from '../../app/domain/dealerOffers';

afterEach(() => jest.useRealTimers());

test.each([
  ['2026-03-04T04:59:59Z', '2026-03-10'],
  ['2026-03-04T05:00:00Z', '2026-03-11'],
])('at %s a 7-day offer is valid until %s in Bogotá', (now, expectedDate) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(calculateValidUntil(7)).toBe(expectedDate);
});

test('open offers sort before a higher expired one', () => {
  const offers = [
    { amount: 3, status: 'expired' },
    { amount: 2, status: 'open' },
    { amount: 1, status: 'open' },
  ];

  expect(sortOffersByStatus(offers).map(({ amount }) => amount)).toEqual([2, 1, 3]);
});
