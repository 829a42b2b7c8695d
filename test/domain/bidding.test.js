import { createBidSchema, getBidBlocker, listBidSuggestions } from '../../app/domain/bidding';
import { createListingDetail } from '../support/buyerFixtures';

function listSuggestedAmounts(fields) {
  return listBidSuggestions(createListingDetail(fields)).map(({ amount }) => amount);
}

test.each([
  [30_050_000, false],
  [30_100_000, false],
  [30_100_001, true],
  [60_000_000, true],
  [60_000_001, false],
  [null, false],
  [NaN, false],
])('over a top bid of 30,000,000, an amount of %p is valid: %p', (amount, expected) => {
  expect(createBidSchema(createListingDetail()).safeParse({ amount }).success).toBe(expected);
});

test.each([
  [{}, null],
  [{ status: 'paused' }, 'paused'],
  [{ is_in_showroom: true }, 'showroom'],
  [{ min_bid_amount: 60_000_000 }, null],
  [{ min_bid_amount: 60_000_001 }, 'limitReached'],
])('the blocker of a listing with %p is %p', (fields, expected) => {
  expect(getBidBlocker(createListingDetail(fields))).toBe(expected);
});

test('suggestions raise the top bid', () => {
  expect(listSuggestedAmounts()).toEqual([30_200_000, 30_500_000, 31_000_000]);
});

test('with no bid, suggestions start from the asking price', () => {
  expect(listSuggestedAmounts({ top_bid_amount: 0, min_bid_amount: 100_001 })).toEqual([
    36_000_000, 38_000_000, 40_000_000,
  ]);
});

test('no suggestion exceeds the maximum', () => {
  expect(listSuggestedAmounts({ max_bid_amount: 30_400_000 })).toEqual([30_200_000]);
});
