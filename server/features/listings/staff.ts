import type { FastifyInstance } from 'fastify';

import { replyInput } from '@contract/support';

import { type StaffAction, staffAction } from '../../backoffice/action';
import { allValues, firstValue, HIDDEN, ifStaffPage } from '../../backoffice/form-state';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { parseInput } from '../../platform/errors';
import { sendMessage, type Subject } from './news';
import { headcount } from './telling-forms';
import { pageOf } from './telling-sections';
import { getListingNotice, markTold, unmarkTold } from './unseen';

/** Draws an activity's or a course's page. Those features are above this one, and hand it in. */
type ListingPages = Record<'activity' | 'course', StaffAction['page']>;

export function toldForms(staff: FastifyInstance, ctx: Context, pages: ListingPages): void {
  const ticks = [
    { path: 'told', mark: markTold, says: 'She is ticked as told.' },
    { path: 'untold', mark: unmarkTold, says: 'The tick is taken back.' },
  ] as const;
  for (const { path, mark, says } of ticks) {
    staffAction(staff, ctx, `/notices/:id/${path}`, {
      outcome: { name: `notice.${path}`, says },
      run: async (trx, { id, values }) => ({
        profileId: await mark(trx, id, allValues(values, 'listingId')),
      }),
      async next(id, { values }) {
        const { ref, profileId } = await getListingNotice(ctx.db.read, id);
        // Every week of a series shows the list, so the notice may be another week's.
        const page = ifStaffPage(firstValue(values, HIDDEN.page))?.split('?')[0] ?? pageOf(ref);
        return `${page}#tell-${profileId}`;
      },
      async page(id, request) {
        const { activityId, courseId } = (await getListingNotice(ctx.db.read, id)).ref;
        return activityId === undefined
          ? pages.course(courseId, request)
          : pages.activity(activityId, request);
      },
    });
  }
}

/** The action behind `MessageForm`. */
export function messageAction(
  ctx: Context,
  name: string,
  subjectOf: (db: Reader, id: string) => Promise<Subject>,
): Pick<StaffAction, 'outcome' | 'run' | 'shown'> {
  return {
    outcome: { name, says: 'Your message is sent.' },
    // Overrides the page's own check: a colleague's edit does not make a message stale.
    shown: undefined,
    async run(trx, { id, values }) {
      const subject = await subjectOf(trx, id);
      const count = await sendMessage(trx, subject, parseInput(replyInput, values).body, ctx.now());
      return { says: `Your message is sent to ${headcount(count)}.` };
    },
  };
}
