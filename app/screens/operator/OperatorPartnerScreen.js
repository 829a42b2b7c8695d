import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  SectionHeader,
  Tag,
} from '../../components/base';
import { QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { AddStaffSheet } from '../../components/partners/AddStaffSheet';
import { FirmRow } from '../../components/partners/FirmRow';
import { PartnerAccess } from '../../components/partners/PartnerAccess';
import { StaffList } from '../../components/partners/StaffList';
import { usePartner } from '../../hooks/partners';
import { formatDate } from '../../i18n/dates';

export function OperatorPartnerScreen({ route }) {
  const { t } = useTranslation();
  const query = usePartner(route.params.partnerId);
  const [isAddingStaff, setIsAddingStaff] = useState(false);

  return (
    <Screen
      title={t('moderation.partner.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.is_active && (
          <Button
            label={t('moderation.partner.addStaff')}
            icon={UserPlus}
            onPress={() => setIsAddingStaff(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(partner) => (
          <>
            <PartnerCard partner={partner} />
            <Column gap="sm">
              <SectionHeader title={t('moderation.partner.staff')} />
              <StaffList partner={partner} />
            </Column>
            <PartnerAccess partner={partner} />
            {isAddingStaff && (
              <AddStaffSheet partner={partner} onClose={() => setIsAddingStaff(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PartnerCard({ partner }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FirmRow
        name={partner.name}
        subtitle={t(`moderation.kinds.${partner.kind}`)}
        isLarge
        isMuted={!partner.is_active}
      >
        <Tag
          tone={partner.is_active ? 'success' : 'neutral'}
          label={t(partner.is_active ? 'moderation.partner.active' : 'moderation.partner.inactive')}
        />
      </FirmRow>
      <Divider />
      <DetailRow label={t('moderation.partner.since')} value={formatDate(partner.created_at)} />
    </Card>
  );
}
