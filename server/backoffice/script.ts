// Runs in the staff's browser. Every page works without it.

import { startCopying } from './browser/copying';
import { forgetKeptLists } from './browser/kept-lists';
import { keepLive } from './browser/live-parts';
import { startRecorder } from './browser/recorder';
import { startTabs } from './browser/tabs';
import { keepUnsentForms } from './browser/unsent-forms';

/** A mailed link has its token after the #, which a browser sends to no server. */
function takeTokenFromLink(input: HTMLInputElement): void {
  input.value = new URLSearchParams(location.hash.slice(1)).get('token') ?? input.value;
  if (input.value && !input.hasAttribute('aria-invalid'))
    input.closest('.field')?.setAttribute('hidden', '');
}

/** On a phone the sections are a row that scrolls. `scrollIntoView` would move the page as well. */
function revealCurrentSection(): void {
  const current = document.querySelector('.sidebar [aria-current=page]');
  const row = current?.parentElement;
  if (!current || !row) return;
  const { right, width } = current.getBoundingClientRect();
  // With half of the next one in view, to show that there are more.
  row.scrollLeft += Math.max(0, right + width / 2 - row.getBoundingClientRect().right);
}

function startPage(): void {
  revealCurrentSection();
  for (const button of document.querySelectorAll<HTMLElement>('[data-print]')) {
    button.hidden = false;
    button.addEventListener('click', () => print());
  }
  document.querySelectorAll<HTMLInputElement>('input[name=token]').forEach(takeTokenFromLink);
  document.querySelectorAll<HTMLElement>('.tabs').forEach(startTabs);
  document.querySelectorAll<HTMLElement>('[data-copy]').forEach(startCopying);
  document.querySelectorAll<HTMLElement>('[data-live]').forEach(keepLive);
  document.querySelectorAll<HTMLElement>('[data-recorder]').forEach(startRecorder);
}

if (!document.body.dataset.staff) forgetKeptLists();
startPage();
keepUnsentForms(startPage);

// With no connection, no sign-in page arrives to do this.
document.querySelector('form[action="/staff/logout"]')?.addEventListener('submit', forgetKeptLists);

// A player's error does not bubble.
addEventListener(
  'error',
  ({ target }) => {
    if (target instanceof HTMLAudioElement)
      target.parentElement?.querySelector('.unplayable')?.removeAttribute('hidden');
  },
  true,
);

// A page that answered a post, such as an import's preview, would be asked for with that post again
// on Back. So once it is left, its place in the history becomes the page that the form was on.
addEventListener('submit', () => {
  const page = document.querySelector<HTMLInputElement>('form[data-returned] [name=_page]')?.value;
  if (page?.startsWith('/staff')) history.replaceState(history.state, '', page + location.hash);
});
