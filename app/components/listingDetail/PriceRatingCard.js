import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../design-system/tokens';
import { formatPesosInMillions } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { Caption, Card, Column, Heading, Row, Text } from '../base';

// Ratios to the balanced price. The scale's thirds meet at the ratings' limits, 0.97 and 1.06.
const SCALE_START = 0.88;
const SCALE_END = 1.15;
const SEGMENT_COLORS = { good: 'successFill', fair: 'successSoftFill', high: 'warningFill' };
const BAR_HEIGHT = 6;
const MARKER_SIZE = 18;

export function PriceRatingCard({ listing }) {
  const { t } = useTranslation();
  const { fast, balanced, patient } = listing.guide_prices;
  const ratio = listing.asking_price / balanced;
  const position = clamp((ratio - SCALE_START) / (SCALE_END - SCALE_START), 0, 1);
  const percent = Math.round(Math.abs(ratio - 1) * 100);
  const direction = ratio < 1 ? 'below' : 'above';

  return (
    <Card>
      <Row gap="xs" wrap justify="space-between">
        <Heading variant="bodyStrong">{t('explore.guide.title')}</Heading>
        <Caption>
          {percent === 0
            ? t('explore.guide.equal')
            : t(`explore.guide.${direction}`, { percent: formatPercent(percent) })}
        </Caption>
      </Row>
      <Row aria-hidden gap="xs" align="flex-start" style={styles.scale}>
        {Object.entries(SEGMENT_COLORS).map(([rating, color]) => (
          <Column key={rating} flex={1} gap="sm">
            <View style={[styles.segment, { backgroundColor: colors[color] }]} />
            <Text
              variant={rating === listing.price_rating ? 'captionStrong' : 'caption'}
              color={rating === listing.price_rating ? 'text' : 'secondaryText'}
              align="center"
            >
              {t(`explore.guide.segments.${rating}`)}
            </Text>
          </Column>
        ))}
        <View style={[styles.marker, { left: `${position * 100}%` }]} />
      </Row>
      <Caption>
        {t('explore.guide.range', {
          balanced: formatPesosInMillions(balanced),
          fast: formatPesosInMillions(fast),
          patient: formatPesosInMillions(patient),
        })}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { marginTop: BAR_HEIGHT },
  segment: { height: BAR_HEIGHT, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
});
