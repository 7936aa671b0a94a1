import { notifyManager, useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { endSession, getSession, getTokens, startSession, useSession } from '@/session/store';
import type { Remote } from '@/types/remote';
import type {
  Credentials,
  PasswordReset,
  Profile,
  ProfileChange,
  Registration,
  SignedIn,
} from '@contract/accounts';
import type { Language } from '@contract/languages';

import { api, publicApi } from './client';
import { ownKey } from './keys';
import { updateCached, useOwnQuery, type Write } from './queries';
import { queryClient } from './query-client';

export interface Arrival {
  /** Someone else's session had expired on this phone. */
  replacedAccount: boolean;
}

async function enter(path: string, body: Credentials | Registration): Promise<Arrival> {
  const { profile, ...tokens } = (await publicApi.post<SignedIn>(path, body)).data;
  const previous = getSession().accountId;
  startSession(profile.id, tokens);
  updateCached(ownKey('profile'), () => profile);
  return { replacedAccount: previous !== null && previous !== profile.id };
}

export function useSignIn(): Write<Credentials, Arrival> {
  return useMutation({ mutationFn: (credentials) => enter('/auth/login', credentials) });
}

export function useRegister(): Write<Registration, Arrival> {
  return useMutation({ mutationFn: (registration) => enter('/auth/register', registration) });
}

/** The phone is wiped first, so signing out works offline too. */
export function signOut(): void {
  const refreshToken = getTokens()?.refreshToken;
  endSession();
  if (refreshToken) publicApi.post('/auth/logout', { refreshToken }).catch(() => undefined);
}

export function useForgotPassword(): Write<{ email: string }> {
  return useMutation({ mutationFn: (body) => publicApi.post('/auth/forgot-password', body) });
}

export function useResetPassword(): Write<PasswordReset> {
  return useMutation({ mutationFn: (reset) => publicApi.post('/auth/reset-password', reset) });
}

export function useProfile(): Remote<Profile> {
  return useOwnQuery('profile', '/me/profile');
}

function onCacheChange(listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

/** Follows the cached profile from outside any screen, and fetches nothing itself. */
export function useProfileLanguage(): Language | undefined {
  useSession();
  return useSyncExternalStore(
    onCacheChange,
    () => queryClient.getQueryData<Profile>(ownKey('profile'))?.language,
  );
}

async function changeProfile(change: ProfileChange): Promise<void> {
  const { data } = await api.patch<Profile>('/me/profile', change);
  updateCached(ownKey('profile'), () => data);
}

export function useChangeProfile(): Write<ProfileChange> {
  return useMutation({ mutationFn: changeProfile });
}

/** Shows the new language at once, and goes back if the server does not take it. */
export function useChangeLanguage(): Write<Language> {
  return useMutation({
    mutationFn: async (language) => {
      const key = ownKey('profile');
      const before = queryClient.getQueryData<Profile>(key);
      updateCached<Profile>(key, (profile) => profile && { ...profile, language });
      try {
        await changeProfile({ language });
      } catch (error) {
        updateCached<Profile>(key, (profile) => profile && before);
        throw error;
      }
    },
  });
}
