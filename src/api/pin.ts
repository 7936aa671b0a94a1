import { useMutation } from '@tanstack/react-query';

import { getLock, holdUnlock, useLock } from '@/session/support-lock';

import { api, IN_SUPPORT } from './client';
import { ownKey } from './keys';
import { hasPin, setHasPin } from './lock-state';
import { resumeWith } from './outbox';
import { refetch, useCached, type Write } from './queries';

export function useHasPin(): boolean {
  return useCached(hasPin);
}

export function useIsLocked(): boolean {
  const { token } = useLock();
  return useHasPin() && !token;
}

async function unlock(pin: string): Promise<void> {
  const { round } = getLock();
  const { data } = await api.post<{ supportToken: string }>('/me/pin/unlock', { pin });
  resumeWith(data.supportToken);
  // If she has left meanwhile, it stays locked.
  if (getLock().round === round) holdUnlock(data.supportToken);
}

export function useUnlock(): Write<string> {
  return useMutation({
    mutationFn: unlock,
    // A caseworker has cleared it.
    onError: ({ code }) => code === 'NOT_ALLOWED' && setHasPin(false),
  });
}

export function useSetPin(): Write<string> {
  return useMutation({
    mutationFn: async (pin) => {
      await api.put('/me/pin', { pin }, IN_SUPPORT);
      // Before the phone knows of the PIN, so that she is not asked for what she has just typed.
      await unlock(pin).catch(() => undefined);
      setHasPin(true);
    },
    onError: () => void refetch(ownKey('profile')),
  });
}

export function useRemovePin(): Write<void> {
  return useMutation({
    mutationFn: async () => {
      await api.delete('/me/pin', IN_SUPPORT);
      setHasPin(false);
    },
    onError: () => void refetch(ownKey('profile')),
  });
}
