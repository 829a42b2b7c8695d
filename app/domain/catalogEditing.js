import { z } from 'zod/v3';

import {
  createChoiceSchema,
  createMoneySchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from './schemas';
import { getMaxYear, MIN_YEAR } from './vehicleYears';

const MIN_REFERENCE_PRICE = 500_000;

function createYearSchema({ min = MIN_YEAR, max } = {}) {
  return createNumberSchema({ min, max: max ?? getMaxYear(), format: String });
}

export function formatAliases(aliases) {
  return aliases.join(', ');
}

function parseAliases(text) {
  return text
    .split(/[,;\n]/)
    .map((alias) => alias.trim())
    .filter(Boolean);
}

export const makeSchema = z.object({
  name: createTextSchema(60),
  aliases: createOptionalTextSchema(1_000).transform(parseAliases),
});

export function createVehicleModelSchema() {
  return makeSchema.extend({
    vehicle_type: createChoiceSchema(['car', 'motorcycle']),
    first_year: createYearSchema(),
    last_year: createYearSchema().nullable(),
  });
}

export function createPriceReferenceSchema(model) {
  return z.object({
    year: createYearSchema({ min: model.first_year, max: model.last_year }),
    median_price: createMoneySchema({ min: MIN_REFERENCE_PRICE }),
    source: createTextSchema(80),
  });
}
