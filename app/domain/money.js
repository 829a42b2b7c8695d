import { formatDecimal, formatWholeNumber } from './numbers';

export const MAX_MONEY_AMOUNT = 100_000_000_000;

/** Formats 74500000 as "$ 74.500.000", with a no-break space. */
export function formatPesos(amount) {
  return `$\u00A0${formatWholeNumber(amount)}`;
}

/** Formats 71400000 as "$ 71,4 M". */
export function formatPesosInMillions(amount) {
  return `$\u00A0${formatDecimal(amount / 1_000_000, 1).replace(/,0$/, '')}\u00A0M`;
}

/** Keeps each "$" of a text from the server on the line of its amount. */
export function joinPesoSigns(text) {
  return text.replaceAll('$ ', '$\u00A0');
}
