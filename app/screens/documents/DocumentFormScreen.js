import { useTranslation } from 'react-i18next';

import { DocumentForm } from '../../components/documents/DocumentForm';
import { DocumentSetView } from '../../components/documents/DocumentSetView';
import { CardListSkeleton } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import {
  applyPrefill,
  createConsignmentPrefill,
  createEmptyValues,
  createIntroductionPrefill,
  createValuesFromDetails,
} from '../../domain/documents/formValues';
import { useConsignmentOverview } from '../../hooks/consignments';
import { useDocumentDraft } from '../../hooks/documents';
import { useIntroduction } from '../../hooks/introductions';
import { useMyListing, useMyListings } from '../../hooks/myListings';

/**
 * Starts a set: empty, from `introductionId`, or from `listingId`, sold on consignment.
 * With `documentSetId` it corrects that set.
 */
export function DocumentFormScreen({ route }) {
  const { introductionId, listingId, documentSetId } = route.params ?? {};
  const draft = useDocumentDraft(documentSetId ?? introductionId ?? listingId);

  if (draft.isLoading) return <FormSkeleton />;
  if (documentSetId) return <CorrectionForm documentSetId={documentSetId} draft={draft} />;
  if (introductionId) return <IntroductionForm introductionId={introductionId} draft={draft} />;
  if (listingId) return <ConsignmentForm listingId={listingId} draft={draft} />;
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

/** Offline, the vehicle comes from the cached My Listings, whose rows lack the fuel. */
function ConsignmentForm({ listingId, draft }) {
  const detail = useMyListing(listingId);
  const overview = useConsignmentOverview(listingId);
  const listingRow = useMyListings().data?.find(({ id }) => id === listingId);
  if ([detail, overview].some(({ data, isFetched }) => !data && !isFetched))
    return <FormSkeleton />;
  const prefill = createConsignmentPrefill({
    listing: detail.data ?? listingRow,
    consignment: overview.data?.consignment,
  });
  return <NewSetForm draft={draft} prefill={prefill} />;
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
