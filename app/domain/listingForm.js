import pick from 'lodash/pick';
import { z } from 'zod/v3';

import { requeueExpiredPhotos } from './listingPhotos';
import { getPlateVehicleType } from './plate';
import {
  createChoiceSchema,
  createMessage,
  createMoneySchema,
  createOptionalTextSchema,
  dateSchema,
  optionSchema,
  plateSchema,
} from './schemas';
import { EMPTY_VALUATION, toYearOption, valuationSchema } from './valuation';

export const FUELS = ['gasoline', 'diesel', 'gas', 'hybrid', 'electric'];
export const TRANSMISSIONS = ['manual', 'automatic'];
export const DEBT_FIELD_NAMES = ['has_lien', 'has_unpaid_fines', 'has_unpaid_taxes'];
export const MAX_DESCRIPTION_LENGTH = 2000;
const MIN_ASKING_PRICE = 100_000;

/** The request fields that each step sets, in the order of the steps. */
const STEP_FIELD_NAMES = {
  plate: ['plate', 'model_id', 'year'],
  details: ['km', 'owner_count', 'accident_count', 'fuel', 'transmission', 'city_id'],
  photos: ['photo_ids', 'description'],
  papers: [...DEBT_FIELD_NAMES, 'soat_expires_on', 'roadworthiness_expires_on'],
  price: ['asking_price', 'price_band'],
};

export const STEPS = Object.keys(STEP_FIELD_NAMES);

/** The fields that are the same in the form, the request and the response. */
const UNCONVERTED_FIELD_NAMES = [
  'plate',
  'km',
  'owner_count',
  'accident_count',
  'fuel',
  'transmission',
  'description',
  'asking_price',
  ...DEBT_FIELD_NAMES,
];

export const EMPTY_LISTING_VALUES = {
  ...EMPTY_VALUATION,
  plate: '',
  fuel: 'gasoline',
  transmission: null,
  city: null,
  photos: [],
  description: '',
  has_lien: null,
  has_unpaid_fines: null,
  has_unpaid_taxes: null,
  soat_expires_on: '',
  roadworthiness_expires_on: '',
  price_band: 'balanced',
  asking_price: null,
};

const optionalDateSchema = z.preprocess((text) => text || null, dateSchema.nullable());

const STEP_SCHEMAS = {
  plate: valuationSchema
    .pick({ make: true, model: true, year: true })
    .extend({ plate: plateSchema })
    .refine(hasMatchingVehicleType, {
      path: ['model'],
      message: createMessage('errors.plate_type_mismatch'),
    }),
  details: valuationSchema.pick({ km: true, owner_count: true, accident_count: true }).extend({
    fuel: createChoiceSchema(FUELS),
    transmission: createChoiceSchema(TRANSMISSIONS),
    city: optionSchema,
  }),
  photos: z.object({
    photos: z
      .array(z.any())
      .min(1, createMessage('sell.photos.required'))
      .refine(
        (photos) => !photos.some((photo) => photo.errorCode),
        createMessage('sell.photos.resolveFailed'),
      ),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  }),
  papers: z.object({
    soat_expires_on: optionalDateSchema,
    roadworthiness_expires_on: optionalDateSchema,
  }),
};

const priceSchema = z.object({ asking_price: createMoneySchema({ min: MIN_ASKING_PRICE }) });

function hasMatchingVehicleType({ plate, model }) {
  const vehicleType = getPlateVehicleType(plate);
  return !vehicleType || !model || model.vehicle_type === vehicleType;
}

/** `prices` are the guide's, when it has any. */
export function getStepSchema(step, prices) {
  if (step !== 'price') return STEP_SCHEMAS[step];
  return z.preprocess((values) => resolvePrice(values, prices), priceSchema);
}

/** A chosen band follows the guide. Without a guide, the typed price is the only one. */
export function resolvePrice(values, prices) {
  const bandPrice = prices?.[values.price_band];
  return bandPrice
    ? { price_band: values.price_band, asking_price: bandPrice }
    : { price_band: 'custom', asking_price: values.asking_price };
}

/** `attr` is a server error's, such as "km" or "photo_ids.0". */
export function findStepOfField(attr) {
  return STEPS.find((step) => STEP_FIELD_NAMES[step].includes(attr?.split('.')[0]));
}

/**
 * Returns the `{ step, values }` of the form that the device stored, or null when it has no plate.
 * One stored without a known step opens at the first.
 */
export function restoreUnfinishedListing(unfinishedListing) {
  if (!unfinishedListing?.plate) return null;
  const { step, ...values } = unfinishedListing;
  return {
    step: STEPS.includes(step) ? step : STEPS[0],
    values: { ...values, photos: requeueExpiredPhotos(values.photos) },
  };
}

export function toFormValues(listing) {
  return {
    ...pick(listing, UNCONVERTED_FIELD_NAMES),
    make: { id: listing.make_id, name: listing.make_name },
    model: { id: listing.model_id, name: listing.model_name, vehicle_type: listing.vehicle_type },
    year: toYearOption(listing.year),
    city: listing.city,
    photos: listing.photos.map((photo) => ({ id: photo.id, uri: photo.thumbnail_url })),
    soat_expires_on: listing.soat_expires_on ?? '',
    roadworthiness_expires_on: listing.roadworthiness_expires_on ?? '',
    // A published price must not follow a guide that has changed since.
    price_band: listing.asking_price === null ? 'balanced' : 'custom',
  };
}

/** `listing` is the edited one, if any: while its price is unchanged, it keeps its band. */
export function toListingBody(values, listing) {
  const isPriceUnchanged = values.asking_price === listing?.asking_price;
  return {
    ...pick(values, UNCONVERTED_FIELD_NAMES),
    model_id: values.model.id,
    year: values.year.id,
    city_id: values.city.id,
    photo_ids: values.photos.map((photo) => photo.id),
    soat_expires_on: values.soat_expires_on || null,
    roadworthiness_expires_on: values.roadworthiness_expires_on || null,
    price_band: isPriceUnchanged ? listing.price_band : values.price_band,
  };
}
