import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useRequireMember } from '../../context/SignInContext';
import { useToast } from '../../context/ToastContext';
import { MAX_QUESTION_LENGTH } from '../../domain/questions';
import { useAskQuestion } from '../../hooks/questions';
import { Button } from '../base';
import { MessageSheet } from '../forms/MessageSheet';

export function AskQuestionButton({ listingId, variant }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const requireMember = useRequireMember();
  const askQuestion = useAskQuestion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function sendQuestion(text) {
    await askQuestion.mutateAsync({ listingId, text });
    toast.showSuccess(t('deals.questions.sent'));
    notifications.register();
  }

  return (
    <>
      <Button
        variant={variant}
        icon={MessageCircleQuestionMark}
        label={t('deals.questions.ask')}
        onPress={() => requireMember(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <MessageSheet
          title={t('deals.questions.askTitle')}
          draftKey={`question:${listingId}`}
          maxLength={MAX_QUESTION_LENGTH}
          label={t('deals.questions.textLabel')}
          hint={t('deals.questions.textHint')}
          suggestions={t('deals.questions.suggestions', { returnObjects: true })}
          submitLabel={t('deals.questions.send')}
          onSubmit={sendQuestion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
