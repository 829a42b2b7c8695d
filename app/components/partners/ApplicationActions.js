import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useApprovePartnerApplication, useRejectPartnerApplication } from '../../hooks/partners';
import { Button, ButtonRow } from '../base';
import { ConfirmSheet } from '../feedback';
import { MessageSheet } from '../forms/MessageSheet';

export function ApplicationActions({ application }) {
  const { t } = useTranslation();
  const toast = useToast();
  const approval = useApprovePartnerApplication();
  const rejection = useRejectPartnerApplication();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const names = { name: application.company_name, applicant: application.applicant.full_name };

  async function approveApplication() {
    await approval.mutateAsync(application.id);
    toast.showSuccess(t('moderation.application.approved', names));
  }

  async function rejectApplication(reason) {
    await rejection.mutateAsync({ applicationId: application.id, reason });
    toast.showSuccess(t('moderation.application.rejected'));
  }

  return (
    <ButtonRow>
      <Button
        label={t('moderation.application.reject')}
        variant="secondary"
        flex={1}
        onPress={() => setSheetName('reject')}
      />
      <Button
        label={t('moderation.application.approve')}
        flex={1}
        onPress={() => setSheetName('approve')}
      />
      {sheetName === 'approve' && (
        <ConfirmSheet
          title={t('moderation.application.approveTitle', names)}
          message={t(`moderation.application.approveMessages.${application.kind}`, names)}
          confirmLabel={t('moderation.application.confirmApproval')}
          onConfirm={approveApplication}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'reject' && (
        <MessageSheet
          title={t('moderation.application.rejectTitle')}
          name="reason"
          draftKey={`partner-rejection:${application.id}`}
          label={t('moderation.reason')}
          hint={t('moderation.application.rejectHint')}
          suggestions={t('moderation.application.rejectSuggestions', { returnObjects: true })}
          submitLabel={t('moderation.application.confirmRejection')}
          isDestructive
          onSubmit={rejectApplication}
          onClose={closeSheet}
        />
      )}
    </ButtonRow>
  );
}
