import FilePen from 'lucide-react-native/icons/file-pen-line';
import X from 'lucide-react-native/icons/x';
import noop from 'lodash/noop';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { STEPS } from '../../domain/listingForm';
import { formatPesos } from '../../domain/money';
import { useDraftAutosave } from '../../hooks/forms';
import { useListingForm } from '../../hooks/listingForm';
import { openRoute } from '../../navigation/openRoute';
import { Button, IconButton, Notice, StepProgress } from '../base';
import { DiscardChangesSheet } from '../forms';
import { ListingFormFrame } from './ListingFormFrame';

/**
 * The steps from plate to price. A new listing passes `saveUnfinished`, which keeps its values and
 * step on the device, and `restoredValues` if it had any. A draft on the server passes `draft`.
 */
export function PublishListingForm({
  navigation,
  initialValues,
  initialStep,
  draft,
  restoredValues,
  saveUnfinished = noop,
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const [restoredStep, setRestoredStep] = useState(restoredValues ? initialStep : null);
  const [isSavingDraft, setIsSavingDraft] = useState(false);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const listingForm = useListingForm({
    listing: draft,
    defaultValues: restoredValues ?? initialValues,
    initialStep,
  });
  const { form, step, stepIndex, goToStep, price, uploads } = listingForm;
  const finishAutosave = useAutosaveUntilFinished(listingForm, saveUnfinished);
  const isLastStep = step === STEPS.at(-1);

  async function saveAndCloseForm(successMessage, overrides) {
    const listing = await listingForm.saveListing(overrides);
    await finishAutosave();
    toast.showSuccess(listing.isRepeated ? t('errors.listing_exists') : successMessage);
    if (listing.isRepeated) navigation.replace('ManageListing', { listingId: listing.id });
    else openRoute(navigation, 'Sell');
  }

  async function publishListing() {
    await saveAndCloseForm(t('sell.form.published'));
    notifications.register();
  }

  async function saveDraft() {
    setIsSavingDraft(true);
    await saveAndCloseForm(t('sell.form.draftSaved'), { asking_price: null }).catch(form.showError);
    setIsSavingDraft(false);
  }

  function goBack() {
    if (stepIndex > 0) goToStep(STEPS[stepIndex - 1]);
    else navigation.goBack();
  }

  function resetForm() {
    form.reset(initialValues);
    setRestoredStep(null);
    goToStep(STEPS[0]);
  }

  const publishLabel =
    price.asking_price > 0
      ? t('sell.form.publishFor', { price: formatPesos(price.asking_price) })
      : t('sell.publish');

  return (
    <ListingFormFrame
      listingForm={listingForm}
      navigation={navigation}
      title={t(isLastStep ? 'sell.guide.title' : 'sell.form.title')}
      subheader={<StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />}
      headerAction={
        !draft &&
        stepIndex > 0 && (
          <IconButton
            icon={X}
            label={t('sell.form.saveAndExit')}
            onPress={() => navigation.goBack()}
          />
        )
      }
      notice={
        step === restoredStep && (
          <RestoredNotice
            vehicle={stepIndex > 0 ? form.getValues() : null}
            onPress={() => setIsConfirmingReset(true)}
          />
        )
      }
      submitLabel={isLastStep ? publishLabel : t('common.continue')}
      isSubmitSaving={isLastStep}
      onSubmit={isLastStep ? publishListing : () => goToStep(STEPS[stepIndex + 1])}
      onBack={goBack}
    >
      {isLastStep && (
        <Button
          variant="link"
          label={t('sell.form.saveDraft')}
          isDisabled={!uploads.isComplete}
          isLoading={isSavingDraft}
          onPress={saveDraft}
        />
      )}
      {isConfirmingReset && (
        <DiscardChangesSheet onConfirm={resetForm} onClose={() => setIsConfirmingReset(false)} />
      )}
    </ListingFormFrame>
  );
}

/** Returns the function that deletes the unfinished values and ignores later saves. */
function useAutosaveUntilFinished({ form, step }, saveUnfinished) {
  const isFinishedRef = useRef(false);
  const saveValues = useCallback(
    (values) => !isFinishedRef.current && saveUnfinished({ ...values, step }),
    [saveUnfinished, step],
  );
  useDraftAutosave(form, saveValues);

  // A change of step changes no value, so the autosave does not see it.
  const { getValues } = form;
  useEffect(() => {
    saveValues(getValues());
  }, [getValues, saveValues]);

  return () => {
    isFinishedRef.current = true;
    return saveUnfinished(null);
  };
}

/** `vehicle` is named on a step that does not show it. */
function RestoredNotice({ vehicle, onPress }) {
  const { t } = useTranslation();
  const title = vehicle && `${vehicle.plate} · ${vehicle.make.name} ${vehicle.model.name}`;
  return (
    <Notice tone="brand" icon={FilePen} title={title} message={t('sell.form.restored')}>
      <Button variant="link" isCompact label={t('sell.form.startOver')} onPress={onPress} />
    </Notice>
  );
}
