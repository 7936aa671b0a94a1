import type { ReactElement } from 'react';

import { codeLink } from '@contract/accounts';

import { Page } from '../../backoffice/page';
import { QrCode, qrOf } from '../../backoffice/qr-code';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { findCode } from '../accounts/codes';
import { getRecord } from './records';

export function inGroups(code: string): string {
  return code.replace(/\d{4}(?!$)/g, '$& ');
}

/** Shown once, as the answer to the form: only the code's hash is stored. */
export async function codePage(
  ctx: Context,
  profileId: string,
  code: string,
): Promise<ReactElement> {
  const { fullName, usesApp, language, email, phone } = await getRecord(ctx.db.read, profileId);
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
          <QrCode qr={qrOf(codeLink(ctx.publicUrl, code, language))} label="Her code, to scan" />
          <p id="code" className="code">
            {inGroups(code)}
          </p>
          <ol className="steps">
            <li>
              She scans this with her camera. Or she opens {ctx.publicUrl}, taps “I have a code” and
              types it.
            </li>
            <li>She chooses a password.</li>
          </ol>
          <p className={(email ?? phone) ? undefined : 'notice waiting'}>
            {(email ?? phone)
              ? `From then on she signs in with ${[email, phone].filter(Boolean).join(' or ')}.`
              : 'She has no phone or email on record. Add one, or she cannot sign in again.'}
          </p>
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
