import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useLiftSuspension, useSuspendedUsers } from '../../hooks/reports';
import { formatDate } from '../../i18n/dates';
import { ContactRow } from '../account/ContactRow';
import { Button, Card, Notice } from '../base';
import { ConfirmSheet, EmptyState, PagedList } from '../feedback';

export function SuspensionList({ header }) {
  const { t } = useTranslation();
  const query = useSuspendedUsers();
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={({ item }) => <SuspensionCard account={item} />}
      empty={
        <EmptyState
          icon={UserCheck}
          tone="success"
          title={t('moderation.reports.empty.suspended.title')}
          message={t('moderation.reports.empty.suspended.message')}
        />
      }
    />
  );
}

function SuspensionCard({ account }) {
  const { t } = useTranslation();
  const toast = useToast();
  const lifting = useLiftSuspension();
  const [isConfirming, setIsConfirming] = useState(false);

  async function liftSuspension() {
    await lifting.mutateAsync(account.id);
    toast.showSuccess(t('moderation.suspension.lifted'));
  }

  return (
    <Card>
      <ContactRow contact={account} />
      <Notice
        tone="error"
        title={t('moderation.suspension.since', { date: formatDate(account.suspended_at) })}
        message={account.suspension_reason}
      />
      <Button
        label={t('moderation.suspension.lift')}
        aria-label={t('moderation.suspension.liftFor', { name: account.full_name })}
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('moderation.suspension.liftTitle', { name: account.full_name })}
          message={t('moderation.suspension.liftMessage')}
          confirmLabel={t('moderation.suspension.confirmLift')}
          onConfirm={liftSuspension}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
