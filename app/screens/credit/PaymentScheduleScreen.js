import Calculator from 'lucide-react-native/icons/calculator';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption, Column, Divider, Row, SectionHeader, Text } from '../../components/base';
import { LoanSummary } from '../../components/credit/LoanSummary';
import { EmptyState } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { colors, spacing } from '../../design-system/tokens';
import { loanSchema } from '../../domain/credit';
import { buildSchedule } from '../../domain/loan';
import { formatPesos } from '../../domain/money';
import { formatPercent, formatWholeNumber } from '../../domain/numbers';
import { openRoute } from '../../navigation/openRoute';

const COLUMN_FLEX = { principal: 1, interest: 1, balance: 1.2 };

export function PaymentScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const loan = loanSchema.safeParse(mapValues(route.params, Number)).data;

  return (
    <Screen title={t('credit.schedule.title')} isScrollable={!loan}>
      {loan ? (
        <FlatList
          data={buildSchedule(loan)}
          keyExtractor={(row) => String(row.month)}
          renderItem={({ item }) => <ScheduleRow row={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={<ScheduleHeader loan={loan} />}
          initialNumToRender={20}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        />
      ) : (
        <EmptyState
          icon={Calculator}
          title={t('credit.schedule.emptyTitle')}
          message={t('credit.schedule.emptyMessage')}
          actionLabel={t('credit.estimate.simulate')}
          onAction={() => openRoute(navigation, 'Credit', { section: 'simulator' })}
        />
      )}
    </Screen>
  );
}

function ScheduleHeader({ loan }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <LoanSummary loan={loan} />
      <SectionHeader
        title={t('credit.schedule.terms', {
          termMonths: loan.termMonths,
          rate: formatPercent(loan.monthlyRate, 2),
        })}
        subtitle={t('credit.schedule.note')}
      />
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
    </Column>
  );
}

function ScheduleRow({ row }) {
  const { t } = useTranslation();
  const label = t('credit.schedule.row', { ...mapValues(row, formatPesos), month: row.month });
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  row: { paddingVertical: spacing.md },
  headings: { paddingTop: 0, borderBottomWidth: 1, borderBottomColor: colors.inputBorder },
  month: { minWidth: 44 },
});
