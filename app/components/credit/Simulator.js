import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import range from 'lodash/range';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { loanSchema } from '../../domain/credit';
import { calculateEffectiveAnnualRate, LOAN_LIMITS } from '../../domain/loan';
import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { Button, Caption, Card, Notice, Row } from '../base';
import { LoanSummary } from './LoanSummary';
import { SliderField } from './SliderField';

// Finer steps where most loans fall, so that a motorcycle is as easy to reach as a pickup.
const AMOUNT_STOPS = [...range(1, 20, 0.5), ...range(20, 100), ...range(100, 501, 10)].map(
  (millions) => millions * 1_000_000,
);
const TERM_STOPS = range(12, 85, 6);
const RATE_STOPS = range(0, 501, 5).map((basisPoints) => basisPoints / 100);

/** Only its children watch the form, so a slider's move renders that field and the results. */
export function Simulator({ form, vehiclePrice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = form;
  const openSchedule = form.submitWith((values) => navigation.navigate('PaymentSchedule', values));

  return (
    <>
      <WatchedLoanSummary control={control} />
      <Card style={styles.inputs}>
        <SliderField
          control={control}
          name="amount"
          label={t('credit.amount')}
          stops={AMOUNT_STOPS}
          format={formatPesos}
          widestText={formatPesos(LOAN_LIMITS.amount.max)}
        />
        <SliderField
          control={control}
          name="termMonths"
          label={t('credit.term')}
          stops={TERM_STOPS}
          suffix={t('credit.monthsUnit')}
          widestText={`${LOAN_LIMITS.termMonths.max} ${t('credit.monthsUnit')}`}
        />
        <SliderField
          control={control}
          name="monthlyRate"
          label={t('credit.monthlyRate')}
          stops={RATE_STOPS}
          suffix="%"
          isDecimal
          widestText={formatPercent(LOAN_LIMITS.monthlyRate.max, 2)}
        />
        <Row gap="sm">
          <AnnualRate control={control} />
          <Button
            variant="link"
            isCompact
            label={t('credit.viewSchedule')}
            onPress={openSchedule}
          />
        </Row>
      </Card>
      {vehiclePrice !== null && <DownPaymentNotice control={control} vehiclePrice={vehiclePrice} />}
    </>
  );
}

/** Returns the form's loan, or undefined while a value is invalid. */
function useWatchedLoan(control) {
  return loanSchema.safeParse(useWatch({ control })).data;
}

function WatchedLoanSummary({ control }) {
  return <LoanSummary loan={useWatchedLoan(control)} />;
}

function AnnualRate({ control }) {
  const { t } = useTranslation();
  const typedRate = useWatch({ control, name: 'monthlyRate' });
  const { success: isValid } = loanSchema.shape.monthlyRate.safeParse(typedRate);
  return (
    <Caption flex={1}>
      {isValid &&
        t('credit.simulator.annualRate', {
          rate: formatPercent(calculateEffectiveAnnualRate(typedRate), 2),
        })}
    </Caption>
  );
}

function DownPaymentNotice({ control, vehiclePrice }) {
  const { t } = useTranslation();
  const loan = useWatchedLoan(control);
  if (!loan) return null;
  return (
    <Notice
      icon={CarFront}
      message={t('credit.simulator.vehicle', {
        price: formatPesos(vehiclePrice),
        downPayment: formatPesos(Math.max(0, vehiclePrice - loan.amount)),
      })}
    />
  );
}

const styles = StyleSheet.create({ inputs: { paddingBottom: spacing.xs } });
