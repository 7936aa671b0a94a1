const SAYS_COPIED_MS = 2000;

export function startCopying(button: HTMLElement): void {
  const [text, label] = [button.dataset.copy ?? '', button.textContent];
  button.hidden = false;
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(text);
      button.textContent = 'Copied';
      setTimeout(() => (button.textContent = label), SAYS_COPIED_MS);
    } catch {
      prompt('This browser will not copy for you. Copy it from here:', text);
    }
  });
}
