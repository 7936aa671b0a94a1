import { useQuery } from '@tanstack/react-query';

import { ATTACHMENT_TIMEOUT_MS } from '@/constants/timing';
import { toBase64, toLetters } from '@/device/base64';
import type { Remote } from '@/types/remote';
import type { Media } from '@/types/support';

import { api, IN_SUPPORT } from './client';
import { ownKey } from './keys';
import { ticketPath } from './ticket-requests';

// Each is fetched only once she asks for it: it costs data, and someone may be looking.

async function fetchMedia(path: string, signal: AbortSignal): Promise<Media> {
  const { data } = await api.get<Media>(path, {
    ...IN_SUPPORT,
    signal,
    responseType: 'arraybuffer',
    timeout: ATTACHMENT_TIMEOUT_MS,
    // A refusal arrives as bytes too, and anything else is from something in between.
    transformResponse(bytes: ArrayBuffer, headers) {
      const [type = ''] = String(headers['content-type']).split(';');
      if (/^(image\/jpeg|audio\/)/.test(type)) return { base64: toBase64(bytes), type };
      return type.includes('json') ? JSON.parse(toLetters(bytes)) : '';
    },
  });
  return data;
}

export function usePhoto(ticketId: string, photoId: string): Remote<Media> {
  const { data, error, refetch } = useQuery({
    queryKey: ownKey('photo', photoId),
    queryFn: ({ signal }) => fetchMedia(`${ticketPath(ticketId)}/photos/${photoId}`, signal),
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
  });
  return { data, error, refetch };
}

export function fetchVoice(ticketId: string, voiceId: string, signal: AbortSignal): Promise<Media> {
  return fetchMedia(`${ticketPath(ticketId)}/voice/${voiceId}`, signal);
}
