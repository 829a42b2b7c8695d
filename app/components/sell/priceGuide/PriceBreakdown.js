import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../../domain/money';
import { formatKm, formatPercent } from '../../../domain/numbers';
import { formatDate } from '../../../i18n/dates';
import { Caption, Card, DetailRow, Divider, Heading } from '../../base';

export function PriceBreakdown({ guide: { factors, sources }, vehicle }) {
  const { t } = useTranslation();

  function formatAdjustment(factor) {
    const percent = Math.round((1 - factor) * 1000) / 10;
    if (percent === 0) return t('sell.guide.noAdjustment');
    return `− ${formatPercent(percent, Number.isInteger(percent) ? 0 : 1)}`;
  }

  return (
    <Card gap="sm">
      <Heading variant="bodyStrong">{t('sell.guide.breakdown')}</Heading>
      <DetailRow
        label={t('sell.guide.median', { count: sources.length })}
        value={formatPesos(factors.median_price)}
      />
      <DetailRow
        label={t('sell.guide.owners', { count: vehicle.owner_count })}
        value={formatAdjustment(factors.owner_factor)}
      />
      <DetailRow
        label={t('sell.guide.accidents', { count: vehicle.accident_count })}
        value={formatAdjustment(factors.accident_factor)}
      />
      <DetailRow
        label={
          factors.excess_km > 0
            ? t('sell.guide.excessKm', { km: formatKm(factors.excess_km) })
            : t('sell.guide.expectedKm')
        }
        value={formatAdjustment(factors.km_factor)}
      />
      <Divider />
      <Heading variant="captionStrong">{t('sell.guide.sources')}</Heading>
      {sources.map(({ source, median_price: price, updated_at: date }) => (
        <DetailRow
          key={source}
          label={`${source}\n${formatDate(date)}`}
          value={formatPesos(price)}
        />
      ))}
      <Divider />
      <Caption>{t('sell.guide.disclaimer')}</Caption>
    </Card>
  );
}
