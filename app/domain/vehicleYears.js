import { getBogotaDate } from './dates';

export const MIN_YEAR = 1970;

/** Next year's models are already on sale. */
export function getMaxYear() {
  return Number(getBogotaDate().slice(0, 4)) + 1;
}
