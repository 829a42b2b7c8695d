import merge from 'lodash/merge';

import { createGenerationTime, mergeDocumentSets } from '../../app/domain/documents/documentSet';
import {
  applyPrefill,
  createEmptyValues,
  createIntroductionPrefill,
  createPartyFromProfile,
  createValuesFromDetails,
  findPlatePrefill,
} from '../../app/domain/documents/formValues';
import { formatPartyIdNumber, guessNameParts } from '../../app/domain/documents/party';
import { detailsSchema, findReachableStep } from '../../app/domain/documents/schemas';
import { COMPANY, DETAILS, DOCUMENT_SET, LONGEST_DETAILS } from '../fixtures/documents';

const LISTING = {
  plate: 'JKL427',
  make_name: 'Nissan',
  model_name: 'Kicks',
  year: 2021,
  km: 48300,
};
const CONTACT = { phone: '+573001234567', city_name: 'Cali', id_type: null, id_number: null };
const INTRODUCTION = {
  role: 'seller',
  amount: 39000000,
  vehicle: LISTING,
  seller: { ...CONTACT, full_name: 'Laura Gómez Rincón', id_type: 'CE', id_number: '456789' },
  buyer: { ...CONTACT, full_name: 'Andrés Muñoz' },
};
const NO_SOURCES = { listings: [], introductions: [], documentSets: [] };

function parseChanges(changes) {
  return detailsSchema.safeParse(merge(createValuesFromDetails(DETAILS), changes));
}

describe('detailsSchema', () => {
  test.each([
    ['two people', DETAILS],
    ['a company', { ...DETAILS, buyer: COMPANY }],
    ['the longest texts', LONGEST_DETAILS],
  ])('returns the details with %s unchanged after a round trip', (_, details) => {
    expect(detailsSchema.parse(createValuesFromDetails(details))).toEqual(details);
  });

  test.each([
    [{ plate: 'jkl-427' }],
    [{ seller: { id_number: '1.020.304.050' } }],
    [{ seller: { phone: '+57 300 123 4567' } }],
    [{ seller: { phone: '57 3001234567' } }],
    [{ seller: { address: ' Cra. 7\n#  45-10 ' } }],
    [{ vehicle: { vin: '3n8 cp5hd1 ml123456' } }],
    [{ terms: { lien_creditor: 'Left from another choice' } }],
  ])('reads %j as the clean input', (changes) => {
    expect(parseChanges(changes).data).toEqual(DETAILS);
  });

  test.each([
    [{ price: 0 }, 'price', 'out_of_range'],
    [{ seller: { address: ' ' } }, 'seller.address', 'required'],
    [{ seller: { second_surname: '' } }, 'seller.second_surname', 'required'],
    [{ seller: { id_number: '10A0304' } }, 'seller.id_number', 'invalid_id_number'],
    [{ seller: { phone: '300 123' } }, 'seller.phone', 'invalid_phone'],
    [{ seller: { is_name_confirmed: false } }, 'seller.is_name_confirmed', 'name_not_confirmed'],
    [{ buyer: { id_number: '1.020.304.050' } }, 'buyer.id_number', 'same_party'],
    [{ buyer: { ...COMPANY, id_number: '9001' } }, 'buyer.id_number', 'invalid_nit'],
    [{ vehicle: { year: 1969 } }, 'vehicle.year', 'out_of_range'],
    [{ vehicle: { vin: '' } }, 'vehicle.vin', 'required'],
    [{ terms: { lien: null } }, 'terms.lien', 'choose_one'],
    [{ terms: { lien: 'lifted' } }, 'terms.lien_creditor', 'required'],
    [{ agent: { role: 'thirdParty' } }, 'agent.person.full_name', 'required'],
  ])('refuses %j at %s', (changes, expectedPath, expectedCode) => {
    const [{ path, message }] = parseChanges(changes).error.issues;

    expect([path.join('.'), JSON.parse(message).key]).toEqual([
      expectedPath,
      `errors.${expectedCode}`,
    ]);
  });

  test('accepts letters in a passport number', () => {
    const { data } = parseChanges({ seller: { id_type: 'PAS', id_number: 'ab 123456' } });

    expect(data.seller.id_number).toBe('AB123456');
  });

  test('a draft does not resume past an invalid step', () => {
    const values = { ...createValuesFromDetails(DETAILS), price: null };

    expect(findReachableStep('review', values)).toBe('terms');
  });
});

describe('party', () => {
  test.each([
    ['Laura Gómez', ['Laura', 'Gómez', '']],
    ['María José Muñoz Peña', ['María José', 'Muñoz', 'Peña']],
    ['Juan de la Hoz del Río', ['Juan', 'de la Hoz', 'del Río']],
  ])('guesses the parts of %s', (fullName, expectedParts) => {
    expect(Object.values(guessNameParts(fullName))).toEqual(expectedParts);
  });

  test.each([
    ['CC', '1020304050', '1.020.304.050'],
    ['CE', '012345', '012345'],
    ['NIT', '9001234568', '900.123.456-8'],
    ['PAS', 'AB123456', 'AB123456'],
  ])('formats %s %s', (idType, idNumber, expectedText) => {
    expect(formatPartyIdNumber({ id_type: idType, id_number: idNumber })).toBe(expectedText);
  });
});

describe('prefill', () => {
  test('an introduction fills the vehicle, the price and both parties', () => {
    expect(
      applyPrefill(createEmptyValues(), createIntroductionPrefill(INTRODUCTION)),
    ).toMatchObject({
      plate: 'JKL427',
      price: 39000000,
      vehicle: { make: 'Nissan', model: 'Kicks', year: 2021 },
      seller: { first_surname: 'Gómez', id_type: 'CE', id_number: '456789' },
      buyer: { given_names: 'Andrés', id_number: '', is_name_confirmed: false },
    });
  });

  test('a failed introduction fills nothing', () => {
    expect(createIntroductionPrefill({ amount: 1, vehicle: null })).toEqual({});
  });

  test('typed values are kept', () => {
    const values = { ...createEmptyValues(), price: 38000000 };

    expect(applyPrefill(values, createIntroductionPrefill(INTRODUCTION)).price).toBe(38000000);
  });

  test('a party with an ID number is left whole', () => {
    const values = merge(createEmptyValues(), { buyer: { id_number: '555555' } });

    expect(applyPrefill(values, createIntroductionPrefill(INTRODUCTION)).buyer.given_names).toBe(
      '',
    );
  });

  test('an earlier set gives the licence details but no party', () => {
    const prefill = findPlatePrefill('JKL427', { ...NO_SOURCES, documentSets: [DOCUMENT_SET] });

    expect(prefill).toEqual({ vehicle: DETAILS.vehicle });
  });

  test('an own listing gives the mileage', () => {
    expect(findPlatePrefill('JKL427', { ...NO_SOURCES, listings: [LISTING] }).terms.km).toBe(48300);
  });

  test('an introduction that an operator only oversees gives nothing', () => {
    const introductions = [{ ...INTRODUCTION, role: 'operator' }];

    expect(findPlatePrefill('JKL427', { ...NO_SOURCES, introductions })).toBeNull();
  });

  test("the user's party comes from an earlier set when there is one", () => {
    const party = createPartyFromProfile({ id_type: 'CC', id_number: '1020304050' }, [
      DOCUMENT_SET,
    ]);

    expect(party.address).toBe('Cra. 7 # 45-10');
  });
});

describe('history', () => {
  const correction = { ...DOCUMENT_SET, generated_at: '2026-06-02T15:00:00.000Z' };

  test('the same version in another time zone counts as backed up', () => {
    const serverSet = { ...DOCUMENT_SET, generated_at: '2026-06-01T10:00:00-05:00' };

    const sets = mergeDocumentSets({ deviceSets: [DOCUMENT_SET], serverSets: [serverSet] });

    expect(sets).toEqual([{ ...serverSet, isBackedUp: true }]);
  });

  test('a correction hides its older backup', () => {
    const sets = mergeDocumentSets({ deviceSets: [correction], serverSets: [DOCUMENT_SET] });

    expect(sets).toEqual([{ ...correction, isBackedUp: false }]);
  });

  test('a correction is later than a set from a clock that ran ahead', () => {
    const generationTime = createGenerationTime({ generated_at: '2999-01-01T00:00:00.000Z' });

    expect(generationTime).toBe('2999-01-01T00:00:00.001Z');
  });
});
