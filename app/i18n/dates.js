import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getBogotaDate, isIsoDate } from '../domain/dates';
import { i18n } from '.';

const MAX_RELATIVE_DAY_COUNT = 90;

/** Formats a "YYYY-MM-DD" date or an instant as "8 de enero", with the year unless it is current. */
export function formatDate(value) {
  const [year, month, day] = (isIsoDate(value) ? value : getBogotaDate(value)).split('-');
  const key = getBogotaDate().startsWith(year) ? 'common.dayAndMonth' : 'common.fullDate';
  return i18n.t(key, { day: Number(day), month: getMonthName(Number(month)), year });
}

/** `month` runs from 1 to 12. */
export function getMonthName(month) {
  return i18n.t('common.months', { returnObjects: true })[month - 1];
}

/** Formats an instant as "Hace 5 minutos". */
export function formatTimeAgo(instant) {
  const now = Date.now();
  const dayCount = differenceInDays(now, instant);
  const hourCount = differenceInHours(now, instant);
  const minuteCount = differenceInMinutes(now, instant);
  if (dayCount > MAX_RELATIVE_DAY_COUNT) return formatDate(instant);
  if (dayCount > 0) return i18n.t('common.daysAgo', { count: dayCount });
  if (hourCount > 0) return i18n.t('common.hoursAgo', { count: hourCount });
  if (minuteCount > 0) return i18n.t('common.minutesAgo', { count: minuteCount });
  return i18n.t('common.justNow');
}
