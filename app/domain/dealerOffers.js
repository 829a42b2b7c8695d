import { addHours } from 'date-fns/addHours';
import sortBy from 'lodash/sortBy';
import { z } from 'zod/v3';

import { getBogotaDate } from './dates';
import { createMoneySchema } from './schemas';

export const VALIDITY_DAY_COUNTS = [3, 7, 15, 30];
export const DEFAULT_VALIDITY_DAY_COUNT = 7;

const STATUS_ORDER = ['chosen', 'open', 'expired'];

export const dealerOfferSchema = z.object({ amount: createMoneySchema(), dayCount: z.number() });

/** Returns the "YYYY-MM-DD" date in Bogotá that is `dayCount` days after today. */
export function calculateValidUntil(dayCount) {
  return getBogotaDate(addHours(Date.now(), dayCount * 24));
}

/** Orders offers as chosen, open, expired, and keeps their order within each status. */
export function sortOffersByStatus(offers) {
  return sortBy(offers, ({ status }) => STATUS_ORDER.indexOf(status));
}
