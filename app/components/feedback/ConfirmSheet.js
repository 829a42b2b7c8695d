import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../i18n/errorText';
import { Button, Column, Notice, Text } from '../base';
import { Sheet } from './Sheet';

/** Awaits `onConfirm`, then closes. If it rejects, the sheet stays open and says why. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function confirmAction() {
    setIsPending(true);
    setError(null);
    try {
      await onConfirm();
      onClose();
    } catch (confirmError) {
      setError(confirmError);
      setIsPending(false);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {Boolean(message) && <Text color="secondaryText">{message}</Text>}
      {children}
      {error && (
        <Notice role="alert" tone="error" icon={CircleAlert} message={getErrorText(error)} />
      )}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isPending}
          onPress={confirmAction}
        />
        <Button label={cancelLabel ?? t('common.goBack')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
