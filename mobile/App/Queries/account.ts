import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Account, Session } from '@beehive/core/api/account';
import type { Language } from '@beehive/core/languages';
import { currentLanguage, i18n } from 'App/Locales';
import { http } from 'App/Services/http';
import { endSession, startSession } from 'App/Services/session';

import { queryClient } from './client';

const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: async ({ signal }) => (await http.get<Account>('/me', { signal })).data,
});

export function useAccount(): UseQueryResult<Account> {
  return useQuery(accountQuery);
}

/** The language belongs to the account, so it follows the user to another phone. */
export function useAccountLanguage(): void {
  const language = useAccount().data?.language;

  useEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [language]);
}

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email) => http.post('/auth/request', { email, language: currentLanguage() }),
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(code) {
      const { data } = await http.post<Session>('/auth/verify', { email, code, language: currentLanguage() });
      await startSession(data);
    },
  });
}

export function useChangeLanguage(): UseMutationResult<Account, Error, Language> {
  return useMutation({
    mutationFn: async (language) => (await http.patch<Account>('/me', { language })).data,
    async onSuccess(account) {
      await queryClient.cancelQueries(accountQuery);
      queryClient.setQueryData(accountQuery.queryKey, account);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => http.delete('/me'), onSuccess: () => endSession('deleted') });
}
