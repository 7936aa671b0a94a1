import { type ReactElement, use } from 'react';

import { type Frame, hasRole, nameOf, type StaffMember, Viewer } from './viewer';

/** Counting further would cost time, and tell staff nothing more. */
export const MOST_COUNTED = 99;

export function Count({ of }: { of: number | undefined }): ReactElement | null {
  return of ? <span className="count">{of > MOST_COUNTED ? `${MOST_COUNTED}+` : of}</span> : null;
}

const HELP_ICON =
  'M12 21a9 9 0 1 0 0-18 9 9 0 0 0 0 18zM9.5 9.5a2.5 2.5 0 1 1 3.6 2.2c-.7.4-1.1.9-1.1 1.8M12 16.5v.1';

function Icon({ path }: { path: string }): ReactElement {
  return (
    <svg viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}

/** On a phone its sections are one row, and the account goes to the foot of the page. */
export function Sidebar({ frame }: { frame: Frame }): ReactElement {
  const { url, staff } = use(Viewer);
  const isHelp = url.startsWith('/staff/help');
  const current = frame.menu.find(({ pages }) => !isHelp && pages.test(url));
  return (
    <header className="sidebar">
      <p className="brand">
        {frame.logo && <img src={frame.logo} alt="" />}
        <strong>{frame.charity}</strong>
      </p>
      {hasRole(staff, 'coordinator') && (
        <form action="/staff/people" className="find">
          <input name="q" type="search" aria-label="Find a person" placeholder="Find a person" />
        </form>
      )}
      <nav aria-label="Sections">
        {frame.menu.map((section) => (
          <a key={section.href} href={section.href} aria-current={section === current && 'page'}>
            <Icon path={section.icon} />
            {section.name} <Count of={section.waiting} />
          </a>
        ))}
        {/* In a tab of its own, so that a form or a door list stays as it is. */}
        <a
          href={frame.helpFor(url)}
          aria-current={isHelp && 'page'}
          target={isHelp ? undefined : '_blank'}
        >
          <Icon path={HELP_ICON} />
          Help
        </a>
      </nav>
    </header>
  );
}

export function Account({ staff }: { staff: StaffMember }): ReactElement {
  return (
    <footer className="account">
      <form method="post" action="/staff/logout">
        <a href="/staff/account">{nameOf(staff)}</a>
        <button>Sign out</button>
      </form>
    </footer>
  );
}
