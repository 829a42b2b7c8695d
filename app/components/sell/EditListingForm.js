import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { toFormValues } from '../../domain/listingForm';
import { useListingForm } from '../../hooks/listingForm';
import { ConfirmSheet } from '../feedback';
import { ListingFormFrame } from './ListingFormFrame';
import { StepTabs } from './StepTabs';

/** Edits a published listing. Its steps open in any order, and each can save. */
export function EditListingForm({ navigation, listing, initialStep }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [initialValues] = useState(() => toFormValues(listing));
  const [isConfirming, setIsConfirming] = useState(false);
  const listingForm = useListingForm({ listing, defaultValues: initialValues, initialStep });
  const { form, step, goToStep } = listingForm;

  async function saveChanges({ confirmsEndingOffers }) {
    try {
      await listingForm.saveListing({ confirms_ending_offers: confirmsEndingOffers });
    } catch (error) {
      if (error.code === 'edit_ends_offers') setIsConfirming(true);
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

  return (
    <ListingFormFrame
      listingForm={listingForm}
      navigation={navigation}
      title={t('sell.form.editTitle')}
      subheader={<StepTabs selectedStep={step} onSelect={selectStep} />}
      submitLabel={t('sell.form.saveChanges')}
      isSubmitSaving
      onSubmit={() => saveChanges({ confirmsEndingOffers: false })}
      onBack={() => navigation.goBack()}
    >
      {isConfirming && (
        <ConfirmSheet
          title={t('sell.form.endOffersTitle')}
          message={t('sell.form.endOffersMessage')}
          confirmLabel={t('sell.form.endOffers')}
          isDestructive
          onConfirm={() => saveChanges({ confirmsEndingOffers: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListingFormFrame>
  );
}
