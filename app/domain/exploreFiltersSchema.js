/** Apart from exploreFilters.js, so that start-up does not evaluate zod. */
import { z } from 'zod/v3';

import { createMessage, createMoneySchema, createNumberSchema } from './schemas';

const yearSchema = createNumberSchema({ min: 1970, max: 2100, format: String }).nullable();
const priceSchema = createMoneySchema({ min: 0 }).nullable();

function isAscending(min, max) {
  return min === null || max === null || min <= max;
}

export const filtersSchema = z
  .object({
    make: z.any(),
    model: z.any(),
    city: z.any(),
    year_min: yearSchema,
    year_max: yearSchema,
    price_min: priceSchema,
    price_max: priceSchema,
  })
  .refine((filters) => isAscending(filters.year_min, filters.year_max), {
    path: ['year_max'],
    message: createMessage('explore.filters.reversedRange'),
  })
  .refine((filters) => isAscending(filters.price_min, filters.price_max), {
    path: ['price_max'],
    message: createMessage('explore.filters.reversedRange'),
  });
