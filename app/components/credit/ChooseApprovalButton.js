import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { getApprovedLoan } from '../../domain/credit';
import { useChooseApproval } from '../../hooks/credit';
import { Button, Card } from '../base';
import { ConfirmSheet } from '../feedback';
import { LoanTerms } from './LoanTerms';

export function ChooseApprovalButton({ response, variant }) {
  const { t } = useTranslation();
  const toast = useToast();
  const chooseApproval = useChooseApproval();
  const [isConfirming, setIsConfirming] = useState(false);
  const lender = response.lender.name;

  async function confirmChoice() {
    await chooseApproval.mutateAsync(response.id);
    toast.showSuccess(t('credit.choose.done', { lender }));
  }

  return (
    <>
      <Button
        variant={variant}
        isCompact
        flex={1}
        label={t('common.choose')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('credit.choose.title', { lender })}
          message={t('credit.choose.message')}
          confirmLabel={t('credit.choose.action')}
          onConfirm={confirmChoice}
          onClose={() => setIsConfirming(false)}
        >
          <Card>
            <LoanTerms loan={getApprovedLoan(response)} />
          </Card>
        </ConfirmSheet>
      )}
    </>
  );
}
