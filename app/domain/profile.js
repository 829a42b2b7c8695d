import { z } from 'zod/v3';

import { isValidIdNumber, normalizeIdNumber } from './identity';
import {
  createChoiceSchema,
  createMessage,
  createOptionalTextSchema,
  createTextSchema,
  optionSchema,
} from './schemas';

export const PERSONAL_ID_TYPES = ['CC', 'CE', 'PAS'];

export const contactSchema = z.object({ contact: createTextSchema(254) });

export const codeSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/\D/g, ''))
    .refine((digits) => digits.length === 6, createMessage('errors.code_length')),
});

export const profileSchema = z
  .object({
    full_name: createTextSchema(120).min(3, createMessage('errors.full_name_short')),
    id_type: createChoiceSchema(PERSONAL_ID_TYPES),
    id_number: createTextSchema(32).transform(normalizeIdNumber),
    city: optionSchema,
    unverified_phone: createOptionalTextSchema(32),
    privacy_accepted: z.boolean().refine(Boolean, createMessage('errors.privacy_not_accepted')),
  })
  .refine((profile) => isValidIdNumber(profile.id_type, profile.id_number), {
    path: ['id_number'],
    message: createMessage('errors.invalid_id_number'),
  });
