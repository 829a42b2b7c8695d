import { useQueryClient } from '@tanstack/react-query';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useValidatedForm } from './forms';

/**
 * A `useValidatedForm` whose edits return when a form with the same `draftKey` mounts, so that
 * dismissing its sheet loses nothing. Call `deleteDraft()` once the values are sent.
 * Drafts are held in the session's memory, so sign-out discards them.
 */
export function useSheetForm({ draftKey, defaultValues, ...options }) {
  const queryClient = useQueryClient();
  const queryKey = ['sheet-draft', draftKey];
  const [initialValues] = useState(defaultValues);
  const [restoredDraft, setRestoredDraft] = useState(() => queryClient.getQueryData(queryKey));
  const isSentRef = useRef(false);
  const form = useValidatedForm({
    defaultValues: { ...initialValues, ...restoredDraft },
    ...options,
  });

  // Only edited fields are kept, so that the others follow the server's next values.
  const saveDraft = useEffectEvent(() => {
    if (isSentRef.current) return;
    const edits = pickBy(form.getValues(), (value, name) => !isEqual(value, initialValues[name]));
    if (isEmpty(edits)) queryClient.removeQueries({ queryKey });
    else queryClient.setQueryData(queryKey, edits);
  });
  useEffect(() => () => saveDraft(), []);

  return {
    ...form,
    isRestored: restoredDraft !== undefined,
    discardEdits() {
      form.reset(initialValues);
      setRestoredDraft(undefined);
    },
    deleteDraft() {
      isSentRef.current = true;
      queryClient.removeQueries({ queryKey });
    },
  };
}
