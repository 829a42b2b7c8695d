import { z } from 'zod/v3';

import { formatPhone } from './identity';
import {
  createChoiceSchema,
  createMessage,
  createOptionalTextSchema,
  createTextSchema,
} from './schemas';

const MAX_DETAILS_LENGTH = 500;
const REMOVABLE_LISTING_STATUSES = ['active', 'paused', 'offerAccepted'];

export const REPORT_CATEGORIES = [
  'fraud',
  'wrongInformation',
  'unavailable',
  'inappropriate',
  'other',
];

export const reportSchema = z
  .object({
    category: createChoiceSchema(REPORT_CATEGORIES),
    details: createOptionalTextSchema(MAX_DETAILS_LENGTH),
  })
  .refine((report) => report.category !== 'other' || report.details !== '', {
    path: ['details'],
    message: createMessage('errors.required'),
  });

export const plateClaimSchema = z.object({ details: createTextSchema(MAX_DETAILS_LENGTH) });

export function canTakeDownListing(listing) {
  return REMOVABLE_LISTING_STATUSES.includes(listing.status);
}

/** An account whose profile is incomplete has only its contact. */
export function getAccountName(account) {
  return account.full_name || account.email || formatPhone(account.phone);
}
