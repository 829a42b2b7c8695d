import { z } from 'zod/v3';

import { formatNumericDate, isIsoDate, parseTypedDate } from './dates';
import { formatPesos, MAX_MONEY_AMOUNT } from './money';
import { formatWholeNumber } from './numbers';
import { getPlateVehicleType, normalizePlate } from './plate';

/** Encodes a translation key and its values as a zod message, which the field translates. */
export function createMessage(key, values = {}) {
  return JSON.stringify({ key, values });
}

const REQUIRED = createMessage('errors.required');

export function createOptionalTextSchema(maxLength) {
  return z
    .string({ message: REQUIRED })
    .trim()
    .max(maxLength, createMessage('errors.too_long', { max: maxLength }));
}

export function createTextSchema(maxLength) {
  return createOptionalTextSchema(maxLength).min(1, REQUIRED);
}

/** For number fields, whose value is null when empty and NaN when unreadable. */
export function createNumberSchema({ min, max, format = formatWholeNumber }) {
  const rangeMessage = createMessage('errors.out_of_range', { min: format(min), max: format(max) });
  const errorMap = (_, { data }) => ({
    message: Number.isNaN(data) ? createMessage('errors.unreadable_number') : REQUIRED,
  });
  return z.number({ errorMap }).min(min, rangeMessage).max(max, rangeMessage);
}

export function createMoneySchema({ min = 1, max = MAX_MONEY_AMOUNT } = {}) {
  return createNumberSchema({ min, max, format: formatPesos });
}

export function createChoiceSchema(values) {
  return z.enum(values, { message: createMessage('errors.choose_one') });
}

/** For picker fields, whose value is the chosen `{ id, name }` row. */
export const optionSchema = z
  .any()
  .refine((option) => option !== null && option !== undefined, createMessage('errors.choose_one'));

export const plateSchema = z
  .string()
  .transform(normalizePlate)
  .refine(getPlateVehicleType, createMessage('errors.invalid_plate'));

/** For date fields, whose value is "YYYY-MM-DD" once the typed text is a date. */
export const dateSchema = z
  .string({ message: REQUIRED })
  .min(1, REQUIRED)
  .refine(
    (text) => isIsoDate(text) && parseTypedDate(formatNumericDate(text)),
    createMessage('errors.invalid_date'),
  );
