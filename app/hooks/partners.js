import { useQuery, useQueryClient } from '@tanstack/react-query';

import * as partners from '../services/partners';
import { useApiMutation, usePagedQuery } from './api';

const OWN_APPLICATION_QUERY_KEY = ['partners', 'own-application'];

export function useOwnPartnerApplication() {
  return useQuery({
    queryKey: OWN_APPLICATION_QUERY_KEY,
    queryFn: partners.fetchOwnApplication,
  });
}

export function useSubmitPartnerApplication() {
  const queryClient = useQueryClient();
  return useApiMutation(
    async (values) => {
      const application = await partners.submitApplication(values);
      queryClient.setQueryData(OWN_APPLICATION_QUERY_KEY, { application });
    },
    ['partners'],
  );
}

export function usePartnerApplications(status) {
  return usePagedQuery({
    queryKey: ['partners', 'applications', status],
    fetchFirstPage: () => partners.fetchApplications(status),
  });
}

export function usePartnerApplication(applicationId) {
  return useQuery({
    queryKey: ['partners', 'application', applicationId],
    queryFn: () => partners.fetchApplication(applicationId),
  });
}

export function useApprovePartnerApplication() {
  return useApiMutation(partners.approveApplication, ['partners']);
}

export function useRejectPartnerApplication() {
  return useApiMutation(partners.rejectApplication, ['partners']);
}

export function usePartners() {
  return usePagedQuery({ queryKey: ['partners', 'list'], fetchFirstPage: partners.fetchPartners });
}

export function usePartner(partnerId) {
  return useQuery({
    queryKey: ['partners', 'detail', partnerId],
    queryFn: () => partners.fetchPartner(partnerId),
  });
}

export function useChangePartnerAccess() {
  return useApiMutation(partners.changePartnerAccess, ['partners', 'credit']);
}

export function useAddStaffMember() {
  return useApiMutation(partners.addStaffMember, ['partners', 'credit']);
}

export function useRemoveStaffMember() {
  return useApiMutation(partners.removeStaffMember, ['partners', 'credit']);
}
