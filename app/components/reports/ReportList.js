import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { useReports } from '../../hooks/reports';
import { Caption, Card, Divider, Icon, Text } from '../base';
import { EmptyState, PagedList } from '../feedback';
import { VehicleRow } from '../listings/VehicleRow';
import { ReportHeading } from './ReportHeading';

/** `section` is "open" or "resolved". */
export function ReportList({ section, header }) {
  const { t } = useTranslation();
  const query = useReports({ isResolved: section === 'resolved' });
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={({ item }) => <ReportCard report={item} />}
      empty={
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title={t(`moderation.reports.empty.${section}.title`)}
          message={t(`moderation.reports.empty.${section}.message`)}
        />
      }
    />
  );
}

function ReportCard({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listing } = report;
  return (
    <Card onPress={() => navigation.navigate('OperatorReport', { reportId: report.id })}>
      <ReportHeading report={report} />
      <VehicleRow
        vehicle={listing}
        subtitle={`${formatPesos(listing.asking_price)} · ${listing.city_name}`}
        trailing={<Icon icon={ChevronRight} color="secondaryText" />}
      />
      {Boolean(report.details) && <Caption numberOfLines={2}>{report.details}</Caption>}
      {report.status !== 'open' && (
        <>
          <Divider />
          <Text variant="captionStrong">{t(`moderation.review.outcomes.${report.status}`)}</Text>
        </>
      )}
    </Card>
  );
}
