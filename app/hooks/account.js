import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PROFILE_QUERY_KEY, useSession } from '../context/SessionContext';
import * as account from '../services/account';
import { useApiMutation } from './api';

export function useConfig() {
  return useQuery({ queryKey: ['config'], queryFn: account.fetchConfig, meta: { persist: true } });
}

export function useRequestCode() {
  const { i18n } = useTranslation();
  return useApiMutation((contact) => account.requestCode({ contact, language: i18n.language }));
}

export function useVerifyCode() {
  return useApiMutation(account.verifyCode);
}

function useProfileMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    async onSuccess(user) {
      // A slower GET /me that started earlier would restore the previous profile.
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData(PROFILE_QUERY_KEY, user);
    },
  });
}

export function useUpdateProfile() {
  return useProfileMutation(account.updateProfile);
}

export function useLinkContact() {
  return useProfileMutation(account.linkContact);
}

/** Signing out works offline too: the device forgets the token even if the server cannot. */
export function useSignOut() {
  const { endSession } = useSession();
  return () => Promise.allSettled([account.revokeToken(), endSession()]);
}

export function useDeleteAccount() {
  const { endSession } = useSession();
  return useMutation({ mutationFn: account.deleteAccount, onSuccess: endSession });
}
