import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { usePartnerApplications } from '../../hooks/partners';
import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Card, Divider, Row } from '../base';
import { EmptyState, PagedList } from '../feedback';
import { FirmRow } from './FirmRow';

export function PartnerApplicationList({ status, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePartnerApplications(status);

  function renderApplication({ item }) {
    return (
      <Card
        onPress={() =>
          navigation.navigate('OperatorPartnerApplication', { applicationId: item.id })
        }
      >
        <FirmRow
          name={item.company_name}
          subtitle={`${t(`moderation.kinds.${item.kind}`)} · ${item.city.name}`}
          isMuted={status === 'rejected'}
          hasChevron
        />
        <Divider />
        <Row>
          <Caption flex={1}>{item.applicant.full_name}</Caption>
          <Caption>{formatTimeAgo(item.created_at)}</Caption>
        </Row>
      </Card>
    );
  }

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderApplication}
      empty={
        <EmptyState
          icon={Inbox}
          title={t(`moderation.partners.empty.${status}.title`)}
          message={t(`moderation.partners.empty.${status}.message`)}
        />
      }
    />
  );
}
