import { calculateValidUntil } from '../../app/domain/dealerOffers';
import { callApi, createListing, createSession } from './api';

export function backdateListing(listing, days) {
  return callApi('POST', `/dev/listings/${listing.id}/backdate`, { body: { days } });
}

export async function createOptedInListing(session, fields) {
  const listing = await createListing(session, fields);
  await backdateListing(listing, 60);
  await callApi('PUT', `/listings/${listing.id}/dealer-opt-in`, { session });
  return listing;
}

export async function submitDealerOffer(listing, { partnerName, amount }) {
  const session = await createSession({ role: 'dealer', partner_name: partnerName });
  const body = { amount, valid_until: calculateValidUntil(7) };
  return callApi('POST', `/listings/${listing.id}/dealer-offers`, { session, body });
}
