export function createListingCard(fields = {}) {
  return {
    id: 'listing-1',
    title: 'Nissan Kicks 2021',
    status: 'active',
    vehicle_type: 'car',
    year: 2021,
    km: 48_300,
    owner_count: 2,
    transmission: 'automatic',
    city_name: 'Medellín',
    thumbnail_url: '/media/photos/card.webp',
    asking_price: 40_000_000,
    price_rating: null,
    top_bid_amount: 30_000_000,
    bid_count: 2,
    is_in_showroom: false,
    is_favourite: false,
    published_at: '2026-05-01T12:00:00-05:00',
    ...fields,
  };
}

export function createListingDetail(fields = {}) {
  return createListingCard({
    accident_count: 0,
    fuel: 'gasoline',
    description: 'Mantenimientos al día.',
    plate_last_digit: '7',
    photos: [{ url: '/media/photos/full.webp', thumbnail_url: '/media/photos/card.webp' }],
    legal_declaration: {
      has_lien: true,
      has_unpaid_fines: false,
      has_unpaid_taxes: null,
      soat_expires_on: '2020-01-01',
      roadworthiness_expires_on: null,
    },
    guide_prices: null,
    min_bid_amount: 30_100_001,
    max_bid_amount: 60_000_000,
    own_bid_amount: null,
    is_owner: false,
    share_url: 'https://api.test/l/listing-1',
    ...fields,
  });
}

export function createOwnBid(fields = {}) {
  return {
    id: 'bid-1',
    bidder_number: 1,
    amount: 29_000_000,
    status: 'outbid',
    created_at: '2026-05-02T12:00:00-05:00',
    introduction_id: null,
    introduction_status: null,
    listing: createListingCard({ min_bid_amount: 30_100_001, max_bid_amount: 60_000_000 }),
    ...fields,
  };
}
