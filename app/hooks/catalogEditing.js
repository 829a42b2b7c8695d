import * as editing from '../services/catalogEditing';
import { useApiMutation, usePagedQuery } from './api';

export function useEditableMakes() {
  return usePagedQuery({
    queryKey: ['catalog', 'editable-makes'],
    fetchFirstPage: editing.fetchEditableMakes,
  });
}

export function useSaveMake() {
  return useApiMutation(editing.saveMake, ['catalog']);
}

export function useEditableModels(makeId) {
  return usePagedQuery({
    queryKey: ['catalog', 'editable-models', makeId],
    fetchFirstPage: () => editing.fetchEditableModels(makeId),
    enabled: Boolean(makeId),
  });
}

export function useSaveModel() {
  return useApiMutation(editing.saveModel, ['catalog']);
}

export function usePriceReferences(modelId) {
  return usePagedQuery({
    queryKey: ['price-guide', 'references', modelId],
    fetchFirstPage: () => editing.fetchPriceReferences(modelId),
  });
}

export function useSavePriceReference() {
  return useApiMutation(editing.savePriceReference, ['price-guide']);
}

export function useDeletePriceReference() {
  return useApiMutation(editing.deletePriceReference, ['price-guide']);
}

export function useRateHistory() {
  return usePagedQuery({
    queryKey: ['catalog', 'rate-history'],
    fetchFirstPage: editing.fetchRateHistory,
  });
}

export function useSaveRate() {
  return useApiMutation(editing.saveRate, ['catalog']);
}

export function useDeleteRate() {
  return useApiMutation(editing.deleteRate, ['catalog']);
}
