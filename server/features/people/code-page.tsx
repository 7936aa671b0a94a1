import type { ReactElement } from 'react';

import { Page } from '../../backoffice/page';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { findCode } from '../accounts/codes';
import { getRecord } from './records';

/** Shown once, as the answer to the form: only the code's hash is stored. */
export async function codePage(
  ctx: Context,
  profileId: string,
  code: string,
): Promise<ReactElement> {
  const { fullName, usesApp } = await getRecord(ctx.db.read, profileId);
  const stored = await findCode(ctx.db.read, code, ctx.now());
  return (
    <Page
      title={`A code for ${fullName}`}
      tabTitle="Code"
      back={{ label: 'Her page', href: `/staff/people/${profileId}` }}
      narrow
    >
      {stored ? (
        <section>
          <p id="code" className="code">
            {code.replace(/\d{4}(?!$)/g, '$& ')}
          </p>
          <ol className="steps">
            <li>She opens {ctx.publicUrl}, or the app, and taps “I have a code”.</li>
            <li>She types the code, her own email and a new password.</li>
          </ol>
          <p className="quiet">
            It works once, until {showTime(stored.expiresAt, ctx.charity.timeZone)}, and cannot be
            shown again.
            {Boolean(usesApp) && ' Using it signs her out everywhere else.'}
          </p>
        </section>
      ) : (
        <p className="notice waiting">
          That code has been used, or a newer one has taken its place.
        </p>
      )}
    </Page>
  );
}
