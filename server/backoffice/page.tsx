import { type ReactElement, type ReactNode, use } from 'react';

import { CurrentForm, EMPTY_FORM, type FormState } from './form-state';
import { Viewer } from './viewer';

const SECTIONS = [
  { name: 'Overview', href: '/staff' },
  { name: 'Tickets', href: '/staff/tickets', onlyFor: 'caseworker' },
  { name: 'People', href: '/staff/people' },
  { name: 'Activities', href: '/staff/activities' },
  { name: 'Courses', href: '/staff/courses' },
];

function Masthead(): ReactElement | null {
  const { staff, url } = use(Viewer);
  if (!staff) return null;
  const current = SECTIONS.findLast(({ href }) => url.startsWith(href));
  return (
    <header className="masthead">
      <div className="container">
        <nav aria-label="Sections">
          {SECTIONS.filter(({ onlyFor }) => !onlyFor || onlyFor === staff.role).map((section) => (
            <a key={section.href} href={section.href} aria-current={section === current && 'page'}>
              {section.name}
            </a>
          ))}
        </nav>
        <form method="post" action="/staff/logout">
          <span>{staff.email}</span>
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
  form?: FormState;
  narrow?: boolean;
  children: ReactNode;
}

export function Page(props: PageProps): ReactElement {
  const { title, tabTitle = title, intro, action, form = EMPTY_FORM, narrow, children } = props;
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
          {form.notice && (
            <p className="notice danger" role="alert">
              {form.notice}
            </p>
          )}
          <CurrentForm value={form}>{children}</CurrentForm>
        </main>
      </body>
    </html>
  );
}
