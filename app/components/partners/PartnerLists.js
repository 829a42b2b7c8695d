import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { usePartnerApplications, usePartners } from '../../hooks/partners';
import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Card, Divider, Icon, Row, Tag } from '../base';
import { EmptyState, PagedList } from '../feedback';
import { FirmRow } from './FirmRow';

const CHEVRON = <Icon icon={ChevronRight} color="secondaryText" />;

export function ApplicationList({ status, header }) {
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
          trailing={CHEVRON}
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

export function PartnerList({ header, onShowApplications }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePartners();

  function renderPartner({ item }) {
    const staffText = t('moderation.partner.staffCount', { count: item.staff_count });
    return (
      <Card onPress={() => navigation.navigate('OperatorPartner', { partnerId: item.id })}>
        <FirmRow
          name={item.name}
          subtitle={`${t(`moderation.kinds.${item.kind}`)} · ${staffText}`}
          isMuted={!item.is_active}
          trailing={CHEVRON}
        >
          {!item.is_active && <Tag label={t('moderation.partner.inactive')} />}
        </FirmRow>
      </Card>
    );
  }

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderPartner}
      empty={
        <EmptyState
          icon={Users}
          title={t('moderation.partners.empty.partners.title')}
          message={t('moderation.partners.empty.partners.message')}
          actionLabel={t('moderation.partners.showApplications')}
          onAction={onShowApplications}
        />
      }
    />
  );
}
