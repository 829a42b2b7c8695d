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

/** The screen around the current step, for publishing and for editing. */
export function ListingFormFrame({
  listingForm,
  navigation,
  title,
  subheader,
  notice,
  submitLabel,
  onSubmit,
  onBack,
  children,
}) {
  const { t } = useTranslation();
  const { form, step, uploads, plateStatus, guide } = listingForm;
  const Step = STEP_COMPONENTS[step];
  const isBlocked = plateStatus.isTaken || Boolean(plateStatus.duplicateListingId);
  useHardwareBack(onBack);

  return (
    <Screen
      scrollKey={step}
      header={
        <>
          <Header title={title} onBack={onBack} />
          {subheader}
        </>
      }
      footer={
        <Button
          label={uploads.isUploading ? t('sell.photos.uploading') : submitLabel}
          isDisabled={isBlocked || uploads.isUploading || guide.isLoading}
          isLoading={form.isSubmitting}
          onPress={form.submitWith(onSubmit)}
        />
      }
    >
      {notice}
      <Step listingForm={listingForm} navigation={navigation} />
      {children}
      <DiscardChangesGuard hasChanges={listingForm.hasUnsavedChanges} />
    </Screen>
  );
}
