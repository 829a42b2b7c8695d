import * as inquiries from '../services/inquiries';
import { useBlockingMutation, usePagedQuery } from './api';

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
  return useBlockingMutation(inquiries.createInquiry, ['inquiries']);
}

export function useAnswerInquiry() {
  return useBlockingMutation(inquiries.answerInquiry, ['inquiries']);
}
