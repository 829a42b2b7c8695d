import { apiClient } from './apiClient';

async function fetchRows(path, params) {
  const { results } = await apiClient.get(path, { params });
  return results;
}

export function fetchMakes(vehicleType) {
  return fetchRows('/catalog/makes', { vehicle_type: vehicleType });
}

export function fetchModels({ makeId, vehicleType }) {
  return fetchRows('/catalog/models', { make_id: makeId, vehicle_type: vehicleType });
}

export function fetchCities(search) {
  return fetchRows('/catalog/cities', { search: search.trim() || undefined });
}

/** @returns {Promise<import('./schema').components['schemas']['RegulatoryRate'][]>} */
export function fetchRegulatoryRates() {
  return fetchRows('/catalog/regulatory-rates');
}
