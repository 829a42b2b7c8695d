import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../../design-system/largeText';
import { spacing } from '../../../design-system/tokens';
import { formatPesos } from '../../../domain/money';
import { PRICE_BANDS } from '../../../domain/valuation';
import { Caption, Card, Column, IconWell, Row, Text } from '../../base';
import { Skeleton, SkeletonGroup } from '../../feedback';

const BAND_ICONS = { fast: Zap, balanced: Scale, patient: Hourglass };

/** The three suggested prices. With `onSelect` they are a choice. */
export function PriceBands({ prices, selectedBand, onSelect }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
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
              <View style={!hasLargeText && styles.titleRow}>
                <Text variant="bodyStrong">{t(`sell.guide.${band}`)}</Text>
                <Text variant="subheading">{formatPesos(prices[band])}</Text>
              </View>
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

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
