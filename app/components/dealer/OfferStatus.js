import { useTranslation } from 'react-i18next';

import { getBogotaDate } from '../../domain/dates';
import { formatDate } from '../../i18n/dates';
import { Caption, Tag } from '../base';

/** An open offer's last valid day, or the status of one that has ended. */
export function OfferStatus({ offer }) {
  const { t } = useTranslation();
  const status = offer.is_withdrawn ? 'withdrawn' : offer.status;
  const validUntil = offer.valid_until;
  if (status !== 'open') {
    const tone = status === 'chosen' ? 'success' : 'neutral';
    return <Tag label={t(`dealer.offerStatuses.${status}`)} tone={tone} />;
  }
  if (validUntil === getBogotaDate()) return <Tag label={t('dealer.validToday')} tone="warning" />;
  return <Caption>{t('dealer.validUntil', { date: formatDate(validUntil) })}</Caption>;
}
