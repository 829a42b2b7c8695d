import { z } from 'zod/v3';

import {
  createChoiceSchema,
  createMoneySchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from './schemas';
import { normalizeSearchText } from './text';
import { getMaxYear, MIN_YEAR } from './vehicleYears';

const MIN_REFERENCE_PRICE = 500_000;

function createYearSchema({ min = MIN_YEAR, max } = {}) {
  return createNumberSchema({ min, max: max ?? getMaxYear(), format: String });
}

export function formatAliases(aliases) {
  return aliases.join(', ');
}

/** Whether the name or an alias of a make or a model contains `search`. */
export function matchesSearch({ name, aliases }, search) {
  const searchText = normalizeSearchText(search);
  return [name, ...aliases].some((text) => normalizeSearchText(text).includes(searchText));
}

/** The heading under which a make is listed: its unaccented initial, or "#". */
export function getIndexLetter({ name }) {
  return (
    normalizeSearchText(name)
      .match(/^[a-z]/)?.[0]
      .toUpperCase() ?? '#'
  );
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
