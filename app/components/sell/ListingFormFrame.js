import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '../../hooks/hardwareBack';
import { Button } from '../base';
import { DiscardChangesGuard } from '../forms';
import { Header, Screen } from '../navigation';
import { DetailsStep } from './steps/DetailsStep';
import { PapersStep } from './steps/PapersStep';
import { PhotosStep } from './steps/PhotosStep';
import { PlateStep } from './steps/PlateStep';
import { PriceStep } from './steps/PriceStep';

const STEP_COMPONENTS = {
  plate: PlateStep,
  details: DetailsStep,
  photos: PhotosStep,
  papers: PapersStep,
  price: PriceStep,
};

/**
 * The screen around the current step, for publishing and for editing. Photos upload behind the
 * other steps, so only a submit that saves the listing (`isSubmitSaving`) waits for them.
 */
export function ListingFormFrame({
  listingForm,
  navigation,
  title,
  headerAction,
  subheader,
  notice,
  submitLabel,
  isSubmitSaving,
  onSubmit,
  onBack,
  children,
}) {
  const { form, step, uploads, plateStatus, guide } = listingForm;
  const Step = STEP_COMPONENTS[step];
  const isPlateUnavailable = plateStatus.isTaken || Boolean(plateStatus.duplicateListingId);
  useHardwareBack(onBack);

  return (
    <Screen
      scrollKey={step}
      header={
        <>
          <Header title={title} onBack={onBack} trailing={headerAction} />
          {subheader}
        </>
      }
      footer={
        isSubmitSaving && !uploads.isComplete ? (
          <PendingPhotosButton listingForm={listingForm} />
        ) : (
          <Button
            label={submitLabel}
            isDisabled={isPlateUnavailable || guide.isLoading}
            isLoading={form.isSubmitting}
            onPress={form.submitWith(onSubmit)}
          />
        )
      }
    >
      {notice}
      <Step listingForm={listingForm} navigation={navigation} />
      {children}
      <DiscardChangesGuard hasChanges={listingForm.hasUnsavedChanges} />
    </Screen>
  );
}

function PendingPhotosButton({ listingForm: { step, goToStep, uploads } }) {
  const { t } = useTranslation();
  if (uploads.isUploading) {
    const position = { number: uploads.uploadingIndex + 1, total: uploads.photos.length };
    return <Button isDisabled label={t('sell.photos.uploading', position)} />;
  }
  return (
    <Button
      label={t('sell.photos.reviewFailed')}
      isDisabled={step === 'photos'}
      onPress={() => goToStep('photos')}
    />
  );
}
