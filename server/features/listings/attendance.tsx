import type { ReactElement } from 'react';

import type { Attendance } from '@contract/attendance';
import { addMs, DAY_MS, type Instant } from '@contract/dates';

import { Tag } from '../../backoffice/parts';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { noLongerApplies, Refusal } from '../../platform/errors';
import { getMembership } from '../membership/service';

export function isFarAhead({ startAt }: { startAt: Instant }, now: Instant): boolean {
  return startAt > addMs(now, DAY_MS);
}

/** A mark so early is on the wrong week's list. */
export function refuseIfFarAhead(meeting: { startAt: Instant }, now: Instant): void {
  if (isFarAhead(meeting, now))
    throw noLongerApplies('This is more than a day ahead, so nobody can be marked yet.');
}

/** In words for staff. */
export async function requireMemberAtDesk(
  ctx: Context,
  db: Reader,
  profileId: string,
): Promise<void> {
  const { status } = await getMembership(ctx, db, profileId);
  if (status === 'Active') return;
  const why = status === 'Expired' ? 'her membership has lapsed' : 'she is not a member';
  throw new Refusal('MEMBERS_ONLY', { message: `This is for members only, and ${why}.` });
}

export function AttendanceTag({
  attendance,
}: {
  attendance: Attendance | null;
}): ReactElement | null {
  if (!attendance) return null;
  return attendance === 'Attended' ? (
    <Tag tone="good">Attended</Tag>
  ) : (
    <Tag tone="plain">Absent</Tag>
  );
}
