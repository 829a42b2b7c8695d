import { useQuery } from '@tanstack/react-query';

import * as partners from '../services/partners';
import { useBlockingMutation, usePagedQuery } from './api';

export function useOwnPartnerApplication() {
  return useQuery({
    queryKey: ['partners', 'own-application'],
    queryFn: partners.fetchOwnApplication,
  });
}

export function useSubmitPartnerApplication() {
  return useBlockingMutation(partners.submitApplication, ['partners']);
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
  return useBlockingMutation(partners.approveApplication, ['partners']);
}

export function useRejectPartnerApplication() {
  return useBlockingMutation(partners.rejectApplication, ['partners']);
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
  return useBlockingMutation(partners.changePartnerAccess, ['partners', 'credit']);
}

export function useAddStaffMember() {
  return useBlockingMutation(partners.addStaffMember, ['partners', 'credit']);
}

export function useRemoveStaffMember() {
  return useBlockingMutation(partners.removeStaffMember, ['partners', 'credit']);
}
