import { answerQuestion, askQuestion, fetchQuestions } from '../services/questions';
import { useApiMutation, usePagedQuery } from './api';

export function useQuestions(listingId) {
  return usePagedQuery({
    queryKey: ['questions', listingId],
    fetchFirstPage: () => fetchQuestions(listingId),
  });
}

export function useAskQuestion() {
  return useApiMutation(askQuestion, ['questions']);
}

export function useAnswerQuestion() {
  return useApiMutation(answerQuestion, ['questions', 'my-listings']);
}
