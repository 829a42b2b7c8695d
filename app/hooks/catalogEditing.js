import * as editing from '../services/catalogEditing';
import { useApiMutation, usePagedQuery } from './api';
import { useMakes } from './catalog';

export function useEditableMakes() {
  return usePagedQuery({
    queryKey: ['catalog', 'editable-makes'],
    fetchFirstPage: editing.fetchEditableMakes,
  });
}

/** `getVehicleTypes(make)` returns the types of the make's models, or undefined until `isLoaded`. */
export function useMakeVehicleTypes() {
  const makesByType = { car: useMakes('car').data, motorcycle: useMakes('motorcycle').data };
  const isLoaded = Object.values(makesByType).every(Boolean);

  function getVehicleTypes(make) {
    if (!isLoaded) return undefined;
    return Object.keys(makesByType).filter((type) =>
      makesByType[type].some(({ id }) => id === make.id),
    );
  }

  return { isLoaded, getVehicleTypes };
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
