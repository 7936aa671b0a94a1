// Runs in the browser. With no connection, the back office's worker shows the copy that is kept here.

import { KEPT_LIST } from '@contract/back-office-storage';

import { forgetKeptLists } from '../../backoffice/browser/kept-lists';
import { registerWorker } from '../../backoffice/browser/worker';

if ('serviceWorker' in navigator) registerWorker().catch(() => undefined);

export function keepForOffline(path: string, page: Document): void {
  const copy = page.documentElement.cloneNode(true) as HTMLElement;
  copy.querySelector('body')?.setAttribute('data-kept', '');
  for (const notice of copy.querySelectorAll('main > .notice')) notice.remove();
  try {
    sessionStorage.setItem(KEPT_LIST + path, `<!doctype html>${copy.outerHTML}`);
  } catch {
    // The tab's storage is full, and an older copy must not stand in for this one.
    forgetKeptLists();
  }
}
