import { isExists } from 'date-fns/isExists';

// Colombia has no daylight saving time.
const BOGOTA_UTC_OFFSET_MS = -5 * 60 * 60 * 1000;
const TYPED_DATE_PATTERN = /^(\d{1,2})[/.\s-](\d{1,2})[/.\s-](\d{4})$/;

/** Returns the "YYYY-MM-DD" date in Bogotá at `instant`. */
export function getBogotaDate(instant = new Date()) {
  return new Date(new Date(instant).getTime() + BOGOTA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Reads a day-first date and returns "YYYY-MM-DD", or null when it is not a calendar date. */
export function parseTypedDate(text) {
  const [, day, month, year] = TYPED_DATE_PATTERN.exec(text.trim()) ?? [];
  if (!year || !isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function isIsoDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text);
}

/** Formats "2027-01-08" as "08/01/2027". */
export function formatNumericDate(isoDate) {
  return isoDate.split('-').reverse().join('/');
}

/** Adds the slashes that a numeric keypad lacks: "0801" becomes "08/01". */
export function insertDateSeparators(text) {
  return text.replace(/^(\d{2})(\d)/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d)/, '$1/$2');
}

export function isSameMonth(firstIsoDate, secondIsoDate) {
  return firstIsoDate.slice(0, 7) === secondIsoDate.slice(0, 7);
}
