import { answerQuestion, askQuestion, fetchQuestions } from '../services/questions';
import { useApiMutation, usePagedQuery } from './api';

export function useQuestions(listingId) {
  return usePagedQuery({
    queryKey: ['questions', listingId],
    fetchFirstPage: () => fetchQuestions(listingId),
  });
}

export function useAskQuestion(listingId) {
  return useApiMutation((values) => askQuestion(listingId, values), ['questions']);
}

export function useAnswerQuestion(questionId) {
  return useApiMutation(
    (values) => answerQuestion(questionId, values),
    ['questions', 'my-listings'],
  );
}
