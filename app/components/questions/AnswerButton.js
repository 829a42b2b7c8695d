import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useAnswerQuestion } from '../../hooks/questions';
import { Button, Text } from '../base';
import { MessageSheet } from '../forms/MessageSheet';

/** Writes or corrects the answer to `question`. */
export function AnswerButton({ question }) {
  const { t } = useTranslation();
  const toast = useToast();
  const answerQuestion = useAnswerQuestion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(question.answer ? 'deals.questions.editAnswer' : 'deals.questions.answer');

  async function sendAnswer(answer) {
    await answerQuestion.mutateAsync({ questionId: question.id, answer });
    toast.showSuccess(t('deals.questions.answerPublished'));
  }

  return (
    <>
      <Button
        variant={question.answer ? 'link' : 'secondary'}
        isCompact
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MessageSheet
          title={label}
          name="answer"
          draftKey={`question-answer:${question.id}`}
          defaultText={question.answer}
          label={t('deals.questions.answerLabel')}
          hint={t('deals.questions.answerHint')}
          submitLabel={t('deals.questions.publishAnswer')}
          onSubmit={sendAnswer}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text variant="bodyMedium">{question.text}</Text>
        </MessageSheet>
      )}
    </>
  );
}
