import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { toFormValues } from '../../domain/listingForm';
import { useListingForm } from '../../hooks/listingForm';
import { ConfirmSheet } from '../feedback';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ListingFormFrame } from './ListingFormFrame';
import { StepTabs } from './StepTabs';

/** Edits a published listing. Its steps open in any order, and each can save. */
export function EditListingForm({ navigation, listing, initialStep }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [initialValues] = useState(() => toFormValues(listing));
  const [confirmation, setConfirmation] = useState(null);
  const listingForm = useListingForm({ listing, defaultValues: initialValues, initialStep });
  const { form, step, goToStep } = listingForm;
  const closeConfirmation = () => setConfirmation(null);

  async function saveChanges({ confirmsEndingOffers }) {
    try {
      await listingForm.saveListing({ confirms_ending_offers: confirmsEndingOffers });
    } catch (error) {
      if (error.code === 'edit_ends_offers') setConfirmation('endOffers');
      else form.showError(error);
      return;
    }
    toast.showSuccess(t('sell.form.saved'));
    navigation.goBack();
  }

  function selectStep(nextStep) {
    const validateAndSwitch = form.submitWith(() => goToStep(nextStep));
    validateAndSwitch();
  }

  function goBack() {
    if (isEqual(form.getValues(), initialValues)) navigation.goBack();
    else setConfirmation('discard');
  }

  return (
    <ListingFormFrame
      listingForm={listingForm}
      navigation={navigation}
      title={t('sell.form.editTitle')}
      subheader={<StepTabs selectedStep={step} onSelect={selectStep} />}
      submitLabel={t('sell.form.saveChanges')}
      onSubmit={() => saveChanges({ confirmsEndingOffers: false })}
      onBack={goBack}
    >
      {confirmation === 'endOffers' && (
        <ConfirmSheet
          title={t('sell.form.endOffersTitle')}
          message={t('sell.form.endOffersMessage')}
          confirmLabel={t('sell.form.endOffers')}
          isDestructive
          onConfirm={() => saveChanges({ confirmsEndingOffers: true })}
          onClose={closeConfirmation}
        />
      )}
      {confirmation === 'discard' && (
        <DiscardChangesSheet onConfirm={() => navigation.goBack()} onClose={closeConfirmation} />
      )}
    </ListingFormFrame>
  );
}
