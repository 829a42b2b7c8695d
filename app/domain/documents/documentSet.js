/** @typedef {import('../../services/schema').components['schemas']} Schemas */
/** @typedef {Schemas['DocumentDetails']} DocumentDetails */
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

/** A correction keeps its set's id and has a later version. */
export function getVersion(documentSet) {
  return Date.parse(documentSet.generated_at);
}

/** Later than `previousSet` even if another phone's clock ran ahead of this one's. */
export function createGenerationTime(previousSet) {
  const earliestTime = previousSet ? getVersion(previousSet) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

/** Returns the latest version of each set, newest first, each with `isBackedUp`. */
export function mergeDocumentSets({ deviceSets, serverSets }) {
  const versions = [
    ...serverSets.map((documentSet) => ({ ...documentSet, isBackedUp: true })),
    ...deviceSets.map((documentSet) => ({ ...documentSet, isBackedUp: false })),
  ];
  return uniqBy(orderBy(versions, [getVersion, 'isBackedUp'], ['desc', 'desc']), 'id');
}

export function getVehicleTitle({ make, model, year }) {
  return `${make} ${model} ${year}`;
}
