import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import {
  changeIntroductionStatus,
  fetchIntroduction,
  fetchIntroductions,
  fetchOperatorIntroductions,
  reopenListing,
  setIdNumberSharing,
  setStepCompletion,
} from '../services/introductions';
import { useApiMutation, usePagedQuery } from './api';

const LIST_QUERY_KEY = ['introductions', 'list'];

/** The query key roots that change when an introduction starts or ends. */
export const DEAL_RESOURCES = ['introductions', 'bids', 'my-listings', 'listings'];

function getDetailQueryKey(introductionId) {
  return ['introductions', 'detail', introductionId];
}

/** The user's sales and purchases, kept for offline use. A guest's `data` is undefined. */
export function useIntroductions() {
  const { user } = useSession();
  return usePagedQuery({
    queryKey: LIST_QUERY_KEY,
    fetchFirstPage: fetchIntroductions,
    enabled: Boolean(user),
    meta: { persist: true, isPinned: true },
  });
}

/** One introduction, kept for offline use. Without `introductionId` it fetches nothing. */
export function useIntroduction(introductionId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailQueryKey(introductionId),
    queryFn: () => fetchIntroduction(introductionId),
    enabled: Boolean(introductionId),
    // A list row is a whole introduction, so one that was never opened also opens offline.
    initialData: () =>
      queryClient
        .getQueryData(LIST_QUERY_KEY)
        ?.pages.flatMap((page) => page.results)
        .find((row) => row.id === introductionId),
    initialDataUpdatedAt: () => queryClient.getQueryState(LIST_QUERY_KEY)?.dataUpdatedAt,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useOperatorIntroductions(status) {
  return usePagedQuery({
    queryKey: ['introductions', 'operator', status],
    fetchFirstPage: () => fetchOperatorIntroductions(status),
  });
}

/** A mutation whose response is an introduction, which it puts in the cache. */
export function useIntroductionMutation(sendRequest, resources = ['introductions']) {
  const queryClient = useQueryClient();
  return useApiMutation(async (variables) => {
    const introduction = await sendRequest(variables);
    queryClient.setQueryData(getDetailQueryKey(introduction.id), introduction);
    return introduction;
  }, resources);
}

export function useChangeIntroductionStatus(introductionId) {
  return useIntroductionMutation(
    (action) => changeIntroductionStatus(introductionId, action),
    DEAL_RESOURCES,
  );
}

export function useSetIdNumberSharing(introductionId) {
  return useIntroductionMutation((isShared) => setIdNumberSharing(introductionId, isShared));
}

export function useSetStepCompletion(introductionId) {
  return useIntroductionMutation((completion) => setStepCompletion(introductionId, completion));
}

export function useReopenListing() {
  return useApiMutation(reopenListing, DEAL_RESOURCES);
}
