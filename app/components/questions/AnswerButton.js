import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { answerSchema } from '../../domain/questions';
import { useValidatedForm } from '../../hooks/forms';
import { useAnswerQuestion } from '../../hooks/questions';
import { Button, Text } from '../base';
import { Sheet } from '../feedback';
import { TextField } from '../forms';

/** Writes or corrects an answer. Dismissing the sheet keeps the typed text. */
export function AnswerButton({ question }) {
  const { t } = useTranslation();
  const toast = useToast();
  const answerQuestion = useAnswerQuestion(question.id);
  const form = useValidatedForm({ schema: answerSchema, values: { answer: question.answer } });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(question.answer ? 'deals.questions.editAnswer' : 'deals.questions.answer');

  async function sendAnswer(values) {
    await answerQuestion.mutateAsync(values);
    setIsSheetOpen(false);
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
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <Text variant="bodyMedium">{question.text}</Text>
          <TextField
            control={form.control}
            name="answer"
            label={t('deals.questions.answerLabel')}
            hint={t('deals.questions.answerHint')}
            multiline
          />
          <Button
            label={t('deals.questions.publishAnswer')}
            isLoading={form.isSubmitting}
            onPress={form.submitWith(sendAnswer)}
          />
        </Sheet>
      )}
    </>
  );
}
