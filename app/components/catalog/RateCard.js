import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getBogotaDate } from '../../domain/dates';
import { findCurrentRate, formatRateValue, isFeeOutdated } from '../../domain/regulatoryRates';
import { formatDate, getMonthName } from '../../i18n/dates';
import { Card, Column, Divider, IconButton, ListRow, Notice, SectionHeader, Tag } from '../base';

const SHOWN_RATE_COUNT = 4;

/** The latest `rates` of one kind, newest first. `onEdit` gets a saved rate or a new one. */
export function RateCard({ kind, rates, onEdit }) {
  const { t } = useTranslation();
  const today = getBogotaDate();
  const currentRate = findCurrentRate(rates, today);
  const title = t(`catalog.rateKinds.${kind}`);

  function addRate() {
    onEdit({ kind, value: null, effective_date: today, source: rates[0]?.source ?? '' });
  }

  return (
    <Card>
      <SectionHeader
        title={title}
        subtitle={t(`catalog.rateUses.${kind}`)}
        trailing={
          <IconButton
            icon={Plus}
            variant="filled"
            label={t('catalog.addRate', { title })}
            onPress={addRate}
          />
        }
      />
      {!currentRate && (
        <Notice tone="warning" icon={TriangleAlert} message={t('catalog.noCurrentRate')} />
      )}
      {currentRate && isFeeOutdated(currentRate, today) && (
        <Notice tone="warning" icon={TriangleAlert} message={t('catalog.outdatedFee')} />
      )}
      <Column>
        {rates.slice(0, SHOWN_RATE_COUNT).map((rate) => (
          <Fragment key={rate.id}>
            <Divider />
            <ListRow
              title={formatRateValue(rate)}
              subtitle={describePeriod(rate, t)}
              trailing={<StatusTag rate={rate} isCurrent={rate === currentRate} today={today} />}
              onPress={() => onEdit(rate)}
            />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

function StatusTag({ rate, isCurrent, today }) {
  const { t } = useTranslation();
  if (isCurrent) return <Tag tone="success" label={t('catalog.currentRate')} />;
  if (rate.effective_date > today) return <Tag tone="brand" label={t('catalog.scheduledRate')} />;
  return <Tag label={t('catalog.pastRate')} />;
}

function describePeriod({ kind, effective_date: date }, t) {
  if (kind !== 'usuryCap') return t('catalog.sinceDate', { date: formatDate(date) });
  const [year, month] = date.split('-');
  return t('catalog.duringMonth', { month: getMonthName(Number(month)), year });
}
