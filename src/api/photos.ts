import { useQuery } from '@tanstack/react-query';

import { PHOTO_TIMEOUT_MS } from '@/constants/timing';
import { getSession, viewerOf } from '@/session/store';
import type { Failure, Remote } from '@/types/remote';

import { api, IN_SUPPORT } from './client';
import { newRequestKey } from './drafts';
import { ApiError, toApiError } from './errors';
import { type Key, ownKey } from './keys';
import { isLocked } from './lock-state';
import { useCached } from './queries';
import { queryClient } from './query-client';
import { once, ticketPath } from './ticket-requests';

// A photo is held as base64 in memory, so that no cache or gallery ever gets it.

export interface UnsentPhoto {
  requestKey: string;
  base64: string;
  /** While it is on its way, or next in line. */
  isSending?: boolean;
  /** Why it waits for her to try again. */
  error?: Failure;
}

function changeUnsent(key: Key, change: (photos: UnsentPhoto[]) => UnsentPhoto[]): void {
  // After a sign-out there is nobody to keep it for.
  if (key[0] === viewerOf(getSession()))
    queryClient.setQueryData<UnsentPhoto[]>(key, (photos = []) => change(photos));
}

/** A ticket's by its id, and a draft's by its request key. */
function unsentPhotos(id: string): UnsentPhoto[] {
  return queryClient.getQueryData<UnsentPhoto[]>(ownKey('unsentPhotos', id)) ?? [];
}

export function useUnsentPhotos(id: string): UnsentPhoto[] {
  return useCached(() => unsentPhotos(id));
}

/** To a draft or a ticket, without sending it. */
export function attachPhoto(id: string, base64: string): void {
  changeUnsent(ownKey('unsentPhotos', id), (photos) => [
    ...photos,
    { requestKey: newRequestKey(), base64 },
  ]);
}

/** Only once the ticket has arrived, so that a photo which fails cannot cost her the ticket. */
export function sendAttached(draftKey: string, ticketId: string): void {
  for (const photo of unsentPhotos(draftKey)) {
    sendPhoto(ticketId, photo);
    discardPhoto(draftKey, photo);
  }
}

/** Those that a lock stopped on their way. */
export function resumePhotos(): void {
  for (const [key, photos = []] of queryClient.getQueriesData<UnsentPhoto[]>({
    queryKey: ownKey('unsentPhotos'),
  })) {
    for (const photo of photos)
      if (photo.error?.code === 'PIN_REQUIRED') sendPhoto(String(key[2]), photo);
  }
}

export function discardPhoto(ticketId: string, { requestKey }: UnsentPhoto): void {
  changeUnsent(ownKey('unsentPhotos', ticketId), (photos) =>
    photos.filter((photo) => photo.requestKey !== requestKey),
  );
}

let lastUpload: Promise<unknown> = Promise.resolve();

/** One at a time, and on after she has left the screen. Sent again, it keeps its key and is stored once. */
export function sendPhoto(
  ticketId: string,
  { base64, requestKey = newRequestKey() }: { base64: string; requestKey?: string },
): void {
  const key = ownKey('unsentPhotos', ticketId);
  const session = getSession();
  const show = (photo: UnsentPhoto): void =>
    changeUnsent(key, (photos) => [
      ...photos.filter((other) => other.requestKey !== requestKey),
      photo,
    ]);
  async function upload(): Promise<void> {
    if (session !== getSession()) return;
    if (isLocked()) throw new ApiError('PIN_REQUIRED');
    const { buffer } = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    const config = once(requestKey);
    await api.post(`${ticketPath(ticketId)}/photos`, buffer, {
      ...config,
      headers: { ...config.headers, 'Content-Type': 'image/jpeg' },
      timeout: PHOTO_TIMEOUT_MS,
    });
    discardPhoto(ticketId, { requestKey, base64 });
    void queryClient.invalidateQueries({ queryKey: ownKey('thread', ticketId) });
  }
  show({ requestKey, base64, isSending: true });
  lastUpload = lastUpload
    .then(upload)
    .catch((error: unknown) => show({ requestKey, base64, error: toApiError(error) }));
}

function textOf(bytes: ArrayBuffer): string {
  return Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('');
}

/** Fetched only once she asks for it: it costs data, and someone may be looking. */
export function usePhoto(ticketId: string, photoId: string): Remote<string> {
  const { data, error, refetch } = useQuery({
    queryKey: ownKey('photo', photoId),
    queryFn: async ({ signal }) => {
      const answer = await api.get<{ base64: string }>(
        `${ticketPath(ticketId)}/photos/${photoId}`,
        {
          ...IN_SUPPORT,
          signal,
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
          // A refusal arrives as bytes too, and anything else is from something in between.
          transformResponse(bytes: ArrayBuffer, headers) {
            const type = String(headers['content-type']);
            if (type === 'image/jpeg') return { base64: btoa(textOf(bytes)) };
            return type.includes('json') ? JSON.parse(textOf(bytes)) : '';
          },
        },
      );
      return answer.data.base64;
    },
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
  });
  return { data, error, refetch };
}
