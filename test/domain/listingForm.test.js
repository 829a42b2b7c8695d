import { readFileSync } from 'node:fs';

import { FUELS, TRANSMISSIONS } from '../../app/domain/listingForm';
import { PRICE_BANDS } from '../../app/domain/valuation';

const API_TYPES = readFileSync(require.resolve('../../app/services/schema.d.ts'), 'utf8');

function listApiChoices(fieldName) {
  const requestType = API_TYPES.slice(API_TYPES.indexOf('ListingCreationRequest: {'));
  const [, unionType] = requestType.match(new RegExp(`\\b${fieldName}\\??: ([^;]+);`));
  return unionType.match(/\w+/g);
}

// The app holds these choices because the document form must show them offline.
test.each([
  ['fuel', FUELS],
  ['transmission', TRANSMISSIONS],
  ['price_band', [...PRICE_BANDS, 'custom']],
])("the form's %s choices are the API's", (fieldName, choices) => {
  expect(choices).toEqual(listApiChoices(fieldName));
});
