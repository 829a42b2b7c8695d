import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchCities, fetchMakes, fetchModels } from '../services/catalog';

const CATALOG_OPTIONS = { staleTime: 10 * 60 * 1000 };

export function useMakes(vehicleType) {
  return useQuery({
    queryKey: ['catalog', 'makes', vehicleType],
    queryFn: () => fetchMakes(vehicleType),
    ...CATALOG_OPTIONS,
  });
}

export function useModels({ makeId, vehicleType }) {
  return useQuery({
    queryKey: ['catalog', 'models', makeId, vehicleType],
    queryFn: () => fetchModels({ makeId, vehicleType }),
    enabled: Boolean(makeId),
    ...CATALOG_OPTIONS,
  });
}

export function useCities(search) {
  return useQuery({
    queryKey: ['catalog', 'cities', search],
    queryFn: () => fetchCities(search),
    placeholderData: keepPreviousData,
    ...CATALOG_OPTIONS,
  });
}
