import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import { get, useForm } from 'react-hook-form';

import { useToast } from '../context/ToastContext';
import { createSchemaResolver } from '../domain/schemaResolver';
import { createMessage } from '../domain/schemas';
import { getErrorText } from '../i18n/errorText';

const DRAFT_SAVE_DELAY_MS = 300;

/**
 * A react-hook-form form that `schema` validates. `submitWith(onValid)` returns the press handler.
 * When `onValid` rejects, a server error goes under the field that it names, and any other error
 * into a toast. The typed values stay.
 */
export function useValidatedForm({ schema, ...options }) {
  const toast = useToast();
  const form = useForm({ resolver: createSchemaResolver(schema), ...options });

  function showError(error) {
    const fieldErrors = (error.errors ?? [])
      .map((item) => ({ ...item, name: findFieldName(form.getValues(), item.attr) }))
      .filter(({ name }) => name);
    if (fieldErrors.length === 0) toast.showError(error);
    fieldErrors.forEach(({ name, ...item }, index) => {
      const message = createMessage('common.verbatim', { text: getErrorText(item) });
      form.setError(name, { type: item.code, message }, { shouldFocus: index === 0 });
    });
  }

  function submitWith(onValid, onInvalid) {
    const submitForm = form.handleSubmit(async (values) => {
      try {
        await onValid(values);
      } catch (error) {
        showError(error);
      }
    }, onInvalid);
    return () => submitForm();
  }

  return { ...form, isSubmitting: form.formState.isSubmitting, submitWith, showError };
}

/** The server's `city_id` is the form's `city`. */
function findFieldName(values, attr) {
  return attr && [attr, attr.replace(/_id$/, '')].find((name) => get(values, name) !== undefined);
}

/**
 * Calls the stable `saveDraft(values)` as the form is typed and when it unmounts.
 * Returns the function that drops a pending save, to call before deleting the draft.
 */
export function useDraftAutosave({ subscribe }, saveDraft) {
  const scheduleSave = useMemo(() => debounce(saveDraft, DRAFT_SAVE_DELAY_MS), [saveDraft]);
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => scheduleSave(values),
    });
    return () => {
      unsubscribe();
      scheduleSave.flush();
    };
  }, [subscribe, scheduleSave]);
  return scheduleSave.cancel;
}
