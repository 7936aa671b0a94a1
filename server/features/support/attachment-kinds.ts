import type { ErrorCode } from '@contract/errors';
import { type AttachmentKind, VOICE_NOTE } from '@contract/limits';

import { UnusableFile } from '../../platform/errors';
import type { TypedBytes } from '../../platform/http/ranges';
import { fillFrames } from '../../platform/images';

/** Enough to read a payslip. */
const PHOTO_FRAME = { pixels: 4_000_000, bytes: 400_000 };

/** Upright, and with no trace of where or on what it was taken. */
async function cleanPhoto(sent: Buffer): Promise<TypedBytes> {
  const [bytes] = await fillFrames(sent, [PHOTO_FRAME]);
  return { type: 'image/jpeg', bytes: bytes as Buffer };
}

/** What browsers play, by the endings of file-type, which calls any WebM or MP4 a video. */
const SOUND_TYPES: Record<string, string> = {
  webm: 'audio/webm',
  mp4: 'audio/mp4',
  m4a: 'audio/mp4',
  ogg: 'audio/ogg',
  opus: 'audio/ogg',
  mp3: 'audio/mpeg',
  aac: 'audio/aac',
  wav: 'audio/wav',
};

async function checkVoice(bytes: Buffer): Promise<TypedBytes> {
  const { fileTypeFromBuffer } = await import('file-type');
  // It throws for a file that ends inside its header.
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const type = SOUND_TYPES[found?.ext ?? ''];
  if (type) return { type, bytes };
  throw new UnusableFile(
    'This file is not a recording that a browser can play. Send WebM, M4A, Ogg, MP3, AAC or WAV.',
  );
}

interface Kind {
  noun: string;
  /** Its part of a ticket's address. */
  path: string;
  /** Of what she sends. */
  maxBytes: number;
  /** From her, on all her tickets together. */
  mostOfAnAccount: number;
  tooMany: ErrorCode;
  /** Gives what is stored, or throws `UnusableFile`. */
  accept(sent: Buffer): Promise<TypedBytes>;
}

export const ATTACHMENT_KINDS: Record<AttachmentKind, Kind> = {
  photo: {
    noun: 'photo',
    path: 'photos',
    maxBytes: 10 * 1024 * 1024,
    mostOfAnAccount: 200,
    tooMany: 'TOO_MANY_PHOTOS',
    accept: cleanPhoto,
  },
  voice: {
    noun: 'voice note',
    path: 'voice',
    maxBytes: VOICE_NOTE.bytes,
    mostOfAnAccount: 300,
    tooMany: 'TOO_MANY_VOICE_NOTES',
    accept: checkVoice,
  },
};

export const EVERY_KIND = Object.keys(ATTACHMENT_KINDS) as AttachmentKind[];

export function attachmentPath(ticketId: string, kind: AttachmentKind, id: string): string {
  return `/tickets/${ticketId}/${ATTACHMENT_KINDS[kind].path}/${id}`;
}
