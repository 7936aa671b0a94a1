import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storage';
import { emptyPhotoCache, pickPhoto, recoverPhoto } from '@/device/photos';
import type { PhotoSource } from '@/device/shrinking';
import { parseStored } from '@/device/stored-json';
import { inTurn } from '@/session/in-turn';
import { getSession, onSessionChange, viewerOf } from '@/session/store';
import { withoutLocking } from '@/session/support-lock';

import { findDraft } from './drafts';
import { ownKey } from './keys';
import { attachPhoto } from './photos';
import { useCached } from './queries';
import { queryClient } from './query-client';

// A phone with little memory kills the app while the camera is open. So what the photo is for is
// saved first, and the next start brings the photo there, or says that it is lost.

/** A ticket by its id, or a draft by its request key. */
const targetRecord = z.object({ id: z.string(), isDraft: z.boolean() });
export type PhotoTarget = z.infer<typeof targetRecord>;

const pickingRecord = targetRecord.extend({ owner: z.string() });

type Interruption = 'photoRecovered' | 'photoLost';

export function useInterruptedPhoto(): Interruption | undefined {
  return useCached(() => queryClient.getQueryData<Interruption>(ownKey('interruptedPhoto')));
}

export function dismissInterruptedPhoto(): void {
  queryClient.removeQueries({ queryKey: ownKey('interruptedPhoto') });
}

export function forgetPicking(): void {
  void inTurn(() => AsyncStorage.removeItem(STORAGE_KEYS.picking));
}

/** Undefined if she chose none. Call it in her tap, with nothing awaited before, or a browser opens no picker. */
export function pickPhotoFor(
  target: PhotoTarget,
  source: PhotoSource,
): Promise<string | undefined> {
  const picking = JSON.stringify({ ...target, owner: viewerOf(getSession()) });
  void inTurn(() => AsyncStorage.setItem(STORAGE_KEYS.picking, picking));
  dismissInterruptedPhoto();
  return withoutLocking(() => pickPhoto(source)).finally(forgetPicking);
}

async function resumePicking(): Promise<void> {
  const stored = await inTurn(() => AsyncStorage.getItem(STORAGE_KEYS.picking));
  const picking = parseStored(pickingRecord, stored);
  if (!picking) return emptyPhotoCache();
  forgetPicking();
  const base64 = await recoverPhoto().catch(() => undefined);
  if (picking.owner !== viewerOf(getSession())) return;
  // A draft with no words was never saved.
  const isRecovered = base64 && (!picking.isDraft || findDraft(picking.id));
  // Not sent until she says so: someone else may have been holding the camera.
  if (isRecovered) attachPhoto(picking.id, base64);
  const interruption: Interruption = isRecovered ? 'photoRecovered' : 'photoLost';
  queryClient.setQueryData(ownKey('interruptedPhoto'), interruption);
}

/** Also leaves no photo in the picker's cache, at a start or after a sign-out. */
export function watchPicking(): () => void {
  void resumePicking();
  return onSessionChange(() => {
    forgetPicking();
    emptyPhotoCache();
  });
}
