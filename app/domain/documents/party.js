import { formatWholeNumber } from '../numbers';

const NIT_LENGTH = 9;
// A particle belongs to the word that follows it: "de la Hoz" is one surname.
const NAME_PART_PATTERN = /(?:(?:de|del|la|las|los|san)\s+)*\S+/gi;

export function getPartyName(party) {
  return (
    party.company_name ??
    [party.given_names, party.first_surname, party.second_surname].filter(Boolean).join(' ')
  );
}

export function hasSameId(first, second) {
  return first.id_type === second.id_type && first.id_number === second.id_number;
}

/** A tenth digit of a NIT is its check digit, written after a hyphen. */
export function formatPartyIdNumber({ id_type: idType, id_number: idNumber }) {
  if (idType === 'PAS' || idNumber.startsWith('0')) return idNumber;
  if (idType === 'NIT' && idNumber.length > NIT_LENGTH) {
    return `${formatWholeNumber(idNumber.slice(0, NIT_LENGTH))}-${idNumber.slice(NIT_LENGTH)}`;
  }
  return formatWholeNumber(idNumber);
}

/** Returns E.164. A number without a country code is Colombian. */
export function normalizePhone(text) {
  const bareText = text.replace(/[\s().-]/g, '');
  return bareText.startsWith('+') ? bareText : `+57${bareText.replace(/^57(?=\d{10}$)/, '')}`;
}

export function isValidPhone(phone) {
  return /^\+(57[36]\d{9}|(?!57)\d{7,15})$/.test(phone);
}

/** Assumes two surnames from three parts up. The user must confirm the result. */
export function guessNameParts(fullName) {
  const parts = fullName.match(NAME_PART_PATTERN) ?? [];
  const givenNameCount = Math.max(1, parts.length - 2);
  const [firstSurname = '', secondSurname = ''] = parts.slice(givenNameCount);
  return {
    given_names: parts.slice(0, givenNameCount).join(' '),
    first_surname: firstSurname,
    second_surname: secondSurname,
  };
}
