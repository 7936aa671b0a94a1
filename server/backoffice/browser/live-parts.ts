/** Draws a part of a form again, from the address in `data-live`, when a field that it names changes. */
export function keepLive(part: HTMLElement): void {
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
