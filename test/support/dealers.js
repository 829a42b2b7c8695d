export function createVehicle(fields = {}) {
  return {
    id: 'listing-1',
    title: 'Nissan Kicks 2021',
    status: 'active',
    km: 48_300,
    city_name: 'Medellín',
    thumbnail_url: null,
    asking_price: 40_000_000,
    top_bid_amount: 0,
    ...fields,
  };
}
