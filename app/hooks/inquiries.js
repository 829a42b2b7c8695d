import * as inquiries from '../services/inquiries';
import { useApiMutation, usePagedQuery } from './api';

export function useOwnInquiries() {
  return usePagedQuery({
    queryKey: ['inquiries', 'own'],
    fetchFirstPage: inquiries.fetchOwnInquiries,
  });
}

export function useOperatorInquiries({ isAnswered }) {
  return usePagedQuery({
    queryKey: ['inquiries', 'operator', isAnswered],
    fetchFirstPage: () => inquiries.fetchOperatorInquiries({ isAnswered }),
  });
}

export function useCreateInquiry() {
  return useApiMutation(inquiries.createInquiry, ['inquiries']);
}

export function useAnswerInquiry() {
  return useApiMutation(inquiries.answerInquiry, ['inquiries']);
}
