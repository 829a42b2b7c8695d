import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { useApplications } from '../../hooks/credit';
import { Button, Card, Column, Icon, Row, SectionHeader, Tag } from '../base';
import { EmptyState, PagedList } from '../feedback';
import { ApplicationDetail, ApplicationHeading } from './ApplicationDetail';

/** The newest application in full, and the earlier ones as rows. */
export function ApplicationList({ onSimulate }) {
  const { t } = useTranslation();
  const query = useApplications();

  function renderApplication({ item, index }) {
    if (index > 0) return <PastApplicationRow application={item} />;
    return (
      <Column gap="md">
        <ApplicationDetail application={item} />
        {item.status !== 'open' && (
          <Button variant="outlined" label={t('credit.applications.new')} onPress={onSimulate} />
        )}
        {query.data.length > 1 && <SectionHeader title={t('credit.applications.past')} />}
      </Column>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderApplication}
      empty={
        <EmptyState
          icon={Landmark}
          title={t('credit.applications.emptyTitle')}
          message={t('credit.applications.emptyMessage')}
          actionLabel={t('credit.estimate.simulate')}
          onAction={onSimulate}
        />
      }
    />
  );
}

function PastApplicationRow({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasApproval = application.responses.some((response) => response.can_be_chosen);
  return (
    <Card
      onPress={() => navigation.navigate('CreditApplication', { applicationId: application.id })}
    >
      <Row>
        <Column flex={1} gap="sm" align="flex-start">
          <ApplicationHeading application={application} variant="bodyStrong" />
          <Tag
            tone={hasApproval || application.status === 'chosen' ? 'success' : 'neutral'}
            label={t(`credit.applicationStatuses.${hasApproval ? 'approved' : application.status}`)}
          />
        </Column>
        <Icon icon={ChevronRight} color="secondaryText" />
      </Row>
    </Card>
  );
}
