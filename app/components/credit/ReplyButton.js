import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { replySchema } from '../../domain/credit';
import { useReplyToLender } from '../../hooks/credit';
import { useValidatedForm } from '../../hooks/forms';
import { Button } from '../base';
import { Sheet } from '../feedback';
import { TextField } from '../forms';
import { MessageBox } from './MessageBox';

/** The form lives outside its sheet, so closing the sheet keeps the typed reply. */
export function ReplyButton({ response, variant }) {
  const { t } = useTranslation();
  const toast = useToast();
  const replyToLender = useReplyToLender();
  const [isOpen, setIsOpen] = useState(false);
  const form = useValidatedForm({ schema: replySchema, defaultValues: { text: '' } });
  const lender = response.lender.name;

  const sendReply = form.submitWith(async ({ text }) => {
    await replyToLender.mutateAsync({ responseId: response.id, text });
    toast.showSuccess(t('credit.reply.done'));
    setIsOpen(false);
  });

  return (
    <>
      <Button
        variant={variant}
        isCompact
        flex={1}
        label={t('credit.reply.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('credit.reply.title', { lender })} onClose={() => setIsOpen(false)}>
          <MessageBox title={response.advisor_name ?? lender} text={response.message} />
          <TextField
            control={form.control}
            name="text"
            label={t('credit.response.yourReply')}
            hint={t('credit.reply.hint', { lender })}
            multiline
          />
          <Button
            label={t('credit.reply.send')}
            isLoading={form.isSubmitting}
            onPress={sendReply}
          />
        </Sheet>
      )}
    </>
  );
}
