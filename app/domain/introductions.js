export function isIntroductionOpen({ status }) {
  return status === 'pending' || status === 'contacted';
}

export function canReopenListing(introduction) {
  return introduction.role === 'seller' && introduction.is_listing_reopenable;
}

/** Returns "seller" and "buyer", with the viewer's counterparty first. */
export function listPartyRoles({ role }) {
  return role === 'seller' ? ['buyer', 'seller'] : ['seller', 'buyer'];
}

export function countCompletedSteps({ checklist }) {
  return checklist.filter((item) => item.completed_by).length;
}

/** Returns the first step that is not completed, or undefined. */
export function findNextStep({ checklist }) {
  return checklist.find((item) => !item.completed_by)?.step;
}

export function isStepCompleted({ checklist }, step) {
  return checklist.some((item) => item.step === step && item.completed_by);
}

export function canMarkStep({ role }, step) {
  return step === 'payment' ? role === 'seller' : role !== 'operator';
}
