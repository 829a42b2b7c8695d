const ID_NUMBER_PATTERNS = {
  CC: /^\d{5,10}$/,
  CE: /^\d{5,10}$/,
  NIT: /^\d{9,10}$/,
  PAS: /^[A-Z0-9]{5,16}$/,
};
const NAME_PARTICLES = ['de', 'del', 'la', 'las', 'los', 'y'];

export function normalizeIdNumber(text) {
  return text.replace(/[\s.,'-]/g, '').toUpperCase();
}

export function isValidIdNumber(idType, idNumber) {
  return ID_NUMBER_PATTERNS[idType].test(idNumber);
}

/** Formats a Colombian E.164 number as "300 123 4567". Other numbers are returned unchanged. */
export function formatPhone(phone) {
  return phone.replace(/^\+57(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

/** Returns "AV" for "Autos del Valle". */
export function getInitials(name) {
  const words = name.split(/\s+/).filter((word) => word && !NAME_PARTICLES.includes(word));
  return words
    .slice(0, 2)
    .map(([initial]) => initial.toUpperCase())
    .join('');
}
