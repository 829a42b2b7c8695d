import { useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';

import { getBogotaDate } from '../domain/dates';
import { hasRateLapsed } from '../domain/regulatoryRates';
import { fetchRegulatoryRates } from '../services/catalog';

/**
 * The rates in force, by kind: `data.usuryCap`, `carTransferFee`, `motorcycleTransferFee` and
 * `withholdingTax`. Each is `{ value, effective_date, source }`, or undefined without one.
 */
export function useRegulatoryRates() {
  return useQuery({
    queryKey: ['catalog', 'regulatory-rates'],
    queryFn: fetchRegulatoryRates,
    select: indexCurrentRates,
    meta: { persist: true, isPinned: true },
  });
}

/** A cached usury cap can outlive its month. */
function indexCurrentRates(rates) {
  const currentRates = rates.filter((rate) => !hasRateLapsed(rate, getBogotaDate()));
  return keyBy(currentRates, 'kind');
}
