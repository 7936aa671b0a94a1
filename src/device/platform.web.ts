import { useSyncExternalStore } from 'react';
import type { Role, ViewProps, ViewStyle } from 'react-native';

import { STORAGE_KEYS } from '@/constants/storage';
import { WEB_BASE_FONT_SIZE, WEB_FONT_FAMILY } from '@/constants/theme';
import { FALLBACK_ID } from '@contract/charity';
import type { Language } from '@contract/languages';

/** Keeps the Tab key off a covered screen. */
export const coveredStyle = { visibility: 'hidden' } as ViewStyle;

export const FONT_FAMILY = WEB_FONT_FAMILY;

/** Only rem follows the browser's font size. React Native's types know no units. */
export function scalable(size: number): number {
  return `${size / WEB_BASE_FONT_SIZE}rem` as unknown as number;
}

/** A browser announces role="alert" by itself. */
export function announce(_message: string): void {}

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}

/** Signing out in one tab must clear the others, or they would show and save her data again. */
export function watchOtherCopies(): void {
  addEventListener('storage', ({ key }) => {
    if (key === STORAGE_KEYS.account) location.replace('/');
  });
}

/** In a new tab: expo-linking would replace the app, and lose a half-filled form. */
export function openOutside(url: string): void {
  open(url, /^(tel|sms):/.test(url) ? '_self' : '_blank', 'noopener');
}

/** From the first screen, since the one that she is on may be what fails. */
export function restartApp(): void {
  location.replace('/');
}

export const TAB_ROLE: Role = 'tab';
export const TAB_BAR_ROLE: ViewProps = { role: 'tablist' };

function onFragmentChange(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** What follows the # in the address. A browser never sends it to a server. */
export function useLinkFragment(): string {
  return useSyncExternalStore(onFragmentChange, () => location.hash.slice(1));
}

/** Tells of what another tab saves or deletes. */
export function onSavedElsewhere(
  listener: (name: string, text: string | null) => void,
): () => void {
  const tell = ({ key, newValue }: StorageEvent): void => listener(key ?? '', newValue);
  addEventListener('storage', tell);
  return () => removeEventListener('storage', tell);
}

export function webAddressOf(path: string): string {
  return location.origin + path;
}

/** True if it could only be copied, which she must then be told. */
export async function shareLink(text: string, url: string): Promise<boolean> {
  const canShare = Boolean(navigator.share);
  await (canShare
    ? navigator.share({ text, url })
    : navigator.clipboard.writeText(`${text}\n${url}`));
  return !canShare;
}

/** Unless the app starts, the page shows the numbers to call that the server has put in it. */
export function startIfAble(start: () => void): void {
  // The first came with Chrome 85, and the second with Safari 15.
  if (!('replaceAll' in String.prototype && 'createImageBitmap' in window)) return;
  start();
  document.getElementById(FALLBACK_ID)?.remove();
}

/** For a box as wide as its parent. `ratio` is width to height. Chrome before 88 has no aspect-ratio. */
export function shapeOf(ratio: number): Pick<ViewStyle, 'aspectRatio' | 'paddingTop'> {
  return { paddingTop: `${100 / ratio}%` };
}

export const INPUT_GROWS_BY_ITSELF = false;

export const ASKING_LEAVES_APP = false;
