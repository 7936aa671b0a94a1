import { type ReactElement, type ReactNode, use } from 'react';

import { ReturnedNotice, TypedText } from './returned';
import { Account, Sidebar } from './sidebar';
import { Viewer } from './viewer';

interface PageProps {
  title: string;
  /** For the browser's tab and history, where `title` is too private to be kept. */
  tabTitle?: string;
  intro?: ReactNode;
  /** The list that a record belongs to. */
  back?: { label: string; href: string };
  actions?: ReactNode;
  narrow?: boolean;
  wide?: boolean;
  /** The address of a script that only this page needs. */
  ownScript?: string;
  children: ReactNode;
}

export function Page(props: PageProps): ReactElement {
  const { title, tabTitle = title, intro, back, actions, narrow, wide, children } = props;
  const { staff, frame, done, returned, isFormGone, followsPost } = use(Viewer);
  return (
    <html lang="en" data-theme="light">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {/* Or an iPhone would make a link of a number that she asked not to be called on. */}
        <meta name="format-detection" content="telephone=no" />
        <title>{`${tabTitle} · Back office`}</title>
        <link rel="manifest" href="/back-office.webmanifest" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <link rel="stylesheet" href="/back-office.css" />
        <script type="module" src="/back-office.js" blocking="render" />
        {props.ownScript && <script type="module" src={props.ownScript} blocking="render" />}
      </head>
      <body className={staff && frame ? 'framed' : undefined} data-staff={staff?.id}>
        {staff && frame && <Sidebar frame={frame} />}
        <main
          className={['container', narrow && 'narrow', wide && 'broad'].filter(Boolean).join(' ')}
          data-settling={followsPost || undefined}
        >
          {!staff && frame?.logo && <img className="logo" src={frame.logo} alt="" />}
          {back && (
            <a className="back" href={back.href}>
              ← {back.label}
            </a>
          )}
          <div className="heading">
            <div>
              <h1>{title}</h1>
              {intro && <p>{intro}</p>}
            </div>
            {actions && <div className="actions">{actions}</div>}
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
        {staff && <Account staff={staff} />}
      </body>
    </html>
  );
}

/** Without script, the browser's own Print does the same. */
export function PrintButton(): ReactElement {
  return (
    <button type="button" className="button outline" data-print hidden>
      Print
    </button>
  );
}
