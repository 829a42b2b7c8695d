import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { formatPhone } from '../../domain/identity';
import { useRemoveStaffMember } from '../../hooks/partners';
import { IconButton, ListGroup, ListRow, Notice } from '../base';
import { ConfirmSheet } from '../feedback';

export function StaffList({ partner }) {
  const { t } = useTranslation();
  const toast = useToast();
  const removal = useRemoveStaffMember();
  const [memberToRemove, setMemberToRemove] = useState(null);

  async function removeMember() {
    await removal.mutateAsync({ partnerId: partner.id, userId: memberToRemove.id });
    toast.showSuccess(t('moderation.partner.staffRemoved'));
  }

  if (partner.staff.length === 0) {
    return <Notice tone="warning" message={t(`moderation.partner.noStaff.${partner.kind}`)} />;
  }
  return (
    <>
      <ListGroup>
        {partner.staff.map((member) => (
          <ListRow
            key={member.id}
            title={member.full_name || t('moderation.partner.noProfile')}
            subtitle={getContactText(member)}
            trailing={
              <IconButton
                icon={UserMinus}
                variant="filled"
                label={t('moderation.partner.removeStaff', { name: getDisplayName(member) })}
                onPress={() => setMemberToRemove(member)}
              />
            }
          />
        ))}
      </ListGroup>
      {memberToRemove && (
        <ConfirmSheet
          title={t('moderation.partner.removeTitle', { name: getDisplayName(memberToRemove) })}
          message={t(`moderation.partner.removeMessages.${partner.kind}`)}
          confirmLabel={t('moderation.partner.confirmRemoval')}
          isDestructive
          onConfirm={removeMember}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}

function getContactText(member) {
  return member.email || formatPhone(member.phone);
}

function getDisplayName(member) {
  return member.full_name || getContactText(member);
}
