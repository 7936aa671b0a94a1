import { useSyncExternalStore } from 'react';

import { CODE_PATH } from '@/constants/app';
import { COLORS } from '@/constants/theme';

// What the link that opened the page brought: a code, a language, or the server's preview.

let code: string | undefined;
let language: string | undefined;
let preview: HTMLElement | null = null;
const listeners = new Set<() => void>();

function setCode(next: string | undefined): void {
  code = next;
  for (const listener of listeners) listener();
}

/** The code opens her account, so it is kept in memory, and leaves the address and its history. */
function takeCode(): void {
  if (location.pathname !== CODE_PATH || !location.hash) return;
  const values = new URLSearchParams(location.hash.slice(1));
  history.replaceState(history.state, '', CODE_PATH);
  language = values.get('language') ?? undefined;
  setCode(values.get('code') || undefined);
}

/** React empties its root at once, long before the screen has its data. */
function holdPreview(): void {
  preview = document.querySelector('#root > main');
  if (!preview) return;
  const edges = { top: 0, right: 0, bottom: 0, left: 0 };
  Object.assign(preview.style, edges, { position: 'fixed', background: COLORS.page });
  document.body.append(preview);
}

/** Call it before the navigator reads the address. */
export function watchOpeningLink(): void {
  language = new URLSearchParams(location.search).get('language') ?? undefined;
  takeCode();
  // A second QR code may open in the same tab, which loads no page.
  addEventListener('popstate', takeCode);
  holdPreview();
}

export function linkedLanguage(): string | undefined {
  return language;
}

function onCodeChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useLinkedCode(): string | undefined {
  return useSyncExternalStore(onCodeChange, () => code);
}

export function forgetLinkedCode(): void {
  setCode(undefined);
}

export function endLinkPreview(): void {
  preview?.remove();
}
