import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { getAccountName } from '../../domain/reports';
import { useSuspendAccount } from '../../hooks/reports';
import { Button, Notice, Text } from '../base';
import { MessageSheet } from '../forms/MessageSheet';

export function SuspendAccountButton({ account }) {
  const { t } = useTranslation();
  const toast = useToast();
  const suspension = useSuspendAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function suspendAccount(reason) {
    await suspension.mutateAsync({ userId: account.id, reason });
    toast.showSuccess(t('moderation.decisions.suspend.done'));
  }

  return (
    <>
      <Button
        label={t('moderation.accounts.suspend')}
        variant="danger"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MessageSheet
          title={t('moderation.accounts.suspendTitle', { name: getAccountName(account) })}
          name="reason"
          draftKey={`suspension:${account.id}`}
          label={t('moderation.reason')}
          hint={t('moderation.accounts.reasonHint')}
          suggestions={t('moderation.accounts.suggestions', { returnObjects: true })}
          submitLabel={t('moderation.decisions.suspend.confirm')}
          isDestructive
          onSubmit={suspendAccount}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text color="secondaryText">{t('moderation.decisions.suspend.message')}</Text>
          {account.open_counts.introductions > 0 && (
            <Notice
              tone="warning"
              icon={TriangleAlert}
              message={t('moderation.accounts.introductionWarning', {
                count: account.open_counts.introductions,
              })}
            />
          )}
        </MessageSheet>
      )}
    </>
  );
}
