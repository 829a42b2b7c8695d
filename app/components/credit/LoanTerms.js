import { useTranslation } from 'react-i18next';

import {
  calculateEffectiveAnnualRate,
  calculateInstalment,
  calculateTotalCost,
} from '../../domain/loan';
import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { Caption, Column, DetailRow, Divider, Row, Text } from '../base';
import { UsuryNotice } from './UsuryNotice';

/** An approval's terms, in one layout everywhere so that approvals can be compared. */
export function LoanTerms({ loan }) {
  const { t } = useTranslation();
  const annualRate = formatPercent(calculateEffectiveAnnualRate(loan.monthlyRate), 2);
  const headlines = {
    instalment: formatPesos(calculateInstalment(loan)),
    rate: t('credit.ratePerMonth', { rate: formatPercent(loan.monthlyRate, 2) }),
    term: `${loan.termMonths} ${t('credit.monthsUnit')}`,
  };

  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        {Object.entries(headlines).map(([name, value]) => (
          <Column key={name}>
            <Caption>{t(`credit.${name}`)}</Caption>
            <Text variant="bodyStrong">{value}</Text>
          </Column>
        ))}
      </Row>
      <Divider />
      <Column gap="xs">
        <DetailRow label={t('credit.approvedAmount')} value={formatPesos(loan.amount)} />
        <DetailRow label={t('credit.annualRate')} value={annualRate} />
        <DetailRow label={t('credit.totalCost')} value={formatPesos(calculateTotalCost(loan))} />
      </Column>
      <UsuryNotice monthlyRate={loan.monthlyRate} />
    </Column>
  );
}
