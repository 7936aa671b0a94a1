import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storage';
import { PHOTO } from '@/constants/support';
import { emptyPhotoCache, pickPhoto, recoverPhoto } from '@/device/photos';
import type { PhotoSource } from '@/device/shrinking';
import { parseStored } from '@/device/stored-json';
import { emptyVoiceCache } from '@/device/voice';
import { inTurn } from '@/session/in-turn';
import { getSession, onSessionChange, viewerOf } from '@/session/store';
import { withoutLocking } from '@/session/support-lock';

import { findDraft } from './drafts';
import { ownKey } from './keys';
import { hold } from './outbox';
import { useCached } from './queries';
import { queryClient } from './query-client';
import { noteLost } from './unsent';

// A phone with little memory kills the app while the camera is open. So what the photo is for is
// saved first, and the next start brings the photo there, or says that it is lost.

/** A ticket by its id, or a draft by its request key. */
const targetRecord = z.object({ id: z.string(), isDraft: z.boolean() });
export type PhotoTarget = z.infer<typeof targetRecord>;

const pickingRecord = targetRecord.extend({ owner: z.string() });

export function useIsPhotoRecovered(): boolean {
  return useCached(() => queryClient.getQueryData<boolean>(ownKey('recoveredPhoto')) ?? false);
}

export function dismissRecoveredPhoto(): void {
  queryClient.removeQueries({ queryKey: ownKey('recoveredPhoto') });
}

function holdPhoto({ id }: PhotoTarget, base64: string): void {
  hold(id, { kind: 'photo', type: PHOTO.type, base64 });
}

export function forgetPicking(): void {
  void inTurn(() => AsyncStorage.removeItem(STORAGE_KEYS.picking));
}

/** It is held, and not sent. Call this in her tap, with nothing awaited before, or a browser opens no picker. */
export async function pickPhotoFor(target: PhotoTarget, source: PhotoSource): Promise<void> {
  const picking = JSON.stringify({ ...target, owner: viewerOf(getSession()) });
  void inTurn(() => AsyncStorage.setItem(STORAGE_KEYS.picking, picking));
  dismissRecoveredPhoto();
  const base64 = await withoutLocking(() => pickPhoto(source)).finally(forgetPicking);
  if (base64) holdPhoto(target, base64);
}

async function resumePicking(): Promise<void> {
  const stored = await inTurn(() => AsyncStorage.getItem(STORAGE_KEYS.picking));
  const picking = parseStored(pickingRecord, stored);
  if (!picking) return emptyPhotoCache();
  forgetPicking();
  const base64 = await recoverPhoto().catch(() => undefined);
  if (picking.owner !== viewerOf(getSession())) return;
  // A draft with no words was never saved.
  if (!base64 || (picking.isDraft && !findDraft(picking.id))) return noteLost(1);
  holdPhoto(picking, base64);
  queryClient.setQueryData(ownKey('recoveredPhoto'), true);
}

/** Also leaves no photo or recording in the phone's cache, at a start or after a sign-out. */
export function watchPicking(): () => void {
  emptyVoiceCache();
  void resumePicking();
  return onSessionChange(() => {
    forgetPicking();
    emptyPhotoCache();
    emptyVoiceCache();
  });
}
