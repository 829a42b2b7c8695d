import { useQuery } from '@tanstack/react-query';

import { fetchOperatorSummary } from '../services/operatorSummary';

const SUMMARISED_RESOURCES = [
  'reports',
  'partners',
  'consignments',
  'inquiries',
  'introductions',
  'credit',
  'catalog',
  'price-guide',
];
// A delivered email and a price import change the summary without an event.
const REFETCH_INTERVAL_MS = 60_000;

export function useOperatorSummary() {
  return useQuery({
    queryKey: ['operator-summary'],
    queryFn: fetchOperatorSummary,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { persist: true, resources: SUMMARISED_RESOURCES },
  });
}
