import { type ReactElement, type ReactNode, use } from 'react';

import { ReturnedNotice, TypedText } from './returned';
import { nameOf, Viewer } from './viewer';

function Masthead(): ReactElement | null {
  const { staff, menu, url } = use(Viewer);
  if (!staff) return null;
  const current = menu.findLast(({ href }) => url.startsWith(href));
  return (
    <header className="masthead">
      <div className="container">
        <nav aria-label="Sections">
          {menu
            .filter(({ onlyFor }) => !onlyFor || onlyFor === staff.role)
            .map((section) => (
              <a
                key={section.href}
                href={section.href}
                aria-current={section === current && 'page'}
              >
                {section.name}
              </a>
            ))}
        </nav>
        <form method="post" action="/staff/logout">
          <span>{nameOf(staff)}</span>
          <button>Sign out</button>
        </form>
      </div>
    </header>
  );
}

interface PageProps {
  title: string;
  /** For the browser's tab and history, where `title` is too private to be kept. */
  tabTitle?: string;
  intro?: ReactNode;
  action?: { label: string; href: string };
  narrow?: boolean;
  children: ReactNode;
}

export function Page(props: PageProps): ReactElement {
  const { title, tabTitle = title, intro, action, narrow, children } = props;
  const { done, returned, isFormGone } = use(Viewer);
  return (
    <html lang="en" data-theme="light">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${tabTitle} · Back office`}</title>
        <link rel="stylesheet" href="/back-office.css" />
      </head>
      <body>
        <Masthead />
        <main className={narrow ? 'container narrow' : 'container'}>
          <div className="heading">
            <div>
              <h1>{title}</h1>
              {intro && <p>{intro}</p>}
            </div>
            {action && (
              <a className="button" href={action.href}>
                {action.label}
              </a>
            )}
          </div>
          {done && (
            <p className="notice good" role="status">
              {done}
            </p>
          )}
          {returned && isFormGone && (
            <>
              <ReturnedNotice returned={returned} />
              <TypedText values={returned.values} />
            </>
          )}
          {children}
        </main>
      </body>
    </html>
  );
}
