import { z } from 'zod/v3';

import { isValidIdNumber, normalizeIdNumber } from './identity';
import {
  createChoiceSchema,
  createMessage,
  createOptionalTextSchema,
  createTextSchema,
  optionSchema,
} from './schemas';

export const PARTNER_KINDS = ['dealer', 'lender'];

export const partnerApplicationSchema = z.object({
  kind: createChoiceSchema(PARTNER_KINDS),
  company_name: createTextSchema(80).min(2, createMessage('errors.min_length')),
  tax_id: createTextSchema(32)
    .transform(normalizeIdNumber)
    .refine((taxId) => isValidIdNumber('NIT', taxId), createMessage('errors.invalid_tax_id')),
  city: optionSchema,
  message: createOptionalTextSchema(500),
});

/** Formats "9001234568" as "900.123.456-8". The check digit is optional. */
export function formatTaxId(taxId) {
  return taxId.replace(/^(\d{3})(\d{3})(\d{3})/, '$1.$2.$3-').replace(/-$/, '');
}
