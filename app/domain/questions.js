import { z } from 'zod/v3';

import { createTextSchema } from './schemas';

export const questionSchema = z.object({ text: createTextSchema(300) });
export const answerSchema = z.object({ answer: createTextSchema(500) });

export function canAskQuestion(listing) {
  return !listing.is_owner && listing.status === 'active' && !listing.is_in_showroom;
}

export function canAnswerQuestions(listing) {
  return listing.is_owner && ['active', 'paused'].includes(listing.status);
}
