import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { getBogotaDate } from '../../domain/dates';
import { formatRateValue, isFeeOutdated } from '../../domain/regulatoryRates';
import { formatDate } from '../../i18n/dates';
import { Caption, ListGroup, ListRow, Notice, Text } from '../base';

/** The rates behind a transfer cost, with their dates and sources. */
export function TransferRates({ rates: { fee, withholding } }) {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup title={t('catalog.ratesUsed')}>
        {[fee, withholding].map((rate) => (
          <ListRow
            key={rate.kind}
            title={t(`catalog.rateKinds.${rate.kind}`)}
            subtitle={`${rate.source}\n${t('catalog.sinceDate', { date: formatDate(rate.effective_date) })}`}
            trailing={<Text variant="bodyStrong">{formatRateValue(rate)}</Text>}
          />
        ))}
      </ListGroup>
      {isFeeOutdated(fee, getBogotaDate()) && (
        <Notice tone="warning" icon={CalendarClock} message={t('catalog.feeFromEarlierYear')} />
      )}
      <Caption>{t('catalog.transferDisclaimer')}</Caption>
    </>
  );
}
