import { callApi, createListing, createSeededSession, createSession, placeBid } from './api';

/** Publishes a listing on which a rival bids 36,000,000 and then the buyer 38,000,000. */
export async function createListingWithBids(listingFields) {
  const seller = await createSession({ full_name: 'Laura Gómez', phone: '+573004440001' });
  const buyer = await createSession({ full_name: 'Andrés Muñoz', phone: '+573004440002' });
  const rival = await createSession({ full_name: 'Paula Ríos', phone: '+573004440003' });
  const listing = await createListing(seller, listingFields);
  await placeBid(rival, listing, 36_000_000);
  const topBid = await placeBid(buyer, listing, 38_000_000);
  return { seller, buyer, rival, listing, topBid };
}

/** Also accepts the buyer's bid. `path` is the introduction's, in the app and in the API. */
export async function createAcceptedDeal(listingFields) {
  const deal = await createListingWithBids(listingFields);
  const { id } = await callApi('POST', `/bids/${deal.topBid.id}/accept`, { session: deal.seller });
  return { ...deal, path: `/introductions/${id}` };
}

/** Returns the seeded seller's session and their listing with `plate`. */
export async function findSeededListing(plate) {
  const session = await createSeededSession('seller');
  const { results } = await callApi('GET', '/me/listings', { session });
  return { session, listing: results.find((listing) => listing.plate === plate) };
}
