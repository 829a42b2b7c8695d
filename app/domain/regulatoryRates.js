import { z } from 'zod/v3';

import { isSameMonth } from './dates';
import { formatPesos } from './money';
import { formatPercent } from './numbers';
import { createMoneySchema, createNumberSchema, createTextSchema, dateSchema } from './schemas';

export const RATE_KINDS = ['usuryCap', 'carTransferFee', 'motorcycleTransferFee', 'withholdingTax'];

export function isPercentageKind(kind) {
  return kind === 'usuryCap' || kind === 'withholdingTax';
}

export function formatRateValue({ kind, value }) {
  if (!isPercentageKind(kind)) return formatPesos(value);
  return formatPercent(value, Number.isInteger(value) ? 0 : 2);
}

/** A usury cap lasts one month. Every other rate lasts until the next one starts. */
export function hasRateLapsed(rate, today) {
  return rate.kind === 'usuryCap' && !isSameMonth(rate.effective_date, today);
}

/** Returns the rate in force `today`. `rates` are of one kind, newest first. */
export function findCurrentRate(rates, today) {
  return rates.find((rate) => rate.effective_date <= today && !hasRateLapsed(rate, today));
}

/** Transit offices set their fees every January. */
export function isFeeOutdated(rate, today) {
  return !isPercentageKind(rate.kind) && rate.effective_date.slice(0, 4) < today.slice(0, 4);
}

/** Returns why the operator must add a value to `rates`, of one kind and newest first, or null. */
export function findRateProblem(rates, today) {
  const currentRate = findCurrentRate(rates, today);
  if (!currentRate) return 'noCurrentRate';
  return isFeeOutdated(currentRate, today) ? 'outdatedFee' : null;
}

export function createRateSchema(kind) {
  return z.object({
    value: isPercentageKind(kind)
      ? createNumberSchema({ min: 0, max: 100, format: formatPercent })
      : createMoneySchema({ min: 1_000, max: 10_000_000 }),
    effective_date: dateSchema,
    source: createTextSchema(120),
  });
}
