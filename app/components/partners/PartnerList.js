import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { usePartners } from '../../hooks/partners';
import { Card, Tag } from '../base';
import { EmptyState, PagedList } from '../feedback';
import { FirmRow } from './FirmRow';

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
          hasChevron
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
