function openTab(target: Element | null): void {
  const panel = target?.closest('.panel');
  if (!panel) return;
  for (const each of document.querySelectorAll<HTMLElement>('.panel')) each.hidden = each !== panel;
  for (const tab of document.querySelectorAll<HTMLAnchorElement>('.tabs a')) {
    tab.ariaCurrent = tab.hash === `#${panel.id}` ? 'page' : null;
  }
  for (const link of panel.querySelectorAll<HTMLAnchorElement>('.pager a')) link.hash = panel.id;
}

const named = (): Element | null => document.getElementById(location.hash.slice(1));

addEventListener('hashchange', () => openTab(named()));

export function startTabs(tabs: HTMLElement): void {
  openTab(document.getElementById(tabs.dataset.first ?? '') ?? document.querySelector('.panel'));
  openTab(named());
  openTab(document.querySelector('form[data-returned]'));
  tabs.addEventListener('click', (event) => {
    const hash = (event.target as Element).closest('a')?.hash;
    if (!hash) return;
    // The browser would scroll the tabs out of view.
    event.preventDefault();
    history.replaceState(history.state, '', hash);
    openTab(named());
  });
}
