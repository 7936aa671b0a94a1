import { useMutation } from '@tanstack/react-query';

import { endSession } from '@/session/store';
import type { Remote } from '@/types/remote';
import type { Profile, ProfileChange } from '@contract/accounts';
import type { Language } from '@contract/languages';

import { api, endLeftSessionsOnServer } from './client';
import { ownKey } from './keys';
import { refetch, updateCached, useCached, useOwnQuery, type Write } from './queries';
import { queryClient } from './query-client';

/** The phone is wiped at once. The server is told now, or when the signal returns. */
export function signOut(): void {
  endSession();
  endLeftSessionsOnServer();
}

export function useProfile(): Remote<Profile> {
  return useOwnQuery('profile', '/me/profile');
}

export function useProfileLanguage(): Language | undefined {
  return useCached(() => queryClient.getQueryData<Profile>(ownKey('profile'))?.language);
}

export async function changeProfile(change: ProfileChange): Promise<void> {
  const { data } = await api.patch<Profile>('/me/profile', change);
  updateCached(ownKey('profile'), () => data);
}

export function useChangeProfile(): Write<ProfileChange> {
  return useMutation({ mutationFn: changeProfile, onError: () => void refetch(ownKey('profile')) });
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
    onError: () => void refetch(ownKey('profile')),
  });
}
