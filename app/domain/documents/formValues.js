/** The document form's initial values, and what fills them in. */
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import merge from 'lodash/merge';

import { getBogotaDate } from '../dates';
import { formatPhone } from '../identity';
import { guessNameParts, hasSameId } from './party';

const CUSTOMARY_PENALTY_PERCENT = 10;
const EMPTY_PERSON = { full_name: '', id_type: 'CC', id_number: '' };
const EMPTY_PARTY = {
  id_type: 'CC',
  id_number: '',
  given_names: '',
  first_surname: '',
  second_surname: '',
  is_name_confirmed: null,
  company_name: '',
  representative: EMPTY_PERSON,
  address: '',
  city: '',
  phone: '',
};

export function createEmptyValues() {
  const today = getBogotaDate();
  return {
    plate: '',
    price: null,
    seller: createPartyValues(),
    buyer: createPartyValues(),
    vehicle: {
      make: '',
      model: '',
      year: null,
      displacement: null,
      color: '',
      service_type: 'private',
      vehicle_class: null,
      body_type: '',
      fuel: null,
      capacity: null,
      engine_number: '',
      vin: '',
      serial_number: '',
      chassis_number: '',
      restamped_parts: [],
      armor: 'none',
      registration_city: '',
    },
    terms: {
      payment_terms: '',
      km: null,
      delivery_date: today,
      lien: null,
      lien_creditor: '',
      penalty_percent: CUSTOMARY_PENALTY_PERCENT,
      signing_city: '',
      signing_date: today,
    },
    agent: { role: null, person: { ...EMPTY_PERSON } },
  };
}

function createPartyValues(party = {}) {
  return merge({}, EMPTY_PARTY, party, { phone: formatPhone(party.phone ?? '') });
}

/** The values with which a generated set is corrected. */
export function createValuesFromDetails(details) {
  return merge(createEmptyValues(), details, {
    seller: createPartyValues(details.seller),
    buyer: createPartyValues(details.buyer),
  });
}

function createPartyFromContact({ full_name, id_type, id_number, city_name, phone }) {
  return createPartyValues({
    ...guessNameParts(full_name),
    is_name_confirmed: false,
    id_type: id_type ?? EMPTY_PARTY.id_type,
    id_number: id_number ?? '',
    city: city_name ?? '',
    phone,
  });
}

/** Prefers the user's party in an earlier set, which has an address and confirmed name parts. */
export function createPartyFromProfile(user, documentSets) {
  const earlierParty = documentSets
    .flatMap(({ details }) => [details.seller, details.buyer])
    .find((party) => hasSameId(party, user));
  if (earlierParty) return createPartyValues(earlierParty);
  return createPartyFromContact({
    ...user,
    city_name: user.city?.name,
    phone: user.phone || user.unverified_phone,
  });
}

/** Takes one of the user's listings, or an introduction's `vehicle`. */
function createVehiclePrefill({ plate, make_name, model_name, year, km, fuel, vehicle_type }) {
  // "car" covers automóvil, camioneta and campero, which only the licence tells apart.
  const vehicleClass = vehicle_type === 'motorcycle' ? 'motorcycle' : undefined;
  return {
    plate,
    vehicle: { make: make_name, model: model_name, year, fuel, vehicle_class: vehicleClass },
    terms: { km },
  };
}

/** A failed introduction has no vehicle or parties, and a deleted party is null. */
export function createIntroductionPrefill({ vehicle, amount, seller, buyer }) {
  if (!vehicle) return {};
  return {
    ...createVehiclePrefill(vehicle),
    price: amount,
    seller: seller ? createPartyFromContact(seller) : undefined,
    buyer: buyer ? createPartyFromContact(buyer) : undefined,
  };
}

/** Takes the seller's own listing and its consignment. Either is missing if it did not load. */
export function createConsignmentPrefill({ listing, consignment }) {
  return {
    ...(listing && createVehiclePrefill(listing)),
    price: consignment?.sale_price ?? undefined,
  };
}

/** Returns what the user's own records say about `plate`, or null. Later sources take priority. */
export function findPlatePrefill(plate, { listings, introductions, documentSets }) {
  const introduction = introductions.find(
    ({ role, vehicle }) => role !== 'operator' && vehicle?.plate === plate,
  );
  const documentSet = documentSets.find(({ details }) => details.plate === plate);
  const prefills = [
    ...listings.filter((listing) => listing.plate === plate).map(createVehiclePrefill),
    introduction && createIntroductionPrefill(introduction),
    documentSet && { vehicle: documentSet.details.vehicle },
  ].filter(Boolean);
  return prefills.length > 0 ? merge({}, ...prefills) : null;
}

function fillUntouched(value, emptyValue, prefill) {
  if (prefill === undefined) return value;
  if (!isPlainObject(value)) return isEqual(value, emptyValue) ? prefill : value;
  return mapValues(value, (item, key) => fillUntouched(item, emptyValue[key], prefill[key]));
}

/** Keeps everything typed. A party with an ID number may be someone else, so it is left whole. */
export function applyPrefill(values, prefill) {
  return fillUntouched(values, createEmptyValues(), {
    ...prefill,
    seller: values.seller.id_number ? undefined : prefill.seller,
    buyer: values.buyer.id_number ? undefined : prefill.buyer,
  });
}
