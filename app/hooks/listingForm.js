import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  findStepOfField,
  getStepSchema,
  resolvePrice,
  STEPS,
  toListingBody,
} from '../domain/listingForm';
import { useValidatedForm } from './forms';
import { usePlateAvailability, useSaveListing } from './myListings';
import { usePhotoUploads } from './photoUploads';
import { usePriceGuide } from './priceGuide';

/** The state of the vehicle form. Only the current step is validated. `listing` is the edited one. */
export function useListingForm({ listing, defaultValues, initialStep = STEPS[0] }) {
  const [step, setStep] = useState(initialStep);
  const [guideVehicle, setGuideVehicle] = useState(initialStep === 'price' ? defaultValues : null);
  const guide = usePriceGuide(guideVehicle);
  const prices = guide.data?.prices;
  const form = useValidatedForm({ schema: getStepSchema(step, prices), defaultValues });
  const uploads = usePhotoUploads(form);
  const saveMutation = useSaveListing(listing?.id);
  const isEdited = useWatch({
    control: form.control,
    compute: (values) => !isEqual(values, defaultValues),
  });
  const [plate, priceBand, typedPrice] = useWatch({
    control: form.control,
    name: ['plate', 'price_band', 'asking_price'],
  });
  const price = resolvePrice({ price_band: priceBand, asking_price: typedPrice }, prices);

  const isPublished = Boolean(listing?.published_at);
  const { data: availability } = usePlateAvailability(
    step === 'plate' && !isPublished ? plate : '',
  );
  const duplicateListingId =
    availability?.own_listing_id === listing?.id ? null : availability?.own_listing_id;

  // A submitted form validates on every keystroke, which the next step must not inherit.
  const { reset, formState } = form;
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset(undefined, { keepValues: true });
  }, [formState.isSubmitSuccessful, reset]);

  function goToStep(nextStep) {
    form.clearErrors();
    setGuideVehicle(nextStep === 'price' ? form.getValues() : null);
    setStep(nextStep);
  }

  /** `overrides` replace fields of the body. A refusal opens the step of the refused field. */
  async function saveListing(overrides) {
    const body = { ...toListingBody({ ...form.getValues(), ...price }, listing), ...overrides };
    try {
      return await saveMutation.mutateAsync(body);
    } catch (error) {
      const fieldName = error.code === 'plate_taken' ? 'plate' : error.errors?.[0].attr;
      const invalidStep = findStepOfField(fieldName);
      if (invalidStep) goToStep(invalidStep);
      throw error;
    }
  }

  return {
    form,
    step,
    stepIndex: STEPS.indexOf(step),
    goToStep,
    saveListing,
    uploads,
    guide,
    guideVehicle,
    price,
    isPublished,
    // A new listing is autosaved on the device.
    hasUnsavedChanges:
      Boolean(listing) && isEdited && !saveMutation.isPending && !saveMutation.isSuccess,
    plateStatus: {
      plate,
      isChecked: availability !== undefined,
      isTaken: availability?.is_available === false,
      duplicateListingId,
    },
  };
}
