import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { answerSchema, getApprovedLoan, isDecision } from '../../domain/credit';
import { useAnswerApplication } from '../../hooks/credit';
import { useValidatedForm } from '../../hooks/forms';
import { Button, ButtonRow, Card, Notice } from '../base';
import { LoanTerms } from '../credit/LoanTerms';
import { ConfirmSheet } from '../feedback';
import { DiscardChangesGuard } from '../forms';
import { Screen } from '../navigation';
import { AnswerFields } from './AnswerFields';
import { ApplicationSummary } from './ApplicationSummary';

/** An undecided application, with the form that answers it. */
export function ApplicationReview({ response, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { user } = useSession();
  const answerMutation = useAnswerApplication();
  const takeMutation = useAnswerApplication();
  const [decision, setDecision] = useState(null);
  const form = useValidatedForm({
    schema: answerSchema,
    defaultValues: {
      status: null,
      message: '',
      approved_amount: response.application.amount,
      approved_monthly_rate: null,
      approved_term_months: response.application.term_months,
    },
  });
  const { isDirty } = form.formState;
  const isMine = response.advisor?.id === user.id;

  // A live update must not bring the version forward under an answer that is being written.
  const [readVersion, setReadVersion] = useState(response.version);
  if (!isDirty && readVersion < response.version) setReadVersion(response.version);

  async function sendAnswer(answer) {
    await answerMutation.mutateAsync({ responseId: response.id, version: readVersion, ...answer });
    toast.showSuccess(t(`credit.answer.done.${answer.status}`));
    navigation.goBack();
  }

  function takeApplication() {
    const { id: responseId, version, message } = response;
    const status = response.status === 'sent' ? 'reviewing' : response.status;
    takeMutation.mutate(
      { responseId, version, status, message },
      {
        onSuccess: (takenResponse) => {
          setReadVersion(takenResponse.version);
          toast.showSuccess(t('credit.review.taken'));
        },
        onError: (error) => toast.showError(error),
      },
    );
  }

  const submitAnswer = form.submitWith((answer) =>
    isDecision(answer.status) ? setDecision(answer) : sendAnswer(answer),
  );

  const footer = (
    <>
      {readVersion < response.version && !answerMutation.isSuccess && !takeMutation.isPending && (
        <Notice
          role="alert"
          tone="warning"
          icon={TriangleAlert}
          message={t('credit.review.changed')}
        >
          <Button
            variant="link"
            isCompact
            label={t('credit.review.acknowledge')}
            onPress={() => setReadVersion(response.version)}
          />
        </Notice>
      )}
      <ButtonRow>
        {!isMine && (
          <Button
            variant="secondary"
            label={t('credit.review.take')}
            isLoading={takeMutation.isPending || response.version < readVersion}
            onPress={takeApplication}
          />
        )}
        <Button
          flex={1}
          label={t('credit.answer.send')}
          isLoading={form.isSubmitting}
          onPress={submitAnswer}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('credit.review.title')} gap="md" onRefresh={onRefresh} footer={footer}>
      {response.advisor && !isMine && (
        <Notice
          tone="warning"
          icon={UserRound}
          message={t('credit.review.takenBy', { name: response.advisor.full_name })}
        />
      )}
      <ApplicationSummary response={response} />
      <AnswerFields control={form.control} />
      <DiscardChangesGuard
        hasChanges={isDirty && !answerMutation.isPending && !answerMutation.isSuccess}
      />
      {decision && (
        <ConfirmSheet
          title={t(`credit.answer.confirm.${decision.status}`)}
          message={t('credit.answer.confirmMessage', { name: response.application.full_name })}
          confirmLabel={t(`credit.answer.options.${decision.status}`)}
          isDestructive={decision.status === 'rejected'}
          onConfirm={() => sendAnswer(decision)}
          onClose={() => setDecision(null)}
        >
          {decision.status === 'approved' && (
            <Card>
              <LoanTerms loan={getApprovedLoan(decision)} />
            </Card>
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
