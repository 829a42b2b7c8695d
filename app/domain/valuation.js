import { z } from 'zod/v3';

import { createNumberSchema, optionSchema } from './schemas';
import { getMaxYear, MIN_YEAR } from './vehicleYears';

const MAX_KM = 2_000_000;

export const MAX_HISTORY_COUNT = 99;
export const PRICE_BANDS = ['fast', 'balanced', 'patient'];

/** The fields from which the server prices a vehicle. */
export const valuationSchema = z.object({
  make: optionSchema,
  model: optionSchema,
  year: optionSchema,
  km: createNumberSchema({ min: 0, max: MAX_KM }),
  owner_count: createNumberSchema({ min: 1, max: MAX_HISTORY_COUNT }),
  accident_count: createNumberSchema({ min: 0, max: MAX_HISTORY_COUNT }),
});

export const EMPTY_VALUATION = {
  make: null,
  model: null,
  year: null,
  km: null,
  owner_count: 1,
  accident_count: 0,
};

export function toYearOption(year) {
  return { id: year, name: String(year) };
}

/** From next year down to 1970. */
export function listYearOptions() {
  const maxYear = getMaxYear();
  return Array.from({ length: maxYear - MIN_YEAR + 1 }, (_, age) => toYearOption(maxYear - age));
}
