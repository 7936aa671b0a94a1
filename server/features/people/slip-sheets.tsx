import { setImmediate } from 'node:timers/promises';

import type { ReactElement } from 'react';

import { codeLink } from '@contract/accounts';
import { addDays, dateInZone } from '@contract/dates';

import { Page, PrintButton } from '../../backoffice/page';
import { countOf } from '../../backoffice/parts';
import { QrCode, qrOf } from '../../backoffice/qr-code';
import type { Context } from '../../platform/context';
import { findCode } from '../accounts/codes';
import { voiceOf } from '../notices/push-text';
import { inGroups } from './code-page';
import { getRecord } from './records';
import { SLIP_TEXTS } from './slip-texts';

/** Undefined if it was not stored, or has been used or replaced since. */
async function drawSlip(ctx: Context, code: string): Promise<ReactElement | undefined> {
  const stored = await findCode(ctx.db.read, code, ctx.now());
  if (!stored) return undefined;
  const { fullName, memberNo, phone, language } = await getRecord(ctx.db.read, stored.profileId);
  const { scan, orType, keep } = SLIP_TEXTS[language];
  const lastWholeDay = addDays(dateInZone(stored.expiresAt, ctx.charity.timeZone), -1);
  return (
    <div key={code} className="slip" lang={language}>
      <QrCode qr={qrOf(codeLink(ctx.publicUrl, code, language))} label={`Code for ${fullName}`} />
      <div>
        <h2>{fullName}</h2>
        {/* To tell apart two women of one name. */}
        <small>{memberNo ?? (phone && `…${phone.slice(-4)}`)}</small>
        <p>{scan}</p>
        <p>{orType.replace('%{address}', `${new URL(ctx.publicUrl).host}/code`)}</p>
      </div>
      <p className="digits">{inGroups(code)}</p>
      <small>{keep.replace('%{day}', voiceOf(language, ctx.charity).weekday(lastWholeDay))}</small>
    </div>
  );
}

/** Shown once, as the answer to the form: only the codes' hashes are stored. */
export async function slipSheets(ctx: Context, codes: string[]): Promise<ReactElement> {
  const slips: ReactElement[] = [];
  for (const code of codes) {
    slips.push(...[(await drawSlip(ctx, code)) ?? []].flat());
    // Working out a QR code takes a few milliseconds.
    await setImmediate();
  }
  const leftOut = codes.length - slips.length;
  return (
    <Page
      title={countOf(slips.length, 'slip')}
      back={{ label: 'Slips', href: '/staff/people/slips' }}
      intro="Print them now, since they cannot be shown again. Give each only to the woman whose name it has."
      actions={<PrintButton />}
    >
      {leftOut > 0 && (
        <p className="notice waiting">
          {`Left out: ${leftOut}, who now have the app or a newer code, or are no longer on record.`}
        </p>
      )}
      <div className="slips">{slips}</div>
    </Page>
  );
}
