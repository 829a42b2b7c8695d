import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../design-system/tokens';
import { estimateDebtRatio } from '../../domain/credit';
import { REFERENCE_LOAN } from '../../domain/loan';
import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { Caption, Column, Row, Tag, Text } from '../base';

export const DEBT_LEVEL_TONES = { low: 'success', medium: 'warning', high: 'error' };
const DEBT_LEVEL_FILLS = { low: 'successFill', medium: 'warningFill', high: 'error' };

/** The share of income that debts would take. `hasAdvice` addresses the applicant. */
export function DebtRatio({ finances, hasAdvice = false }) {
  const { t } = useTranslation();
  const { instalment, percentage, level } = estimateDebtRatio(finances);
  const fill = {
    width: `${Math.min(percentage, 100)}%`,
    backgroundColor: colors[DEBT_LEVEL_FILLS[level]],
  };

  return (
    <Column gap="sm">
      <Row>
        <Text variant="bodyMedium" flex={1}>
          {t('credit.debtRatio.title')}
        </Text>
        <Tag
          tone={DEBT_LEVEL_TONES[level]}
          label={`${formatPercent(percentage)} · ${t(`credit.debtRatio.levels.${level}`)}`}
        />
      </Row>
      <View aria-hidden style={[styles.bar, styles.track]}>
        <View style={[styles.bar, fill]} />
      </View>
      <Caption>
        {t('credit.debtRatio.explanation', {
          instalment: formatPesos(instalment),
          rate: formatPercent(REFERENCE_LOAN.monthlyRate, 1),
        })}
      </Caption>
      {hasAdvice && level !== 'low' && (
        <Caption color="warning">{t('credit.debtRatio.advice')}</Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
  track: { backgroundColor: colors.border },
});
