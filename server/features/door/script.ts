// Runs in the browser at the door. The list works without it, one page load for each tap.

import { submitterOf } from '../../backoffice/browser/submitter';
import { keepForOffline } from './offline';
import { tally, type Unlisted } from './tally';
import { openTaps, type Tap } from './taps';

const POLL_MS = 3000;
const ANSWER_MS = 8000;
/** A second tap on one button within this is the same tap. */
const DOUBLE_TAP_MS = 500;
const SENDING = 'Sending…';
const NEEDS_SIGNAL = 'This needs a connection. The list still works, so note her name for later.';

function part<Part extends HTMLElement>(selector: string, within: ParentNode = document): Part {
  return within.querySelector(selector) as Part;
}

const door = part('.door');
const [list, search, trouble] = [
  part('.lines'),
  part<HTMLInputElement>('[type=search]', door),
  part('.trouble'),
];
const path = door.dataset.path ?? '';
const unsent = openTaps(document.body.dataset.staff ?? '', path);
const refusals = new Map<string, string>();
/** As the server last gave each line. */
const sources = new Map(linesIn(list).map((line) => [line.id, line.outerHTML]));
let fault: 'offline' | 'signedOut' | undefined;
/** Why the server no longer gives this list, as when a volunteer's day is over. */
let whyClosed: string | undefined;

function linesIn(parent: Element): HTMLElement[] {
  return [...parent.children] as HTMLElement[];
}

function press(button: HTMLButtonElement, isPressed: boolean, [on, off]: [string, string]): void {
  Object.assign(button, { ariaPressed: String(isPressed), value: isPressed ? off : on });
}

/** What the server last said of a line, with her taps on top. */
function marksOf(line: HTMLElement): Tap['fields'] {
  const saved = {
    status: part<HTMLInputElement>('[name=was]', line).value,
    paid: part<HTMLInputElement>('[name=wasPaid]', line).value,
  };
  return unsent
    .list()
    .filter(({ lineId }) => lineId === line.id)
    .reduce((marks, { fields }) => ({ ...marks, ...fields }), saved);
}

function showNote(within: HTMLElement, note: string | undefined): void {
  const shown = within.querySelector('.note');
  if (shown?.textContent === note) return;
  shown?.remove();
  if (!note) return;
  const fresh = Object.assign(document.createElement('span'), {
    className: 'note',
    textContent: note,
  });
  if (note !== SENDING) fresh.setAttribute('role', 'alert');
  within.append(fresh);
}

function showLine(line: HTMLElement): void {
  const { status, paid } = marksOf(line);
  for (const button of line.querySelectorAll<HTMLButtonElement>('[name=paid]'))
    press(button, button.dataset.on === paid, [button.dataset.on ?? '', '']);
  for (const button of line.querySelectorAll<HTMLButtonElement>('[data-mark]'))
    press(button, button.dataset.mark === status, [button.dataset.mark ?? '', 'Booked']);
  const isUnsent = unsent.list().some(({ lineId }) => lineId === line.id);
  line.classList.toggle('unsent', isUnsent);
  showNote(part('.who', line), isUnsent ? (fault ? 'Not sent' : SENDING) : refusals.get(line.id));
}

function showTrouble(): void {
  trouble.hidden = !fault && !whyClosed;
  if (!fault) {
    if (whyClosed && trouble.textContent !== whyClosed) trouble.textContent = whyClosed;
    return;
  }
  const { length } = unsent.list();
  const notSent = `${length} ${length === 1 ? 'tap is' : 'taps are'} not sent.`;
  const html =
    fault === 'signedOut'
      ? `You are signed out. ${length > 0 ? notSent : ''} <a href="${path}">Sign in again</a>`
      : `No connection. ${length > 0 ? `${notSent} <button type="button">Send again</button>` : 'Your colleagues’ ticks may be missing.'}`;
  if (trouble.innerHTML !== html) trouble.innerHTML = html;
}

/** The list has only the end of each phone number, so a whole one is matched by that. */
function fits(typed: string, facts = ''): boolean {
  const words = typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/['‘’`.,-]/g, '')
    .toLowerCase()
    .split(/\s+/);
  const phoneEnd = /^\+?\d{3,}(\d{4})$/.exec(words.join('').replace(/[()]/g, ''))?.[1];
  return words.every((word) => facts.includes(word)) || facts.split(' ').pop() === phoneEnd;
}

function draw(): void {
  const lines = linesIn(list);
  for (const line of lines) {
    line.hidden = !fits(search.value, line.dataset.find);
    showLine(line);
  }
  part('.nobody').hidden = lines.some(({ hidden }) => !hidden);
  const count = tally(
    lines.map((line) => {
      const { status = '', paid } = marksOf(line);
      const isExcused = status === 'Booked' && 'excused' in line.dataset;
      return { state: isExcused ? 'CannotCome' : status, hasPaid: paid === 'on' };
    }),
    JSON.parse(door.dataset.unlisted ?? '') as Unlisted,
  );
  if (part('.tally').textContent !== count) part('.tally').textContent = count;
  showTrouble();
}

/** Replaces only what differs, so that her place, her focus and an open question stay. */
function adopt(fresh: HTMLElement): void {
  Object.assign(door.dataset, fresh.dataset);
  const focused = document.activeElement?.closest('.lines > li');
  const label = document.activeElement?.ariaLabel;
  const lines = linesIn(part('.lines', fresh));
  const ids = new Set(lines.map(({ id }) => id));
  const gone = linesIn(list).filter(({ id }) => !ids.has(id));
  for (const line of gone) line.remove();
  // It may say that she is on the list. At any other tap, removing it would move the lines under a thumb.
  if (gone.length > 0) document.querySelector('.notice.good[role=status]')?.remove();
  lines.forEach((line, index) => {
    const [old, source] = [document.getElementById(line.id), line.outerHTML];
    if (old && sources.get(line.id) === source) return;
    sources.set(line.id, source);
    if (old) old.replaceWith(line);
    else list.insertBefore(line, list.children[index] ?? null);
    if (old === focused)
      [...line.querySelectorAll('button')]
        .find((button) => button.ariaLabel === label)
        ?.focus({ preventScroll: true });
  });
  for (const other of fresh.querySelectorAll<HTMLElement>('[data-part]')) {
    const old = part(`[data-part=${other.dataset.part}]`);
    if (old.dataset.state !== other.dataset.state) old.replaceWith(other);
  }
}

/** Sends a tap or, without one, asks for news. False if it must be tried again. */
async function exchange(tap?: Tap): Promise<boolean> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), ANSWER_MS);
  try {
    const answer = await fetch(tap?.action ?? `${path}?version=${door.dataset.version}`, {
      ...(tap && { method: 'POST', body: new URLSearchParams(tap.fields) }),
      signal: request.signal,
    });
    const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
    fault = answer.url.endsWith('/staff/login')
      ? 'signedOut'
      : answer.status >= 500
        ? 'offline'
        : undefined;
    if (fault) return false;
    const fresh = page.querySelector<HTMLElement>('.door');
    const reason = page.querySelector(fresh ? '[role=alert]' : '.heading p');
    const why = answer.ok ? undefined : (reason?.textContent ?? 'That did not work.');
    if (tap && why) refusals.set(tap.lineId, why);
    whyClosed = fresh ? undefined : why;
    if (fresh && answer.ok) keepForOffline(path, page);
    if (fresh) adopt(fresh);
    return true;
  } catch {
    fault = 'offline';
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** One request at a time, so that taps arrive in order and no answer is older than the last. */
async function sendWaiting(): Promise<void> {
  let hasArrived: boolean;
  do {
    const tap = unsent.next();
    hasArrived = await exchange(tap);
    if (tap && hasArrived) unsent.remove(tap);
    draw();
  } while (hasArrived && unsent.list().length > 0);
}

let round: Promise<void> | undefined;

/** Ends once every tap is answered, or a request has failed. */
function sync(): Promise<void> {
  return (round ??= sendWaiting().finally(() => (round = undefined)));
}

let last = { label: '', at: -Infinity };

list.addEventListener('submit', (event) => {
  event.preventDefault();
  const [form, button] = [event.target as HTMLFormElement, submitterOf(event) as HTMLButtonElement];
  const line = form.closest('li') as HTMLElement;
  const lineId = line.id;
  const label = `${lineId} ${button.ariaLabel}`;
  if (label === last.label && event.timeStamp - last.at < DOUBLE_TAP_MS) return;
  last = { label, at: event.timeStamp };
  const fields = {
    ...Object.fromEntries(new FormData(form)),
    was: marksOf(line).status,
    wasPaid: marksOf(line).paid,
    ...(button.name && { [button.name]: button.value }),
  };
  unsent.add({
    lineId,
    action: button.getAttribute('formaction') ?? form.action,
    fields: fields as Tap['fields'],
  });
  refusals.delete(lineId);
  draw();
  void sync();
});

/** Leaving with no connection would lose the list. And the rest are not absent while a tap says otherwise. */
async function leaveAfterTaps(beside: HTMLElement, leave: () => void): Promise<void> {
  const taps = [...unsent.list()];
  if (beside.querySelector('.note')?.textContent === SENDING) return;
  showNote(beside, SENDING);
  await sync();
  const isRefused = taps.some(({ lineId }) => refusals.has(lineId));
  const isBlocked = taps.length > 0 && (unsent.list().length > 0 || isRefused);
  const why =
    isBlocked && beside.closest('[data-part=rest]')
      ? 'Nobody was marked absent, because a tap did not go through. Check the list, and try again.'
      : fault === 'offline'
        ? NEEDS_SIGNAL
        : undefined;
  showNote(beside, why);
  if (!why) leave();
}

door.addEventListener('submit', (event) => {
  if (event.defaultPrevented) return;
  event.preventDefault();
  const form = event.target as HTMLFormElement;
  void leaveAfterTaps(form, () => form.submit());
});

const walkIn = door.querySelector<HTMLAnchorElement>('[data-walk-in]');
const walkInPage = walkIn?.href;
walkIn?.addEventListener('click', (event) => {
  event.preventDefault();
  void leaveAfterTaps(part('.door-bar'), () => location.assign(walkIn.href));
});
search.hidden = false;
search.addEventListener('input', () => {
  if (walkIn) walkIn.href = `${walkInPage}&q=${encodeURIComponent(search.value)}`;
  draw();
});
// So that the next name replaces the last.
search.addEventListener('focus', () => search.select());
trouble.addEventListener('click', () => void sync());
addEventListener('online', () => void sync());
// Her taps are kept, but nothing sends them while the list is closed.
addEventListener('beforeunload', (event) => unsent.list().length > 0 && event.preventDefault());
setInterval(() => document.hidden || void sync(), POLL_MS);
keepForOffline(path, document);
draw();
// A copy that was kept may be old, and does not say by itself that the connection is gone.
if (unsent.list().length > 0 || 'kept' in document.body.dataset) void sync();
