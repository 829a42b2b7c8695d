import { z } from 'zod/v3';

import { formatPesos } from './money';
import { createMessage, createMoneySchema } from './schemas';

const RAISE_AMOUNTS = { smallRaise: 200_000, mediumRaise: 500_000, largeRaise: 1_000_000 };
const ASKING_PRICE_RATIOS = { tenPercentLess: 0.9, fivePercentLess: 0.95 };
const SUGGESTION_STEP = 100_000;

/** Returns why `listing` takes no bid now, or null when it does. */
export function getBidBlocker(listing) {
  if (listing.status !== 'active') return listing.status;
  if (listing.is_in_showroom) return 'showroom';
  return listing.min_bid_amount > listing.max_bid_amount ? 'limitReached' : null;
}

/** The limits are the server's; the app does not derive them. */
export function createBidSchema(listing) {
  const { min_bid_amount: min, max_bid_amount: max } = listing;
  const belowMinimumKey =
    listing.top_bid_amount > 0 ? 'explore.bid.belowIncrement' : 'explore.bid.belowMinimum';
  const limitsSchema = z
    .number()
    .min(min, createMessage(belowMinimumKey, { min: formatPesos(min) }))
    .max(max, createMessage('explore.bid.aboveMaximum', { max: formatPesos(max) }));
  return z.object({ amount: createMoneySchema({ min: 0 }).pipe(limitsSchema) });
}

/** Returns up to three `{ name, amount }` within the listing's limits, lowest first. */
export function listBidSuggestions(listing) {
  const suggestions =
    listing.top_bid_amount > 0
      ? listRaises(listing.top_bid_amount)
      : listOpeningBids(listing.asking_price);
  return suggestions.filter(
    ({ amount }) => amount >= listing.min_bid_amount && amount <= listing.max_bid_amount,
  );
}

function listRaises(topBidAmount) {
  return Object.entries(RAISE_AMOUNTS).map(([name, raise]) => ({
    name,
    amount: topBidAmount + raise,
  }));
}

function listOpeningBids(askingPrice) {
  const discounts = Object.entries(ASKING_PRICE_RATIOS).map(([name, ratio]) => ({
    name,
    amount: Math.round((askingPrice * ratio) / SUGGESTION_STEP) * SUGGESTION_STEP,
  }));
  return [...discounts, { name: 'askingPrice', amount: askingPrice }];
}
