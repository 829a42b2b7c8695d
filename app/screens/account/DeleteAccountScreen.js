import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '../../components/account/MemberGate';
import { Button, ListGroup, ListRow, PageIntro } from '../../components/base';
import { ConfirmSheet } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useDeleteAccount } from '../../hooks/account';

const ERASED_ICONS = {
  profile: CircleUserRound,
  listings: Tag,
  credit: Landmark,
  documents: FileText,
};
const KEPT_ICONS = { introductions: Handshake, copies: Copy };

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { user } = useSession();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!user) return <MemberGate />;

  async function confirmDeletion() {
    await deleteAccount.mutateAsync();
    toast.showSuccess(t('account.deletion.done'));
  }

  return (
    <Screen
      title={t('account.rows.DeleteAccount')}
      footer={
        <Button
          label={t('account.deletion.action')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageIntro title={t('account.deletion.title')} message={t('account.deletion.message')} />
      <OutcomeGroup title={t('account.deletion.erasedTitle')} icons={ERASED_ICONS} tone="brand" />
      <OutcomeGroup title={t('account.deletion.keptTitle')} icons={KEPT_ICONS} tone="neutral" />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmLabel={t('account.deletion.confirm')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function OutcomeGroup({ title, icons, tone }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={title}>
      {Object.entries(icons).map(([item, icon]) => (
        <ListRow
          key={item}
          icon={icon}
          tone={tone}
          title={t(`account.deletion.${item}`)}
          subtitle={t(`account.deletion.${item}Detail`)}
        />
      ))}
    </ListGroup>
  );
}
