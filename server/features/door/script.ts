// Runs in the browser at the door. The list works without it, one page load for each tap.

import { tally } from './tally';

const POLL_MS = 3000;
const ANSWER_MS = 8000;
/** A second tap on one button within this is the same tap. */
const DOUBLE_TAP_MS = 500;

/** A tap that the server has not answered yet. */
interface Tap {
  lineId: string;
  action: string;
  fields: Record<string, string>;
}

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
// Kept across a reload, and a new sign-in. It holds ids alone.
const taps: Tap[] = JSON.parse(sessionStorage.getItem(path) ?? '[]');
const refusals = new Map<string, string>();
/** As the server last gave each line. */
const sources = new Map(linesIn(list).map((line) => [line.id, line.outerHTML]));
let fault: 'offline' | 'signedOut' | undefined;

function linesIn(parent: Element): HTMLElement[] {
  return [...parent.children] as HTMLElement[];
}

function press(
  button: HTMLButtonElement | null,
  isPressed: boolean,
  [on, off]: [string, string],
): void {
  if (button)
    Object.assign(button, { ariaPressed: String(isPressed), value: isPressed ? off : on });
}

function showTap({ lineId, fields: { status, paid } }: Tap): void {
  const line = document.getElementById(lineId);
  if (!line) return;
  if (paid !== undefined) press(line.querySelector('[name=paid]'), paid === 'on', ['on', '']);
  if (!status) return;
  for (const button of line.querySelectorAll<HTMLButtonElement>('[data-mark]'))
    press(button, button.dataset.mark === status, [button.dataset.mark ?? '', 'Booked']);
  part<HTMLInputElement>('[name=was]', line).value = status;
}

function showTrouble(): void {
  const unsent = `${taps.length} ${taps.length === 1 ? 'tap is' : 'taps are'} not sent.`;
  const html =
    fault === 'signedOut'
      ? `You are signed out. ${taps.length > 0 ? unsent : ''} <a href="${path}">Sign in again</a>`
      : `No connection. ${taps.length > 0 ? `${unsent} <button type="button">Send again</button>` : 'Your colleagues’ ticks may be missing.'}`;
  trouble.hidden = !fault;
  if (trouble.innerHTML !== html) trouble.innerHTML = html;
}

function draw(): void {
  sessionStorage.setItem(path, JSON.stringify(taps));
  taps.forEach(showTap);
  const words = search.value
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/\s+/);
  const lines = linesIn(list);
  for (const line of lines) {
    line.hidden = !words.every((word) => line.dataset.find?.includes(word));
    const isUnsent = fault && taps.some(({ lineId }) => lineId === line.id);
    const note = isUnsent ? 'Not sent' : refusals.get(line.id);
    const shown = line.querySelector('.note');
    if (shown?.textContent === note) continue;
    shown?.remove();
    if (note)
      part('.who', line).append(
        Object.assign(document.createElement('span'), {
          className: 'note',
          role: 'alert',
          textContent: note,
        }),
      );
  }
  part('.nobody').hidden = lines.some(({ hidden }) => !hidden);
  const count = tally(
    lines.map((line) => ({
      attendance: line.querySelector<HTMLElement>('[data-mark][aria-pressed=true]')?.dataset.mark,
      isExcused: 'excused' in line.dataset,
      hasPaid: line.querySelector('[name=paid]')?.ariaPressed === 'true',
    })),
  );
  if (part('.tally').textContent !== count) part('.tally').textContent = count;
  showTrouble();
}

/** Replaces only what differs, so that her place, her focus and an open question stay. */
function adopt(fresh: HTMLElement): void {
  door.dataset.version = fresh.dataset.version;
  const focused = document.activeElement?.closest('.lines > li');
  const label = document.activeElement?.ariaLabel;
  const lines = linesIn(part('.lines', fresh));
  const ids = new Set(lines.map(({ id }) => id));
  for (const line of linesIn(list)) if (!ids.has(line.id)) line.remove();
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
  try {
    const answer = await fetch(tap?.action ?? `${path}?version=${door.dataset.version}`, {
      ...(tap && { method: 'POST', body: new URLSearchParams(tap.fields) }),
      signal: AbortSignal.timeout(ANSWER_MS),
    });
    const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
    fault = answer.url.endsWith('/staff/login')
      ? 'signedOut'
      : answer.status >= 500
        ? 'offline'
        : undefined;
    if (fault) return false;
    if (tap) {
      sources.delete(tap.lineId);
      door.dataset.version = '';
      const why = page.querySelector('[role=alert]') ?? page.querySelector('.heading p');
      if (!answer.ok) refusals.set(tap.lineId, why?.textContent ?? 'Not saved');
    }
    const fresh = page.querySelector<HTMLElement>('.door');
    if (fresh) adopt(fresh);
    return true;
  } catch {
    fault = 'offline';
    return false;
  }
}

let isBusy = false;

/** One request at a time, so that taps arrive in order and no answer is older than the last. */
async function sync(): Promise<void> {
  if (isBusy) return;
  isBusy = true;
  for (let isDone = false; !isDone;) {
    const [tap] = taps;
    const hasArrived = await exchange(tap);
    if (tap && hasArrived) taps.shift();
    isDone = !hasArrived || taps.length === 0;
    draw();
  }
  isBusy = false;
}

let last = { label: '', at: -Infinity };

list.addEventListener('submit', (event) => {
  event.preventDefault();
  const [form, button] = [event.target as HTMLFormElement, event.submitter as HTMLButtonElement];
  const lineId = form.closest('li')?.id ?? '';
  const label = `${lineId} ${button.ariaLabel}`;
  if (label === last.label && event.timeStamp - last.at < DOUBLE_TAP_MS) return;
  last = { label, at: event.timeStamp };
  const fields = {
    ...Object.fromEntries(new FormData(form)),
    ...(button.name && { [button.name]: button.value }),
  };
  taps.push({
    lineId,
    action: button.getAttribute('formaction') ?? form.action,
    fields: fields as Tap['fields'],
  });
  refusals.delete(lineId);
  draw();
  void sync();
});

// The rest are not absent while a tap says otherwise.
door.addEventListener('submit', (event) => {
  if (event.defaultPrevented || taps.length === 0) return;
  event.preventDefault();
  void sync();
});

const walkIn = door.querySelector<HTMLAnchorElement>('[data-walk-in]');
const walkInPage = walkIn?.href;
search.hidden = false;
search.addEventListener('input', () => {
  if (walkIn) walkIn.href = `${walkInPage}&q=${encodeURIComponent(search.value)}`;
  draw();
});
// So that the next name replaces the last.
search.addEventListener('focus', () => search.select());
trouble.addEventListener('click', () => void sync());
addEventListener('online', () => void sync());
addEventListener(
  'beforeunload',
  (event) => fault === 'offline' && taps.length > 0 && event.preventDefault(),
);
setInterval(() => document.hidden || void sync(), POLL_MS);
draw();
if (taps.length > 0) void sync();
