import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { Button, Column } from '../base';
import { ConfirmSheet, Sheet } from '../feedback';
import { RestoredDraftRow } from '../forms';

/** A `useSheetForm` in a sheet that closes once `onSave` resolves. `onDelete` adds a delete. */
export function EditorSheet({ title, form, onSave, deleteMessage, onDelete, onClose, children }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const saveValues = form.submitWith(async (values) => {
    await onSave(values);
    form.deleteDraft();
    toast.showSuccess(t('catalog.saved'));
    onClose();
  });

  async function deleteRow() {
    await onDelete();
    form.deleteDraft();
    toast.showSuccess(t('catalog.deleted'));
    onClose();
  }

  if (isConfirmingDelete) {
    return (
      <ConfirmSheet
        title={t('catalog.confirmDelete')}
        message={deleteMessage}
        confirmLabel={t('catalog.delete')}
        isDestructive
        onConfirm={deleteRow}
        onClose={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RestoredDraftRow form={form} />
      {children}
      <Column gap="xs">
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={saveValues} />
        {onDelete && (
          <Button
            variant="link"
            label={t('catalog.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </Column>
    </Sheet>
  );
}
