import { useQueryClient } from '@tanstack/react-query';

/** An unsent text under `draftKey`. It is held in the session's memory, so sign-out discards it. */
export function useMessageDraft(draftKey) {
  const queryClient = useQueryClient();
  const queryKey = ['message-draft', draftKey];
  return {
    draft: queryClient.getQueryData(queryKey),
    saveDraft: (text) => queryClient.setQueryData(queryKey, text),
    deleteDraft: () => queryClient.removeQueries({ queryKey }),
  };
}
