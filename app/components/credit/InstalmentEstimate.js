import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { buildVehicleLoan, calculateInstalment } from '../../domain/loan';
import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { openRoute } from '../../navigation/openRoute';
import { Button, Caption, Column, Row, Text } from '../base';

/** A vehicle's estimated instalment, its assumptions, and a link to the prefilled simulator. */
export function InstalmentEstimate({ price }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loan = buildVehicleLoan(price);
  if (!loan) return null;

  return (
    <Column>
      <Row gap="sm">
        <Text variant="label" flex={1}>
          {t('credit.estimate.instalment', { amount: formatPesos(calculateInstalment(loan)) })}
        </Text>
        <Button
          variant="link"
          isCompact
          label={t('credit.estimate.simulate')}
          onPress={() =>
            openRoute(navigation, 'Credit', { section: 'simulator', vehiclePrice: price })
          }
          style={styles.link}
        />
      </Row>
      <Caption>
        {t('credit.estimate.assumptions', {
          downPayment: formatPercent((100 * (price - loan.amount)) / price),
          termMonths: loan.termMonths,
          rate: formatPercent(loan.monthlyRate, 1),
        })}
      </Caption>
    </Column>
  );
}

// The link's touch target is taller than its text.
const styles = StyleSheet.create({ link: { marginVertical: -spacing.md + 2 } });
