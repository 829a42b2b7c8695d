import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { spacing } from '../../design-system/tokens';
import { STEPS, toFormValues } from '../../domain/listingForm';
import { useListingForm } from '../../hooks/listingForm';
import { Chip, ChipRow } from '../base';
import { ConfirmSheet } from '../feedback';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ListingFormFrame } from './ListingFormFrame';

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

  function goBack() {
    if (isEqual(form.getValues(), initialValues)) navigation.goBack();
    else setConfirmation('discard');
  }

  return (
    <ListingFormFrame
      listingForm={listingForm}
      navigation={navigation}
      title={t('sell.form.editTitle')}
      subheader={
        <View role="radiogroup" aria-label={t('sell.form.editTitle')} style={styles.steps}>
          <ChipRow>
            {STEPS.map((name) => (
              <Chip
                key={name}
                label={t(`sell.form.steps.${name}`)}
                isSelected={name === step}
                onPress={form.submitWith(() => goToStep(name))}
              />
            ))}
          </ChipRow>
        </View>
      }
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

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
