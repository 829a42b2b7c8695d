import { useMemo, useState } from 'react';

import { buildListingParams, DEFAULT_ORDERING, EMPTY_FILTERS } from '../domain/exploreFilters';
import { useDebouncedValue } from './debouncedValue';

/** Holds the search text, filters and ordering of a listing list. `params` is its debounced query. */
export function useListingSearch() {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [vehicleType, setVehicleType] = useState();
  const [ordering, setOrdering] = useState(DEFAULT_ORDERING);

  const appliedSearch = useDebouncedValue(search);
  const appliedFilters = useDebouncedValue(filters);
  const params = useMemo(
    () =>
      buildListingParams({ filters: appliedFilters, search: appliedSearch, vehicleType, ordering }),
    [appliedFilters, appliedSearch, vehicleType, ordering],
  );

  function clearSearch() {
    setSearch('');
    setFilters(EMPTY_FILTERS);
    setVehicleType(undefined);
  }

  return {
    search,
    setSearch,
    filters,
    setFilters,
    vehicleType,
    setVehicleType,
    ordering,
    setOrdering,
    params,
    isNarrowed: Object.keys(params).some((name) => name !== 'ordering'),
    clearSearch,
  };
}
