import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import range from 'lodash/range';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequireMember } from '../../context/SignInContext';
import { spacing } from '../../design-system/tokens';
import { loanSchema } from '../../domain/credit';
import { calculateEffectiveAnnualRate } from '../../domain/loan';
import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { useLenders } from '../../hooks/credit';
import { Button, Caption, Card, Notice, Row } from '../base';
import { LoanSummary } from './LoanSummary';
import { SliderField } from './SliderField';
import { UsuryNotice } from './UsuryNotice';

// Finer steps where most loans fall, so that a motorcycle is as easy to reach as a pickup.
const AMOUNT_STOPS = [...range(1, 20, 0.5), ...range(20, 100), ...range(100, 501, 10)].map(
  (millions) => millions * 1_000_000,
);
const TERM_STOPS = range(12, 85, 6);
const RATE_STOPS = range(0, 501, 5).map((basisPoints) => basisPoints / 100);

export function Simulator({ form, vehiclePrice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = form;
  const loan = loanSchema.safeParse(useWatch({ control })).data;

  const openSchedule = form.submitWith((values) => navigation.navigate('PaymentSchedule', values));

  return (
    <>
      <LoanSummary loan={loan} />
      <Card style={styles.inputs}>
        <SliderField
          control={control}
          name="amount"
          label={t('credit.amount')}
          stops={AMOUNT_STOPS}
          format={formatPesos}
          inputWidth={152}
        />
        <SliderField
          control={control}
          name="termMonths"
          label={t('credit.term')}
          stops={TERM_STOPS}
          suffix={t('credit.monthsUnit')}
          inputWidth={116}
        />
        <SliderField
          control={control}
          name="monthlyRate"
          label={t('credit.monthlyRate')}
          stops={RATE_STOPS}
          suffix="%"
          isDecimal
          inputWidth={88}
        />
        <Row gap="sm">
          <Caption flex={1}>
            {loan &&
              t('credit.simulator.annualRate', {
                rate: formatPercent(calculateEffectiveAnnualRate(loan.monthlyRate), 2),
              })}
          </Caption>
          <Button
            variant="link"
            isCompact
            label={t('credit.viewSchedule')}
            onPress={openSchedule}
          />
        </Row>
      </Card>
      {loan && <UsuryNotice monthlyRate={loan.monthlyRate} />}
      {vehiclePrice !== null && loan && (
        <Notice
          icon={CarFront}
          message={t('credit.simulator.vehicle', {
            price: formatPesos(vehiclePrice),
            downPayment: formatPesos(Math.max(0, vehiclePrice - loan.amount)),
          })}
        />
      )}
    </>
  );
}

export function SimulatorFooter({ form, vehiclePrice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const lenderCount = useLenders().data?.length;
  const openApplicationForm = form.submitWith(({ amount, termMonths }) =>
    requireMember(() =>
      navigation.navigate('CreditApplicationForm', { amount, termMonths, vehiclePrice }),
    ),
  );

  return (
    <>
      <Button
        label={
          lenderCount
            ? t('credit.simulator.applyTo', { count: lenderCount })
            : t('credit.simulator.apply')
        }
        onPress={openApplicationForm}
      />
      <Caption align="center">{t('credit.simulator.disclaimer')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({ inputs: { paddingBottom: spacing.xs } });
