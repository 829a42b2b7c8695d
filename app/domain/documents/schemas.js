/** Turns the document form's values into the API's DocumentDetails. */
import omit from 'lodash/omit';
import { z } from 'zod/v3';

import { isValidIdNumber, normalizeIdNumber } from '../identity';
import { FUELS } from '../listingForm';
import { PERSONAL_ID_TYPES } from '../profile';
import {
  createChoiceSchema,
  createMessage,
  createMoneySchema,
  createNumberSchema,
  createTextSchema,
  dateSchema,
  plateSchema,
} from '../schemas';
import { valuationSchema } from '../valuation';
import { getMaxYear, MIN_YEAR } from '../vehicleYears';
import { hasSameId, isValidPhone, normalizePhone } from './party';

export const PARTY_ID_TYPES = [...PERSONAL_ID_TYPES, 'NIT'];
export const VEHICLE_CLASSES = [
  'car',
  'suv',
  'offRoad',
  'motorcycle',
  'cargoTricycle',
  'motorTricycle',
  'quad',
  'minibus',
  'midibus',
  'bus',
  'truck',
  'dumpTruck',
  'tractorTruck',
];
export const SERVICE_TYPES = ['private', 'public', 'official', 'diplomatic', 'special'];
export const ARMOR_STATES = ['none', 'armored', 'removed'];
export const RESTAMPABLE_PARTS = ['engine', 'chassis', 'serial'];
export const LIEN_STATES = ['none', 'lifted', 'retained'];
export const AGENT_ROLES = ['buyer', 'seller', 'thirdParty'];

const CHOOSE_ONE = { errorMap: () => ({ message: createMessage('errors.choose_one') }) };

/** Line breaks and repeated spaces, as in pasted text, become one space. */
function createLineSchema(maxLength) {
  return createTextSchema(maxLength).transform((text) => text.replace(/\s+/g, ' '));
}

function createPartNumberSchema(maxLength) {
  return z
    .string()
    .transform((text) => text.replace(/\s/g, '').toUpperCase())
    .pipe(createTextSchema(maxLength));
}

function createIdShape(idType) {
  const message = createMessage(
    idType === 'NIT' ? 'errors.invalid_nit' : 'errors.invalid_id_number',
  );
  return {
    id_type: z.literal(idType),
    id_number: createTextSchema(32)
      .transform(normalizeIdNumber)
      .refine((idNumber) => isValidIdNumber(idType, idNumber), message),
  };
}

function createPersonalIdSchemas(shape) {
  return PERSONAL_ID_TYPES.map((idType) => z.object({ ...shape, ...createIdShape(idType) }));
}

const personSchema = z.discriminatedUnion(
  'id_type',
  createPersonalIdSchemas({ full_name: createLineSchema(80) }),
);

const contactShape = {
  address: createLineSchema(80),
  city: createLineSchema(40),
  phone: createTextSchema(32)
    .transform(normalizePhone)
    .refine(isValidPhone, createMessage('errors.invalid_phone')),
};

const partySchema = z
  .discriminatedUnion('id_type', [
    ...createPersonalIdSchemas({
      given_names: createLineSchema(60),
      first_surname: createLineSchema(60),
      second_surname: createLineSchema(60).nullable(),
      // Null unless the name parts were guessed from a full name.
      is_name_confirmed: z
        .boolean()
        .nullable()
        .refine((value) => value !== false, createMessage('errors.name_not_confirmed')),
      ...contactShape,
    }),
    z.object({
      ...createIdShape('NIT'),
      company_name: createLineSchema(100),
      representative: personSchema,
      ...contactShape,
    }),
  ])
  .transform((party) => ({ second_surname: null, ...omit(party, 'is_name_confirmed') }));

const vehicleSchema = z.object({
  make: createLineSchema(30),
  model: createLineSchema(40),
  year: z.lazy(() => createNumberSchema({ min: MIN_YEAR, max: getMaxYear(), format: String })),
  displacement: createNumberSchema({ min: 0, max: 30_000 }),
  color: createLineSchema(40),
  service_type: createChoiceSchema(SERVICE_TYPES),
  vehicle_class: createChoiceSchema(VEHICLE_CLASSES),
  body_type: createLineSchema(40),
  fuel: createChoiceSchema(FUELS),
  capacity: createNumberSchema({ min: 1, max: 99_999 }),
  engine_number: createPartNumberSchema(25),
  vin: createPartNumberSchema(17).nullable(),
  serial_number: createPartNumberSchema(25).nullable(),
  chassis_number: createPartNumberSchema(25),
  restamped_parts: z.array(z.enum(RESTAMPABLE_PARTS)),
  armor: createChoiceSchema(ARMOR_STATES),
  registration_city: createLineSchema(40),
});

const lienSchema = z.discriminatedUnion(
  'lien',
  [
    z.object({ lien: z.literal('none') }),
    z.object({ lien: z.enum(['lifted', 'retained']), lien_creditor: createLineSchema(60) }),
  ],
  CHOOSE_ONE,
);

const termsSchema = z
  .object({
    payment_terms: createLineSchema(300),
    km: valuationSchema.shape.km,
    delivery_date: dateSchema,
    penalty_percent: createNumberSchema({ min: 1, max: 50 }),
    signing_city: createLineSchema(40),
    signing_date: dateSchema,
  })
  .and(lienSchema);

const agentSchema = z.discriminatedUnion(
  'role',
  [
    z.object({ role: z.enum(['buyer', 'seller']) }),
    z.object({ role: z.literal('thirdParty'), person: personSchema }),
  ],
  CHOOSE_ONE,
);

function requireDifferentParties(schema) {
  return schema.refine(({ seller, buyer }) => !hasSameId(seller, buyer), {
    path: ['buyer', 'id_number'],
    message: createMessage('errors.same_party'),
  });
}

const priceSchema = createMoneySchema();

export const detailsSchema = requireDifferentParties(
  z.object({
    plate: plateSchema,
    price: priceSchema,
    seller: partySchema,
    buyer: partySchema,
    vehicle: vehicleSchema,
    terms: termsSchema,
    agent: agentSchema,
  }),
);

/** The form's steps in order, each with the schema that must pass to leave it. */
export const STEP_SCHEMAS = {
  plate: z.object({ plate: plateSchema }),
  seller: z.object({ seller: partySchema }),
  buyer: requireDifferentParties(z.object({ seller: partySchema, buyer: partySchema })),
  vehicle: z.object({ vehicle: vehicleSchema }),
  terms: z.object({ price: priceSchema, terms: termsSchema }),
  agent: z.object({ agent: agentSchema }),
  review: detailsSchema,
};

export const STEPS = Object.keys(STEP_SCHEMAS);

export function findFirstInvalidStep(values) {
  return STEPS.find((step) => !STEP_SCHEMAS[step].safeParse(values).success);
}

/** Returns `step`, or the first invalid step if that comes earlier. */
export function findReachableStep(step, values) {
  const invalidStep = findFirstInvalidStep(values);
  return STEPS.find((candidate) => candidate === step || candidate === invalidStep);
}
