import type { ReactElement, ReactNode } from 'react';

import { Count } from './sidebar';

export interface Tab {
  id: string;
  name: string;
  count?: number;
  /** Left out where it has nothing. */
  content: ReactNode;
}

/** All are in the page, so that a change of tab loses nothing typed. Without script they follow one another. */
export function Tabs({ tabs, first }: { tabs: Tab[]; first?: string }): ReactElement {
  const shown = tabs.filter(({ content }) => Boolean(content));
  return (
    <>
      <nav className="views tabs" aria-label="On this page" data-first={first}>
        {shown.map(({ id, name, count }) => (
          <a key={id} href={`#${id}`}>
            {name} <Count of={count} />
          </a>
        ))}
      </nav>
      {shown.map(({ id, content }) => (
        <div key={id} id={id} className="panel">
          {content}
        </div>
      ))}
    </>
  );
}
