import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { MAX_MESSAGE_LENGTH } from '../../domain/credit';
import { useReplyToLender } from '../../hooks/credit';
import { Button } from '../base';
import { MessageSheet } from '../forms/MessageSheet';
import { MessageBox } from './MessageBox';

export function ReplyButton({ response, variant }) {
  const { t } = useTranslation();
  const toast = useToast();
  const replyToLender = useReplyToLender();
  const [isOpen, setIsOpen] = useState(false);
  const lender = response.lender.name;

  async function sendReply(text) {
    await replyToLender.mutateAsync({ responseId: response.id, text });
    toast.showSuccess(t('credit.reply.done'));
  }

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
        <MessageSheet
          title={t('credit.reply.title', { lender })}
          draftKey={`lender-reply:${response.id}`}
          maxLength={MAX_MESSAGE_LENGTH}
          label={t('credit.response.yourReply')}
          hint={t('credit.reply.hint', { lender })}
          submitLabel={t('credit.reply.send')}
          onSubmit={sendReply}
          onClose={() => setIsOpen(false)}
        >
          <MessageBox title={response.advisor_name ?? lender} text={response.message} />
        </MessageSheet>
      )}
    </>
  );
}
