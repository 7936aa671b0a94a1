import type { ReactElement } from 'react';

/** Hidden until the page's script shows it. */
export function CopyButton({ text, children }: { text: string; children: string }): ReactElement {
  return (
    <button type="button" className="button outline" data-copy={text} aria-live="polite" hidden>
      {children}
    </button>
  );
}

export function CopyLink({ link }: { link: string }): ReactElement {
  return <CopyButton text={link}>Copy link</CopyButton>;
}
