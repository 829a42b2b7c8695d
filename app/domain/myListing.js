export function isForSale(listing) {
  return listing.status === 'active' || listing.status === 'paused';
}

export function isEditable(listing) {
  return isForSale(listing) || listing.status === 'draft';
}

export function hasFailedIntroduction(listing) {
  return listing.status === 'offerAccepted' && listing.introduction_status === 'failed';
}

export function isDeletable(listing) {
  return isEditable(listing) || hasFailedIntroduction(listing) || Boolean(listing.takedown_reason);
}

/** A reopened listing still names its last, failed introduction. */
export function hasCurrentIntroduction(listing) {
  if (listing.status === 'sold') return listing.introduction_status === 'closed';
  return listing.status === 'offerAccepted';
}

export function hasOpenConsignment(listing) {
  return listing.consignment_status === 'requested' || listing.consignment_status === 'approved';
}

/** The status that the seller is shown, which tells apart more cases than the stored one. */
export function getDisplayStatus(listing) {
  if (hasFailedIntroduction(listing)) return 'introductionFailed';
  if (listing.status === 'active' && listing.is_in_showroom) return 'showroom';
  return listing.status;
}
