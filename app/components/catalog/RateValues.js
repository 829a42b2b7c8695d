import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { formatRateValue } from '../../domain/regulatoryRates';
import { formatDate, getMonthName } from '../../i18n/dates';
import { Caption, Column, Icon, ListRow, Row, Tag, Text, Touchable } from '../base';

export function CurrentRatePanel({ rate, isOutdated, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.panel}>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="title">
          {formatRateValue(rate)}
          {rate.kind === 'usuryCap' && <Caption>{` ${t('catalog.effectiveAnnual')}`}</Caption>}
        </Text>
        <Tag
          tone={isOutdated ? 'warning' : 'success'}
          label={t(isOutdated ? 'catalog.outdatedRate' : 'catalog.currentRate')}
        />
      </Row>
      <Row align="flex-end">
        <Column flex={1}>
          <Text variant="label">{describePeriod(rate, t)}</Text>
          <Caption>{rate.source}</Caption>
        </Column>
        <Icon icon={Pencil} size={16} color="secondaryText" />
      </Row>
    </Touchable>
  );
}

/** A scheduled or a past rate. */
export function RateRow({ rate, isScheduled, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatRateValue(rate)}
      subtitle={describePeriod(rate, t)}
      trailing={
        <Tag
          tone={isScheduled ? 'brand' : 'neutral'}
          label={t(isScheduled ? 'catalog.scheduledRate' : 'catalog.pastRate')}
        />
      }
      onPress={onPress}
    />
  );
}

function describePeriod({ kind, effective_date: date }, t) {
  if (kind !== 'usuryCap') return t('catalog.sinceDate', { date: formatDate(date) });
  const [year, month] = date.split('-');
  return t('catalog.duringMonth', { month: getMonthName(Number(month)), year });
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
