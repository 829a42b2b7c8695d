import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { contactSchema } from '../../domain/profile';
import { useAddStaffMember } from '../../hooks/partners';
import { useSheetForm } from '../../hooks/sheetForm';
import { Button, Text } from '../base';
import { Sheet } from '../feedback';
import { RestoredDraftRow, TextField } from '../forms';

export function AddStaffSheet({ partner, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const addition = useAddStaffMember();
  const { control, ...form } = useSheetForm({
    draftKey: `staff:${partner.id}`,
    schema: contactSchema,
    defaultValues: { contact: '' },
  });

  const addStaffMember = form.submitWith(async ({ contact }) => {
    await addition.mutateAsync({ partnerId: partner.id, contact });
    form.deleteDraft();
    toast.showSuccess(t('moderation.partner.staffAdded'));
    onClose();
  });

  return (
    <Sheet title={t('moderation.partner.addStaff')} onClose={onClose}>
      <Text color="secondaryText">
        {t(`moderation.partner.addStaffMessages.${partner.kind}`, { name: partner.name })}
      </Text>
      <RestoredDraftRow form={form} />
      <TextField
        control={control}
        name="contact"
        label={t('moderation.partner.contact')}
        hint={t('moderation.partner.contactHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={addStaffMember}
      />
      <Button
        label={t('moderation.partner.confirmAddition')}
        isLoading={form.isSubmitting}
        onPress={addStaffMember}
      />
    </Sheet>
  );
}
