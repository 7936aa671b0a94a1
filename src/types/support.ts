import type { PhraseReply } from '@contract/support';

import type { Failure } from './remote';

/** A photo or a recording. It is held in memory, so that no cache or gallery ever gets it. */
export interface Media {
  base64: string;
  type: string;
}

export type Attachment = Media & ({ kind: 'photo' } | { kind: 'voice'; seconds: number });

export type Outgoing = Attachment | (PhraseReply & { kind: 'phrase' });

/** What staff do not have yet. With neither `isSending` nor `error`, it waits for her to send it. */
export type Unsent = Outgoing & {
  requestKey: string;
  /** While it is on its way, or next in line. */
  isSending?: boolean;
  /** Why it waits for her to try again. */
  error?: Failure;
};

export interface Recording {
  /** Whether it is nearly as large as the server takes. */
  isFull(): boolean;
  /** Turns the microphone off at once. */
  stop(): Promise<Media>;
}

export interface PlayListener {
  onProgress(seconds: number): void;
  onEnd(hasFailed: boolean): void;
}
