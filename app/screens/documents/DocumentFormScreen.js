import { useTranslation } from 'react-i18next';

import { DocumentForm } from '../../components/documents/DocumentForm';
import { DocumentSetView } from '../../components/documents/DocumentSetView';
import { CardListSkeleton } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import {
  applyPrefill,
  createEmptyValues,
  createIntroductionPrefill,
  createValuesFromDetails,
} from '../../domain/documents/formValues';
import { useDocumentDraft } from '../../hooks/documents';
import { useIntroduction } from '../../hooks/introductions';

/** Starts a set, empty or from `introductionId`, or corrects the set `documentSetId`. */
export function DocumentFormScreen({ route }) {
  const { introductionId, documentSetId } = route.params ?? {};
  const draft = useDocumentDraft(documentSetId ?? introductionId);

  if (draft.isLoading) return <FormSkeleton />;
  if (documentSetId) return <CorrectionForm documentSetId={documentSetId} draft={draft} />;
  if (introductionId) return <IntroductionForm introductionId={introductionId} draft={draft} />;
  return <NewSetForm draft={draft} />;
}

function NewSetForm({ draft, prefill = {} }) {
  return (
    <DocumentForm
      initialValues={applyPrefill(draft.value?.values ?? createEmptyValues(), prefill)}
      initialStep={draft.value?.step ?? 'plate'}
      saveDraft={draft.saveValue}
    />
  );
}

/** An introduction that cannot be loaded leaves the form empty, so it still works offline. */
function IntroductionForm({ introductionId, draft }) {
  const { data: introduction, isFetched } = useIntroduction(introductionId);
  if (!introduction && !isFetched) return <FormSkeleton />;
  return (
    <NewSetForm draft={draft} prefill={introduction && createIntroductionPrefill(introduction)} />
  );
}

function CorrectionForm({ documentSetId, draft }) {
  return (
    <DocumentSetView documentSetId={documentSetId}>
      {(documentSet) => (
        <DocumentForm
          previousSet={documentSet}
          initialValues={draft.value?.values ?? createValuesFromDetails(documentSet.details)}
          initialStep={draft.value?.step ?? 'review'}
          saveDraft={draft.saveValue}
        />
      )}
    </DocumentSetView>
  );
}

function FormSkeleton() {
  const { t } = useTranslation();
  return (
    <Screen title={t('documents.formTitle')}>
      <CardListSkeleton />
    </Screen>
  );
}
