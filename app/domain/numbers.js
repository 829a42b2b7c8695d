const UNIT_PATTERN = /\$|cop|pesos|km|\s/gi;
const ZERO_CENTS_PATTERN = /[.,'’]0{0,2}$/;
const WHOLE_NUMBER_PATTERN = /^(\d{1,15}|\d{1,3}([.,'’]\d{3}){1,4})$/;
const UNFINISHED_GROUP_PATTERN = /[.,'’]\d{0,2}$/;

/** Formats 45000000 as "45.000.000". Hermes' Intl varies by device, so it is not used. */
export function formatWholeNumber(value) {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatDecimal(value, fractionDigits = 2) {
  return value.toFixed(fractionDigits).replace('.', ',');
}

export function formatPercent(value, fractionDigits = 0) {
  return `${formatDecimal(value, fractionDigits)}\u00A0%`;
}

export function formatKm(km) {
  return `${formatWholeNumber(km)}\u00A0km`;
}

/** Reads a whole number as Colombians write it. Returns null if empty and NaN if ambiguous. */
export function parseWholeNumber(text) {
  const bareText = text.replace(UNIT_PATTERN, '');
  if (bareText === '') return null;
  const wholeText = bareText.replace(ZERO_CENTS_PATTERN, '');
  return WHOLE_NUMBER_PATTERN.test(wholeText) ? Number(wholeText.replace(/\D/g, '')) : NaN;
}

/** Reads "1,5", "1.5" or "1,5 %". Returns null if empty and NaN if it is no number. */
export function parseDecimal(text) {
  const bareText = text.replace(/[%\s]/g, '').replace(',', '.');
  if (bareText === '') return null;
  return /^(\d+\.?\d*|\.\d+)$/.test(bareText) ? Number(bareText) : NaN;
}

/**
 * Returns the `{ text, value }` of a whole-number input after an edit.
 * One keystroke in formatted text regroups its digits; any other edit is read strictly.
 */
export function applyWholeNumberEdit({ previousText, nextText, format }) {
  const wasFormatted = previousText === format(parseWholeNumber(previousText));
  const isKeystroke =
    isWithoutOneCharacter(previousText, nextText, /./) ||
    isWithoutOneCharacter(nextText, previousText, /\d/);
  const text = wasFormatted && isKeystroke ? nextText.replaceAll('.', '') : nextText;

  const value = parseWholeNumber(text);
  if (value === null) return { text: '', value };
  const isUnfinished = Number.isNaN(value) || UNFINISHED_GROUP_PATTERN.test(text);
  return { text: isUnfinished ? text : format(value), value };
}

function isWithoutOneCharacter(longerText, shorterText, characterPattern) {
  return [...longerText].some(
    (character, index) =>
      characterPattern.test(character) &&
      longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
}
