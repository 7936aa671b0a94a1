// Runs in the staff's browser. Every page works without it.

function openTab(target: Element | null): void {
  const panel = target?.closest('.panel');
  if (!panel) return;
  for (const each of document.querySelectorAll<HTMLElement>('.panel')) each.hidden = each !== panel;
  for (const tab of document.querySelectorAll<HTMLAnchorElement>('.tabs a')) {
    tab.ariaCurrent = tab.hash === `#${panel.id}` ? 'page' : null;
  }
  for (const link of panel.querySelectorAll<HTMLAnchorElement>('.pager a')) link.hash = panel.id;
}

function startTabs(tabs: HTMLElement): void {
  const named = (): Element | null => document.getElementById(location.hash.slice(1));
  openTab(document.getElementById(tabs.dataset.first ?? '') ?? document.querySelector('.panel'));
  openTab(named());
  openTab(document.querySelector('form[data-returned]'));
  addEventListener('hashchange', () => openTab(named()));
  tabs.addEventListener('click', (event) => {
    const hash = (event.target as Element).closest('a')?.hash;
    if (!hash) return;
    // The browser would scroll the tabs out of view.
    event.preventDefault();
    history.replaceState(history.state, '', hash);
    openTab(named());
  });
}

/** Draws a part of a form again, from the address in `data-live`, when a field that it names changes. */
function keepLive(part: HTMLElement): void {
  const form = part.closest('form');
  const names = part.dataset.from?.split(' ') ?? [];
  let request = new AbortController();
  async function draw(query: string): Promise<void> {
    request.abort();
    request = new AbortController();
    const answer = await fetch(`${part.dataset.live}?${query}`, {
      signal: request.signal,
      redirect: 'error',
    }).catch(() => undefined);
    if (answer?.ok) part.innerHTML = await answer.text();
  }
  form?.addEventListener('change', ({ target }) => {
    if (!names.includes((target as HTMLInputElement).name)) return;
    const query = String(
      new URLSearchParams(
        [...new FormData(form)].filter(([name]) => names.includes(name)) as string[][],
      ),
    );
    history.replaceState({ query }, '');
    if (!part.contains(target as Node)) void draw(query);
  });
  const isRefilled = (): boolean =>
    [...new FormData(form ?? undefined)].some(([name, value]) => value && names.includes(name));
  // After Back a browser refills the fields, but not a part that was drawn later.
  addEventListener('pageshow', () =>
    setTimeout(() => {
      if (history.state?.query && isRefilled()) void draw(history.state.query);
    }),
  );
}

/** Sending one form of a page must not lose what is typed in another, such as a reply beside a note. */
function carryTypedText(): void {
  const KEY = 'typed';
  const boxes = [...document.querySelectorAll('textarea')];
  const nameOf = (box: HTMLTextAreaElement): string =>
    `${box.form?.getAttribute('action')} ${box.name}`;
  const carried: Record<string, string> = JSON.parse(sessionStorage.getItem(KEY) ?? '{}');
  sessionStorage.removeItem(KEY);
  for (const box of boxes) box.value ||= carried[nameOf(box)] ?? '';
  document.querySelector('main')?.addEventListener('submit', ({ target }) => {
    const unsent = boxes.filter(
      (box) =>
        box.form !== target && (box.value !== box.defaultValue || box.closest('[data-returned]')),
    );
    sessionStorage.setItem(
      KEY,
      JSON.stringify(Object.fromEntries(unsent.map((box) => [nameOf(box), box.value]))),
    );
  });
}

/** A mailed link has its token after the #, which a browser sends to no server. */
function takeTokenFromLink(input: HTMLInputElement): void {
  input.value = new URLSearchParams(location.hash.slice(1)).get('token') ?? input.value;
  if (input.value && !input.ariaInvalid) input.closest('.field')?.setAttribute('hidden', '');
}

carryTypedText();
for (const button of document.querySelectorAll<HTMLElement>('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => print());
}
document.querySelectorAll<HTMLInputElement>('input[name=token]').forEach(takeTokenFromLink);
document.querySelectorAll<HTMLElement>('.tabs').forEach(startTabs);
document.querySelectorAll<HTMLElement>('[data-live]').forEach(keepLive);
