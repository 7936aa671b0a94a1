import { type ReactElement, use } from 'react';

import { type Frame, hasRole, nameOf, type StaffMember, Viewer } from './viewer';

/** Counting further would cost time, and tell staff nothing more. */
export const MOST_COUNTED = 99;

export function Count({ of }: { of: number | undefined }): ReactElement | null {
  return of ? <span className="count">{of > MOST_COUNTED ? `${MOST_COUNTED}+` : of}</span> : null;
}

/** On a phone its sections are one row, and the account goes to the foot of the page. */
export function Sidebar({ frame }: { frame: Frame }): ReactElement {
  const { url, staff } = use(Viewer);
  const current = frame.menu.find(({ pages }) => pages.test(url));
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
            <svg viewBox="0 0 24 24" aria-hidden>
              <path d={section.icon} />
            </svg>
            {section.name} <Count of={section.waiting} />
          </a>
        ))}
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
