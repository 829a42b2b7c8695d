import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MAKES_PATH = '/operator/catalog/makes';
const MODELS_PATH = '/operator/catalog/models';
const PRICES_PATH = '/operator/price-references';
const RATES_PATH = '/operator/regulatory-rates';

/** Updates the row when it has an `id`, and creates it otherwise. */
function saveRow(path, { id, ...fields }) {
  return id ? apiClient.put(`${path}/${id}`, fields) : apiClient.post(path, fields);
}

/** @returns {Promise<Schemas['PaginatedOperatorMakeList']>} */
export function fetchEditableMakes() {
  return apiClient.get(MAKES_PATH);
}

/** @returns {Promise<Schemas['OperatorMake']>} */
export function saveMake(make) {
  return saveRow(MAKES_PATH, make);
}

/** @returns {Promise<Schemas['PaginatedOperatorVehicleModelList']>} */
export function fetchEditableModels(makeId) {
  return apiClient.get(MODELS_PATH, { params: { make_id: makeId } });
}

export function saveModel(model) {
  return saveRow(MODELS_PATH, model);
}

/** @returns {Promise<Schemas['PaginatedOperatorPriceList']>} */
export function fetchPriceReferences(modelId) {
  return apiClient.get(PRICES_PATH, { params: { model_id: modelId } });
}

export function savePriceReference(reference) {
  return saveRow(PRICES_PATH, reference);
}

export function deletePriceReference(referenceId) {
  return apiClient.delete(`${PRICES_PATH}/${referenceId}`);
}

/** @returns {Promise<Schemas['PaginatedOperatorRateList']>} */
export function fetchRateHistory() {
  return apiClient.get(RATES_PATH);
}

export function saveRate(rate) {
  return saveRow(RATES_PATH, rate);
}

export function deleteRate(rateId) {
  return apiClient.delete(`${RATES_PATH}/${rateId}`);
}
