import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Caption,
  Card,
  ListGroup,
  ListRow,
  Notice,
  Text,
} from '../../components/base';
import { QueryView } from '../../components/feedback';
import { AccountCard } from '../../components/moderation/AccountCard';
import { Screen } from '../../components/navigation';
import { ReportDecisionSheet } from '../../components/reports/ReportDecisionSheet';
import { ReportedListingCard } from '../../components/reports/ReportedListingCard';
import { ReportHeading } from '../../components/reports/ReportHeading';
import { canTakeDownListing } from '../../domain/reports';
import { useReport } from '../../hooks/reports';
import { formatDate } from '../../i18n/dates';

export function OperatorReportScreen({ route }) {
  const { t } = useTranslation();
  const query = useReport(route.params.reportId);
  const [decision, setDecision] = useState(null);
  const isOpen = query.data?.status === 'open';

  return (
    <Screen
      title={t('moderation.review.title')}
      onRefresh={query.refetch}
      scrollKey={query.data?.status}
      footer={isOpen && <DecisionButtons listing={query.data.listing} onSelect={setDecision} />}
    >
      <QueryView query={query}>
        {(report) => (
          <>
            {!isOpen && <Outcome report={report} />}
            <Card>
              <ReportHeading report={report} />
              <Text color={report.details ? 'text' : 'secondaryText'}>
                {report.details || t('moderation.review.noDetails')}
              </Text>
            </Card>
            <ReportedListingCard listing={report.listing} />
            {report.reporter && (
              <AccountCard title={t('moderation.review.reporter')} account={report.reporter} />
            )}
            <AccountCard title={t('moderation.review.seller')} account={report.listing.seller} />
            {isOpen && (
              <ListGroup>
                <ListRow
                  icon={Ban}
                  tone="error"
                  title={t('moderation.decisions.suspend.action')}
                  onPress={() => setDecision('suspend')}
                />
              </ListGroup>
            )}
            {isOpen && decision && (
              <ReportDecisionSheet
                report={report}
                decision={decision}
                onClose={() => setDecision(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DecisionButtons({ listing, onSelect }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('moderation.decisions.dismiss.action')}
        variant="secondary"
        flex={1}
        onPress={() => onSelect('dismiss')}
      />
      {canTakeDownListing(listing) && (
        <Button
          label={t('moderation.decisions.takeDown.action')}
          variant="danger"
          flex={1}
          onPress={() => onSelect('takeDown')}
        />
      )}
    </ButtonRow>
  );
}

function Outcome({ report }) {
  const { t } = useTranslation();
  const attribution = [report.decided_by_name, formatDate(report.decided_at)].filter(Boolean);
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      title={t(`moderation.review.outcomes.${report.status}`)}
      message={report.decision_reason}
    >
      <Caption color="success">{attribution.join(' · ')}</Caption>
    </Notice>
  );
}
