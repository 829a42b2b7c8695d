import { useQuery } from '@tanstack/react-query';

import * as reports from '../services/reports';
import { useApiMutation, useBlockingMutation, usePagedQuery } from './api';

export function useReportListing() {
  return useApiMutation(reports.reportListing);
}

export function useClaimPlate() {
  return useApiMutation(reports.claimPlate);
}

export function useReports({ isResolved }) {
  return usePagedQuery({
    queryKey: ['reports', 'list', { isResolved }],
    fetchFirstPage: () => reports.fetchReports({ isResolved }),
  });
}

export function useReport(reportId) {
  return useQuery({
    queryKey: ['reports', 'detail', reportId],
    queryFn: () => reports.fetchReport(reportId),
  });
}

export function useDecideReport() {
  return useBlockingMutation(reports.decideReport, ['reports', 'listings']);
}

export function useSuspendedUsers() {
  return usePagedQuery({
    queryKey: ['reports', 'suspensions'],
    fetchFirstPage: reports.fetchSuspendedUsers,
  });
}

export function useSuspendAccount() {
  return useBlockingMutation(reports.suspendAccount, ['reports', 'listings']);
}

export function useLiftSuspension() {
  return useBlockingMutation(reports.liftSuspension, ['reports']);
}
