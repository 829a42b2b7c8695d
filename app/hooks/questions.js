import { answerQuestion, askQuestion, fetchQuestions } from '../services/questions';
import { useBlockingMutation, usePagedQuery } from './api';

export function useQuestions(listingId) {
  return usePagedQuery({
    queryKey: ['questions', listingId],
    fetchFirstPage: () => fetchQuestions(listingId),
  });
}

export function useAskQuestion() {
  return useBlockingMutation(askQuestion, ['questions']);
}

export function useAnswerQuestion() {
  return useBlockingMutation(answerQuestion, ['questions', 'my-listings']);
}
