export const DEFAULT_ORDERING = '-published_at';
export const ORDERINGS = [DEFAULT_ORDERING, 'asking_price', '-asking_price', '-year', 'year', 'km'];

export const EMPTY_FILTERS = {
  make: null,
  model: null,
  city: null,
  year_min: null,
  year_max: null,
  price_min: null,
  price_max: null,
};

/** The fields that one active-filter chip shows, and those that removing it clears. */
const FILTER_GROUPS = {
  make: ['make', 'model'],
  model: ['model'],
  city: ['city'],
  year: ['year_min', 'year_max'],
  price: ['price_min', 'price_max'],
};

export function listActiveFilterGroups(filters) {
  return Object.keys(FILTER_GROUPS).filter((group) =>
    FILTER_GROUPS[group].some((name) => filters[name] !== null),
  );
}

export function clearFilterGroup(filters, group) {
  return { ...filters, ...Object.fromEntries(FILTER_GROUPS[group].map((name) => [name, null])) };
}

/** Returns the query of GET /listings without its defaults, so equal searches share a cache key. */
export function buildListingParams({ filters, search, vehicleType, ordering }) {
  const { make, model, city, ...ranges } = filters;
  const params = {
    make_id: make?.id,
    model_id: model?.id,
    city_id: city?.id,
    ...ranges,
    search: search.trim() || null,
    vehicle_type: vehicleType,
    ordering: ordering === DEFAULT_ORDERING ? null : ordering,
  };
  return Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== null && value !== undefined),
  );
}
