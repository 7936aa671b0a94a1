import { onlineManager } from '@tanstack/react-query';
import { type AxiosResponse, create, type InternalAxiosRequestConfig, isCancel } from 'axios';

import { API_URL } from '@/constants/app';
import { REQUEST_TIMEOUT_MS } from '@/constants/timing';
import { learnServerTime } from '@/device/clock';
import { endLeftSessions } from '@/session/left-sessions';
import type { Session } from '@/session/reducer';
import {
  expireSession,
  getSession,
  getTokens,
  readTokensAgain,
  replaceTokens,
  storedTokensOtherThan,
} from '@/session/store';
import { getLock } from '@/session/support-lock';
import type { Tokens } from '@contract/accounts';
import { SUPPORT_TOKEN_HEADER } from '@contract/support';

import { ApiError, toApiError } from './errors';
import { learnOfPin } from './lock-state';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The sign-in that made the request, and the token that it carried. */
    sender?: { session: Session; accessToken?: string };
    isRetry?: boolean;
    /** By the phone's clock. */
    sentAt?: number;
    /** Carries the unlock, if there is one, and locks Support if the server wants a PIN. */
    isSupport?: boolean;
  }
}

const DEFAULTS = { baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS };

function failure(cause: unknown): ApiError {
  const error = toApiError(cause);
  // A request that the app dropped, as on leaving a screen, says nothing about the connection.
  if (!isCancel(cause)) onlineManager.setOnline(error.code !== 'NO_CONNECTION');
  return error;
}

function accept(response: AxiosResponse): AxiosResponse {
  // When prepaid data runs out, the network may answer 200 with its own top-up page.
  if (response.status !== 204 && typeof response.data !== 'object') {
    throw failure(new ApiError('NO_CONNECTION'));
  }
  onlineManager.setOnline(true);
  return response;
}

export const IN_SUPPORT = { isSupport: true } as const;

/** For routes that are the same for everyone. It sends no token. */
export const publicApi = create(DEFAULTS);
publicApi.interceptors.request.use(
  (config) => Object.assign(config, { sentAt: Date.now() }),
  null,
  {
    synchronous: true,
  },
);
publicApi.interceptors.response.use(
  (response) => {
    accept(response);
    learnServerTime(String(response.headers.date), response.config.sentAt ?? 0);
    return response;
  },
  (error) => Promise.reject(failure(error)),
);

/** For whoever is signed in, or a guest. */
export const api = create(DEFAULTS);

function requireSameSession(session: Session | undefined): void {
  if (session !== getSession()) throw new ApiError('UNAUTHORIZED');
}

async function refresh(session: Session, refreshToken: string): Promise<void> {
  try {
    const { data } = await publicApi.post<Tokens>('/auth/refresh', { refreshToken });
    requireSameSession(session);
    await replaceTokens(data);
  } catch (error) {
    // Only the server's refusal ends a session. A weak signal must not lock her out.
    if (toApiError(error).code !== 'UNAUTHORIZED') throw error;
    const newer = await storedTokensOtherThan(refreshToken);
    requireSameSession(session);
    if (newer) return refresh(session, newer.refreshToken);
    expireSession();
    throw error;
  }
}

const refreshes = new WeakMap<Session, Promise<void>>();

function refreshOnce(session: Session, refreshToken: string): Promise<void> {
  const running =
    refreshes.get(session) ??
    refresh(session, refreshToken).finally(() => refreshes.delete(session));
  refreshes.set(session, running);
  return running;
}

api.interceptors.request.use(
  (config) => {
    const accessToken = getTokens()?.accessToken;
    config.sender = { session: getSession(), accessToken };
    if (accessToken) config.headers.setAuthorization(`Bearer ${accessToken}`);
    const { token } = getLock();
    if (config.isSupport && token) config.headers.set(SUPPORT_TOKEN_HEADER, token);
    return config;
  },
  null,
  { synchronous: true },
);

// An answer to an earlier sign-in is dropped, and its request is never retried as someone else.
api.interceptors.response.use(
  (response) => {
    requireSameSession(response.config.sender?.session);
    return accept(response);
  },
  async (cause: { config?: InternalAxiosRequestConfig }) => {
    const error = failure(cause);
    const { config } = cause;
    requireSameSession(config?.sender?.session);
    if (
      error.code === 'PIN_REQUIRED' &&
      config?.isSupport &&
      config.headers.get(SUPPORT_TOKEN_HEADER) === getLock().token
    )
      learnOfPin();
    if (error.code !== 'UNAUTHORIZED' || !config?.sender || config.isRetry) throw error;

    const { session, accessToken } = config.sender;
    if (session.status === 'signedIn' && !getTokens() && !(await readTokensAgain())) {
      throw new ApiError('NO_KEYCHAIN');
    }
    const tokens = getTokens();
    requireSameSession(session);
    if (!tokens) throw error;
    if (accessToken === tokens.accessToken) await refreshOnce(session, tokens.refreshToken);
    requireSameSession(session);
    return api.request({ ...config, isRetry: true });
  },
);

export function endLeftSessionsOnServer(): void {
  void endLeftSessions((refreshToken) => publicApi.post('/auth/logout', { refreshToken }));
}
