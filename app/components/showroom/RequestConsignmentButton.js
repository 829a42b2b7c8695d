import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { useRequestConsignment } from '../../hooks/consignments';
import { Button, Notice } from '../base';
import { ConfirmSheet } from '../feedback';

export function RequestConsignmentButton({ listing }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const requestConsignment = useRequestConsignment();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendRequest() {
    await requestConsignment.mutateAsync(listing.id);
    toast.showSuccess(t('dealer.consignment.requestSent'));
    notifications.register();
  }

  return (
    <>
      <Button label={t('dealer.consignment.request')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('dealer.consignment.requestTitle')}
          message={t('dealer.consignment.requestMessage')}
          confirmLabel={t('dealer.consignment.requestConfirm')}
          onConfirm={sendRequest}
          onClose={() => setIsConfirming(false)}
        >
          <Notice tone="warning" message={t('dealer.consignment.consequence')} />
        </ConfirmSheet>
      )}
    </>
  );
}
