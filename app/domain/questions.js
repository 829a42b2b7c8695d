export const MAX_QUESTION_LENGTH = 300;

export function canAskQuestion(listing) {
  return !listing.is_owner && listing.status === 'active' && !listing.is_in_showroom;
}

export function canAnswerQuestions(listing) {
  return listing.is_owner && ['active', 'paused'].includes(listing.status);
}
