import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { applyPrefill, findPlatePrefill } from '../domain/documents/formValues';
import {
  findFirstInvalidStep,
  findReachableStep,
  STEP_SCHEMAS,
  STEPS,
} from '../domain/documents/schemas';
import { useDocumentSets } from './documents';
import { useDraftAutosave, useValidatedForm } from './forms';

/** Returns `findPrefill(plate)`, which reads only what is already on the phone. */
export function usePlatePrefill() {
  const queryClient = useQueryClient();
  const { documentSets } = useDocumentSets({ shouldFetch: false });

  function getCachedRows(resource) {
    return queryClient
      .getQueriesData({ queryKey: [resource] })
      .flatMap(([, data]) => data?.pages?.flatMap((page) => page.results) ?? data ?? []);
  }

  return (plate) =>
    findPlatePrefill(plate, {
      listings: getCachedRows('my-listings'),
      introductions: getCachedRows('introductions'),
      documentSets,
    });
}

/** The form and its position among the steps. `saveDraft({ step, values })` must be stable. */
export function useDocumentForm({ initialValues, initialStep, isCorrection, saveDraft }) {
  const navigation = useNavigation();
  const findPrefill = usePlatePrefill();
  const [{ step, isEditingFromReview }, setPosition] = useState(() => ({
    step: findReachableStep(initialStep, initialValues),
  }));
  const form = useValidatedForm({ schema: STEP_SCHEMAS[step], defaultValues: initialValues });
  const saveValues = useCallback((values) => saveDraft({ step, values }), [saveDraft, step]);
  const cancelDraftSave = useDraftAutosave(form, saveValues);

  const stepIndex = STEPS.indexOf(step);
  const isEntryStep = stepIndex === 0 || (isCorrection && step === 'review');
  const canStepBack = isEditingFromReview || !isEntryStep;

  function openStep(position, values = form.getValues()) {
    // A reset keeps the next step from validating on each keystroke before its first submit.
    form.reset(values);
    cancelDraftSave();
    saveDraft({ step: position.step, values });
    setPosition(position);
  }

  function openPreviousStep() {
    const isComplete = findFirstInvalidStep(form.getValues()) === undefined;
    const shouldReview = isEditingFromReview && isComplete;
    openStep({ step: shouldReview ? 'review' : STEPS[Math.max(0, stepIndex - 1)] });
  }

  // Android's back button steps back. The close button and the edge swipe leave the form.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (!canStepBack || event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      openPreviousStep();
    }),
  );

  function openNextStep({ plate }) {
    const prefill = step === 'plate' && findPrefill(plate);
    const values = prefill ? applyPrefill(form.getValues(), prefill) : form.getValues();
    const nextStep = isEditingFromReview ? 'review' : STEPS[stepIndex + 1];
    // An edit can invalidate another step, as when the seller takes the buyer's ID.
    const invalidStep = nextStep === 'review' ? findFirstInvalidStep(values) : undefined;
    openStep({ step: invalidStep ?? nextStep, isEditingFromReview: Boolean(invalidStep) }, values);
  }

  return {
    form,
    step,
    stepIndex,
    goBack: canStepBack ? openPreviousStep : navigation.goBack,
    continueForm: form.submitWith(openNextStep),
    editStep: (editedStep) => openStep({ step: editedStep, isEditingFromReview: true }),
    async discardDraft() {
      cancelDraftSave();
      await saveDraft(null);
    },
  };
}
