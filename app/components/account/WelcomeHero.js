import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { Avatar, Caption, Column, Gradient, Row, Tag, Text } from '../base';
import { RoadIllustration } from './RoadIllustration';

const EXAMPLE_BID_AMOUNT = 71_200_000;

/** A decorative picture of an anonymous bid on a vehicle. It grows into the free height. */
export function WelcomeHero() {
  const { t } = useTranslation();
  return (
    <Gradient aria-hidden style={styles.hero}>
      <View style={styles.illustration}>
        <RoadIllustration />
      </View>
      <Row gap="sm" style={styles.bid}>
        <Avatar size={36} />
        <Column>
          <Caption allowFontScaling={false}>{t('account.welcomeBidder')}</Caption>
          <Text variant="bodyStrong" allowFontScaling={false}>
            {formatPesos(EXAMPLE_BID_AMOUNT)}
          </Text>
        </Column>
      </Row>
      <Tag
        isOnPhoto
        allowFontScaling={false}
        tone="success"
        icon={TrendingDown}
        label={t('account.welcomeRating')}
        style={styles.rating}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 196, overflow: 'hidden', borderRadius: radii.sheet },
  illustration: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 1 },
  bid: {
    ...shadows.floating,
    position: 'absolute',
    top: '12%',
    left: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  rating: { ...shadows.floating, position: 'absolute', top: '32%', right: spacing.lg },
});
