import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireMember } from '../../context/SignInContext';
import { useToast } from '../../context/ToastContext';
import { questionSchema } from '../../domain/questions';
import { useValidatedForm } from '../../hooks/forms';
import { useAskQuestion } from '../../hooks/questions';
import { Button, Chip, ChipRow } from '../base';
import { Sheet } from '../feedback';
import { TextField } from '../forms';

const SUGGESTED_TOPICS = ['inspection', 'maintenance', 'registration'];

/** The form lives outside the sheet, so that dismissing the sheet keeps the typed text. */
export function AskQuestionButton({ listingId, variant }) {
  const { t } = useTranslation();
  const toast = useToast();
  const requireMember = useRequireMember();
  const askQuestion = useAskQuestion(listingId);
  const form = useValidatedForm({ schema: questionSchema, defaultValues: { text: '' } });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function sendQuestion(values) {
    await askQuestion.mutateAsync(values);
    setIsSheetOpen(false);
    form.reset();
    toast.showSuccess(t('deals.questions.sent'));
  }

  function appendSuggestion(topic) {
    const suggestion = t(`deals.questions.suggestions.${topic}.text`);
    form.setValue('text', `${form.getValues('text')} ${suggestion}`.trim(), {
      shouldValidate: true,
    });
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
        <Sheet title={t('deals.questions.askTitle')} onClose={() => setIsSheetOpen(false)}>
          <ChipRow>
            {SUGGESTED_TOPICS.map((topic) => (
              <Chip
                key={topic}
                label={t(`deals.questions.suggestions.${topic}.label`)}
                onPress={() => appendSuggestion(topic)}
              />
            ))}
          </ChipRow>
          <TextField
            control={form.control}
            name="text"
            label={t('deals.questions.textLabel')}
            hint={t('deals.questions.textHint')}
            multiline
          />
          <Button
            label={t('deals.questions.send')}
            isLoading={form.isSubmitting}
            onPress={form.submitWith(sendQuestion)}
          />
        </Sheet>
      )}
    </>
  );
}
