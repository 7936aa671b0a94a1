import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { getSession, startSession } from '@/session/store';
import type { Remote } from '@/types/remote';
import type {
  Claim,
  PasswordChange,
  PasswordReset,
  Registration,
  ResetRequest,
  SignedIn,
  SignIn,
  SignInRecord,
} from '@contract/accounts';

import { changeProfile } from './accounts';
import { api, endLeftSessionsOnServer, publicApi } from './client';
import type { ApiError } from './errors';
import { ownKey, sharedKey } from './keys';
import { updateCached, useOwnQuery, type Write } from './queries';

// The ways into her account: signing in, codes, passwords, and where she is signed in.

/** Told whether someone else's session was on this phone. It runs even if she has left the form. */
type OnArrival = (replacedAccount: boolean) => void;

async function enter(path: string, body: SignIn | Registration | Claim): Promise<boolean> {
  const { profile, ...tokens } = (await publicApi.post<SignedIn>(path, body)).data;
  const previous = getSession().accountId;
  startSession(profile.id, tokens);
  endLeftSessionsOnServer();
  updateCached(ownKey('profile'), () => profile);
  return previous !== null && previous !== profile.id;
}

export function useSignIn(onArrival: OnArrival): Write<SignIn> {
  return useMutation({
    mutationFn: async (credentials) => onArrival(await enter('/auth/login', credentials)),
  });
}

/** A refusal may come of her own earlier try, whose answer was lost. Her password tells. */
function enterIfHers({ email, password }: SignIn, refusal: ApiError): Promise<boolean> {
  return enter('/auth/login', { email, password }).catch((error: ApiError) => {
    throw error.code === 'NO_CONNECTION' ? error : refusal;
  });
}

export function useClaim(onArrival: OnArrival): Write<Claim> {
  return useMutation({
    mutationFn: async (claim) =>
      onArrival(
        await enter('/auth/claim', claim).catch((error: ApiError) => {
          if (!error.fields.code || !claim.email) throw error;
          return enterIfHers(claim, error);
        }),
      ),
  });
}

async function enterTakenAccount(
  registration: Registration,
  taken: ApiError,
  wasTriedHere: boolean,
): Promise<boolean> {
  const { fullName, phone, nationality, language, languageIsDefault } = registration;
  const details = { fullName, phone, nationality, ...(!languageIsDefault && { language }) };
  const replacedAccount = await enterIfHers(registration, taken);
  // She may have corrected something between the tries. If this fails, Profile shows what is stored.
  if (wasTriedHere) changeProfile(details).catch(() => undefined);
  return replacedAccount;
}

export function useRegister(onArrival: OnArrival): Write<Registration> {
  const wasUnanswered = useRef(false);
  return useMutation({
    mutationFn: async (registration) =>
      onArrival(
        await enter('/auth/register', registration).catch((error: ApiError) => {
          wasUnanswered.current ||= error.code === 'NO_CONNECTION';
          if (error.fields.email !== 'EMAIL_TAKEN') throw error;
          return enterTakenAccount(registration, error, wasUnanswered.current);
        }),
      ),
  });
}

export function useForgotPassword(): Write<ResetRequest> {
  return useMutation({ mutationFn: (body) => publicApi.post('/auth/forgot-password', body) });
}

export function useResetPassword(): Write<PasswordReset> {
  return useMutation({ mutationFn: (reset) => publicApi.post('/auth/reset-password', reset) });
}

/** Asks again when the connection returns. While that is unknown, the link counts as good. */
export function useIsResetLinkDead(token: string): boolean {
  const { error } = useQuery({
    queryKey: sharedKey('resetLink', token),
    queryFn: async () => (await publicApi.post('/auth/check-reset', { token })).status,
    gcTime: 0,
  });
  return error?.fields.token !== undefined;
}

export function useChangePassword(): Write<PasswordChange> {
  return useMutation({ mutationFn: (change) => api.post('/me/password', change) });
}

export function useSignIns(): Remote<SignInRecord[]> {
  return useOwnQuery('signIns', '/me/sign-ins');
}

export function useSignOutOthers(): Write<void> {
  return useMutation({
    async mutationFn() {
      await api.delete('/me/sign-ins');
      updateCached<SignInRecord[]>(ownKey('signIns'), (all) =>
        all?.filter(({ isThisOne }) => isThisOne),
      );
    },
  });
}
