import Calculator from 'lucide-react-native/icons/calculator';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Divider, SectionHeader } from '../../components/base';
import { LoanSummary } from '../../components/credit/LoanSummary';
import {
  ScheduleStackedRow,
  ScheduleTableHeadings,
  ScheduleTableRow,
  useIsScheduleTabular,
} from '../../components/credit/ScheduleRows';
import { EmptyState } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { spacing } from '../../design-system/tokens';
import { loanSchema } from '../../domain/credit';
import { buildSchedule } from '../../domain/loan';
import { formatPercent } from '../../domain/numbers';
import { openRoute } from '../../navigation/openRoute';

export function PaymentScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const loan = loanSchema.safeParse(mapValues(route.params, Number)).data;
  const isTabular = useIsScheduleTabular();
  const ScheduleRow = isTabular ? ScheduleTableRow : ScheduleStackedRow;

  return (
    <Screen title={t('credit.schedule.title')} isScrollable={!loan}>
      {loan ? (
        <FlatList
          data={buildSchedule(loan)}
          keyExtractor={(row) => String(row.month)}
          renderItem={({ item }) => <ScheduleRow row={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={<ScheduleHeader loan={loan} isTabular={isTabular} />}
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

function ScheduleHeader({ loan, isTabular }) {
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
      {isTabular && <ScheduleTableHeadings />}
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.gutter } });
