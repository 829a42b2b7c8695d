import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import { z } from 'zod/v3';

import { calculateDebtRatio, calculateInstalment, LOAN_LIMITS, REFERENCE_LOAN } from './loan';
import { formatPercent } from './numbers';
import {
  createChoiceSchema,
  createMessage,
  createMoneySchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from './schemas';

/** Identifies the two consent texts. The server lists the versions that it accepts. */
export const CONSENT_VERSION = '2027-01';
export const EMPLOYMENT_TYPES = ['employee', 'selfEmployed', 'pensioner', 'other'];
export const ANSWER_STATUSES = ['approved', 'needsInfo', 'rejected', 'reviewing'];
export const QUEUE_FILTERS = ['sent', 'reviewing', 'needsInfo', 'approved', 'chosen', 'rejected'];
export const MAX_MESSAGE_LENGTH = 1000;

const DISPLAY_ORDER = [
  'chosen',
  'approved',
  'needsInfo',
  'reviewing',
  'sent',
  'rejected',
  'unanswered',
];

const amountSchema = createMoneySchema(LOAN_LIMITS.amount);
const termSchema = createNumberSchema(LOAN_LIMITS.termMonths);
const rateSchema = createNumberSchema({ ...LOAN_LIMITS.monthlyRate, format: formatPercent }).refine(
  (rate) => round(rate, 2) === rate,
  createMessage('errors.max_decimal_places'),
);
const optionalMessageSchema = createOptionalTextSchema(MAX_MESSAGE_LENGTH);

export const loanSchema = z.object({
  amount: amountSchema,
  termMonths: termSchema,
  monthlyRate: rateSchema,
});

export const financesSchema = z.object({
  amount: amountSchema,
  term_months: termSchema,
  monthly_income: createMoneySchema(),
  monthly_debts: createMoneySchema({ min: 0 }),
});

export const applicationSchema = financesSchema
  .extend({
    vehicle_price: createMoneySchema(),
    down_payment: createMoneySchema({ min: 0 }),
    employment: createChoiceSchema(EMPLOYMENT_TYPES),
    consent: z.boolean().refine(Boolean, createMessage('errors.consent_required')),
    credit_bureau_consent: z.boolean(),
  })
  .refine((application) => application.down_payment < application.vehicle_price, {
    path: ['down_payment'],
    message: createMessage('errors.down_payment_too_high'),
  });

export const answerSchema = z.discriminatedUnion(
  'status',
  [
    z.object({ status: z.enum(['reviewing', 'rejected']), message: optionalMessageSchema }),
    z.object({ status: z.literal('needsInfo'), message: createTextSchema(MAX_MESSAGE_LENGTH) }),
    z.object({
      status: z.literal('approved'),
      message: optionalMessageSchema,
      approved_amount: amountSchema,
      approved_monthly_rate: rateSchema,
      approved_term_months: termSchema,
    }),
  ],
  { errorMap: () => ({ message: createMessage('errors.choose_one') }) },
);

export function isDecision(status) {
  return status === 'approved' || status === 'rejected';
}

/** Returns the response's status, or "chosen", or "unanswered" once no answer can come. */
export function getDisplayStatus(response) {
  if (response.is_chosen) return 'chosen';
  return response.is_withdrawn && !isDecision(response.status) ? 'unanswered' : response.status;
}

export function getApprovedLoan(response) {
  return {
    amount: response.approved_amount,
    termMonths: response.approved_term_months,
    monthlyRate: response.approved_monthly_rate,
  };
}

/** Puts what the applicant can act on first, and approvals from the lowest rate up. */
export function sortResponses(responses) {
  return sortBy(
    responses,
    (response) => DISPLAY_ORDER.indexOf(getDisplayStatus(response)),
    'approved_monthly_rate',
  );
}

/** Returns the lowest rate on offer, or null unless there are different rates to compare. */
export function findLowestRate(responses) {
  const rates = responses
    .filter((response) => response.can_be_chosen)
    .map((response) => response.approved_monthly_rate);
  return new Set(rates).size > 1 ? Math.min(...rates) : null;
}

/** Returns an application's `{ instalment, percentage, level }` at the reference rate. */
export function estimateDebtRatio({ amount, term_months, monthly_income, monthly_debts }) {
  const instalment = calculateInstalment({ ...REFERENCE_LOAN, amount, termMonths: term_months });
  return {
    instalment,
    ...calculateDebtRatio({
      monthlyIncome: monthly_income,
      monthlyDebts: monthly_debts,
      instalment,
    }),
  };
}
