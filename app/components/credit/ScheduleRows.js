import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { formatWholeNumber } from '../../domain/numbers';
import { Caption, Column, DetailRow, Row, Text } from '../base';

const COLUMN_FLEX = { principal: 1, interest: 1, balance: 1.2 };
// The width that the largest loan's four columns need at a font scale of 1.
const MIN_TABLE_WIDTH = 290;

/** Returns whether the schedule fits as a table at the window's width and font scale. */
export function useIsScheduleTabular() {
  const { width, fontScale } = useWindowDimensions();
  return width - 2 * spacing.gutter >= MIN_TABLE_WIDTH * fontScale;
}

export function ScheduleTableHeadings() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="xs" style={[styles.row, styles.headings]}>
      <Text variant="captionStrong" style={styles.month}>
        {t('credit.schedule.month')}
      </Text>
      {Object.entries(COLUMN_FLEX).map(([column, flex]) => (
        <Text key={column} variant="captionStrong" align="right" flex={flex}>
          {t(`credit.${column}`)}
        </Text>
      ))}
    </Row>
  );
}

export function ScheduleTableRow({ row }) {
  const label = useRowLabel(row);
  return (
    <Row accessible role="group" aria-label={label} gap="xs" style={styles.row}>
      <Caption style={styles.month}>{row.month}</Caption>
      {Object.entries(COLUMN_FLEX).map(([column, flex]) => (
        <Text
          key={column}
          variant={column === 'balance' ? 'label' : 'caption'}
          align="right"
          flex={flex}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatWholeNumber(row[column])}
        </Text>
      ))}
    </Row>
  );
}

/** One month with a line for each amount. */
export function ScheduleStackedRow({ row }) {
  const { t } = useTranslation();
  const label = useRowLabel(row);
  return (
    <Column accessible role="group" aria-label={label} gap="xs" style={styles.row}>
      <Text variant="captionStrong">
        {t('credit.schedule.month')} {row.month}
      </Text>
      {Object.keys(COLUMN_FLEX).map((column) => (
        <DetailRow key={column} label={t(`credit.${column}`)} value={formatPesos(row[column])} />
      ))}
    </Column>
  );
}

function useRowLabel(row) {
  const { t } = useTranslation();
  return t('credit.schedule.row', { ...mapValues(row, formatPesos), month: row.month });
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  headings: { paddingTop: 0, borderBottomWidth: 1, borderBottomColor: colors.inputBorder },
  month: { minWidth: 44 },
});
