import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import SearchX from 'lucide-react-native/icons/search-x';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { formatKm, formatPercent } from '../../domain/numbers';
import { PRICE_BANDS } from '../../domain/valuation';
import { formatDate } from '../../i18n/dates';
import {
  Caption,
  Card,
  Column,
  DetailRow,
  Divider,
  Heading,
  IconWell,
  Notice,
  Row,
  Text,
} from '../base';
import { Skeleton, SkeletonGroup } from '../feedback';

const BAND_ICONS = { fast: Zap, balanced: Scale, patient: Hourglass };

/** The three suggested prices. With `onSelect` they are a choice. */
export function PriceBands({ prices, selectedBand, onSelect }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role={onSelect && 'radiogroup'} aria-label={onSelect && t('sell.guide.title')}>
      {PRICE_BANDS.map((band) => (
        <Card
          key={band}
          isSelected={band === selectedBand}
          {...(onSelect && {
            role: 'radio',
            'aria-checked': band === selectedBand,
            onPress: () => onSelect(band),
          })}
        >
          <Row>
            <IconWell icon={BAND_ICONS[band]} />
            <Column flex={1}>
              <Row justify="space-between" wrap style={styles.bandTitle}>
                <Text variant="bodyStrong">{t(`sell.guide.${band}`)}</Text>
                <Text variant="subheading">{formatPesos(prices[band])}</Text>
              </Row>
              <Caption>{t(`sell.guide.${band}Hint`)}</Caption>
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

export function PriceBandsSkeleton() {
  return (
    <SkeletonGroup>
      {PRICE_BANDS.map((band) => (
        <Card key={band}>
          <Row>
            <Skeleton width={44} height={44} radius="control" />
            <Column flex={1} gap="sm">
              <Skeleton height={16} />
              <Skeleton width="50%" />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Says why `guide` suggests no price. */
export function NoPriceNotice({ guide }) {
  const { t } = useTranslation();
  const cause = guide.sources.length === 0 ? 'noReference' : 'zeroPrice';
  return (
    <Notice
      tone="warning"
      icon={SearchX}
      title={t(`sell.guide.${cause}`)}
      message={t(`sell.guide.${cause}Message`)}
    />
  );
}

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

const styles = StyleSheet.create({ bandTitle: { rowGap: 0, columnGap: spacing.sm } });
