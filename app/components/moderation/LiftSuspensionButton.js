import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { getAccountName } from '../../domain/reports';
import { useLiftSuspension } from '../../hooks/reports';
import { Button } from '../base';
import { ConfirmSheet } from '../feedback';

export function LiftSuspensionButton({ account, ...buttonProps }) {
  const { t } = useTranslation();
  const toast = useToast();
  const lifting = useLiftSuspension();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getAccountName(account);

  async function liftSuspension() {
    await lifting.mutateAsync(account.id);
    toast.showSuccess(t('moderation.suspension.lifted'));
  }

  return (
    <>
      <Button
        label={t('moderation.suspension.lift')}
        aria-label={t('moderation.suspension.liftFor', { name })}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('moderation.suspension.liftTitle', { name })}
          message={t('moderation.suspension.liftMessage')}
          confirmLabel={t('moderation.suspension.confirmLift')}
          onConfirm={liftSuspension}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
