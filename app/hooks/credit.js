import { useQuery } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import { calculateEffectiveAnnualRate } from '../domain/loan';
import * as creditApi from '../services/credit';
import { useApiMutation, usePagedQuery } from './api';
import { useRegulatoryRates } from './regulatoryRates';

// The outbox publishes no event when a retry succeeds.
const DELIVERY_REFETCH_INTERVAL_MS = 30_000;

export function useLenders() {
  return useQuery({
    queryKey: ['credit', 'lenders'],
    queryFn: creditApi.fetchLenders,
    staleTime: 0,
  });
}

export function useApplications() {
  const { user } = useSession();
  return usePagedQuery({
    queryKey: ['credit', 'applications'],
    fetchFirstPage: creditApi.fetchApplications,
    enabled: Boolean(user),
  });
}

export function useApplication(applicationId) {
  return useQuery({
    queryKey: ['credit', 'application', applicationId],
    queryFn: () => creditApi.fetchApplication(applicationId),
  });
}

export function useSubmitApplication() {
  return useApiMutation(creditApi.submitApplication, ['credit']);
}

export function useCancelApplication() {
  return useApiMutation(creditApi.cancelApplication, ['credit']);
}

export function useReplyToLender() {
  return useApiMutation(creditApi.replyToLender, ['credit']);
}

export function useChooseApproval() {
  return useApiMutation(creditApi.chooseApproval, ['credit']);
}

export function useAdvisorQueue(filters) {
  return usePagedQuery({
    queryKey: ['credit', 'queue', filters],
    fetchFirstPage: () => creditApi.fetchAdvisorQueue(filters),
  });
}

export function useAdvisorQueueCounts() {
  return useQuery({
    queryKey: ['credit', 'queue-counts'],
    queryFn: creditApi.fetchAdvisorQueueCounts,
  });
}

export function useAdvisorResponse(responseId) {
  return useQuery({
    queryKey: ['credit', 'response', responseId],
    queryFn: () => creditApi.fetchAdvisorResponse(responseId),
    // An applicant's finances leave memory with the screen, since consent can be revoked.
    gcTime: 0,
  });
}

export function useAnswerApplication() {
  return useApiMutation(creditApi.answerApplication, ['credit']);
}

export function useLenderDeliveries() {
  return usePagedQuery({
    queryKey: ['credit', 'deliveries'],
    fetchFirstPage: creditApi.fetchLenderDeliveries,
    refetchInterval: DELIVERY_REFETCH_INTERVAL_MS,
  });
}

/** Returns this month's usury cap (a percentage, E.A.) if `monthlyRate` exceeds it, or else null. */
export function useExceededUsuryCap(monthlyRate) {
  const usuryCap = useRegulatoryRates().data?.usuryCap;
  const isAboveCap = usuryCap && calculateEffectiveAnnualRate(monthlyRate) > usuryCap.value;
  return isAboveCap ? usuryCap.value : null;
}
