import { useQuery } from '@tanstack/react-query';

import { fetchPriceGuide } from '../services/priceGuide';

/** `vehicle` holds valid form values, or is null while there are none. */
export function usePriceGuide(vehicle) {
  const params = vehicle && {
    make: vehicle.make.name,
    model: vehicle.model.name,
    year: vehicle.year.id,
    km: vehicle.km,
    owner_count: vehicle.owner_count,
    accident_count: vehicle.accident_count,
  };
  return useQuery({
    queryKey: ['price-guide', params],
    queryFn: () => fetchPriceGuide(params),
    enabled: Boolean(params),
  });
}
