import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useCancelConsignment } from '../../hooks/consignments';
import { Button } from '../base';
import { ConfirmSheet } from '../feedback';

export function CancelConsignmentButton({ consignmentId }) {
  const { t } = useTranslation();
  const toast = useToast();
  const cancelConsignment = useCancelConsignment();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendCancellation() {
    await cancelConsignment.mutateAsync(consignmentId);
    toast.showSuccess(t('dealer.consignment.cancelled'));
  }

  return (
    <>
      <Button
        variant="link"
        label={t('dealer.consignment.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('dealer.consignment.cancelTitle')}
          message={t('dealer.consignment.cancelMessage')}
          confirmLabel={t('dealer.consignment.cancelConfirm')}
          onConfirm={sendCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
