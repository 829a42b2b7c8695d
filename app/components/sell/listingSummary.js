import { formatPesos } from '../../domain/money';
import { isForSale } from '../../domain/myListing';
import { i18n } from '../../i18n';

/** "$ 74.500.000 · 4 días" */
export function formatPriceAndDaysLive(listing) {
  if (listing.asking_price === null) return i18n.t('sell.noPriceYet');
  const price = formatPesos(listing.asking_price);
  if (!isForSale(listing)) return price;
  return `${price} · ${i18n.t('sell.daysLive', { count: listing.days_live })}`;
}
