import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { calculateInstalment, calculateTotalCost } from '../../domain/loan';
import { formatPesos } from '../../domain/money';
import { Caption, Column, Row, Text } from '../base';

const NO_VALUE = '—';

/** The instalment, principal against interest, and total cost. Without `loan` it shows dashes. */
export function LoanSummary({ loan }) {
  const { t } = useTranslation();
  const totalCost = loan && calculateTotalCost(loan);
  const interest = loan && totalCost - loan.amount;
  const formatAmount = (amount) => (loan ? formatPesos(amount) : NO_VALUE);

  return (
    <Column gap="sm" style={styles.card}>
      <Column accessible aria-live="polite">
        <Text variant="label" color="inverseSecondaryText">
          {t('credit.simulator.instalment')}
        </Text>
        <Text testID="instalment" variant="display" color="inverseText">
          {formatAmount(loan && calculateInstalment(loan))}
        </Text>
      </Column>
      <Row gap="xs" aria-hidden>
        <View style={[styles.bar, loan ? styles.principal : styles.empty]} />
        {interest > 0 && (
          <View style={[styles.bar, styles.interest, { flex: interest / loan.amount }]} />
        )}
      </Row>
      <Row gap={null} justify="space-between" wrap style={styles.legend}>
        <Caption color="inverseText">
          {t('credit.principal')} {formatAmount(loan?.amount)}
        </Caption>
        <Caption color="inverseAccentText">
          {t('credit.interest')} {formatAmount(interest)}
        </Caption>
      </Row>
      <Row justify="space-between" style={styles.total}>
        <Caption color="inverseText">{t('credit.totalCost')}</Caption>
        <Text variant="bodyStrong" color="inverseText">
          {formatAmount(totalCost)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  bar: { flex: 1, height: 8, borderRadius: radii.pill },
  principal: { backgroundColor: colors.surface },
  interest: { backgroundColor: colors.accent },
  empty: { backgroundColor: colors.inverseBorder },
  legend: { columnGap: spacing.sm },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.inverseBorder },
});
