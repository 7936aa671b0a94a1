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
    history.replaceState(null, '', hash);
    openTab(named());
  });
}

/** Draws a part of a form again, from the address in `data-live`, when a field that it names changes. */
function keepLive(part: HTMLElement): void {
  const form = part.closest('form');
  const names = part.dataset.from?.split(' ') ?? [];
  let request = new AbortController();
  form?.addEventListener('change', async ({ target }) => {
    const { name } = target as HTMLInputElement;
    if (!names.includes(name) || part.contains(target as Node)) return;
    request.abort();
    request = new AbortController();
    const fields = [...new FormData(form)].filter(([each]) => names.includes(each)) as string[][];
    const answer = await fetch(`${part.dataset.live}?${new URLSearchParams(fields)}`, {
      signal: request.signal,
      redirect: 'error',
    }).catch(() => undefined);
    if (answer?.ok) part.innerHTML = await answer.text();
  });
}

document.querySelectorAll<HTMLElement>('.tabs').forEach(startTabs);
document.querySelectorAll<HTMLElement>('[data-live]').forEach(keepLive);
