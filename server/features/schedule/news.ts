import { currentNews, type Records } from '@contract/current-news';
import { NOTICES } from '@contract/notice-kinds';
import { listingOf, type Update } from '@contract/notices';
import { plansOn } from '@contract/schedule';

import { type Context, today } from '../../platform/context';
import { readCurrentNews } from '../listings/current';
import { getMembership } from '../membership/service';
import type { NewsReader, Recipient } from '../notices/sender';
import { postIdsForEach } from '../posts/service';
import { dayToRemindOf } from './jobs';
import { getSchedule } from './service';

/** For notices that are about no activity or course. Reads only the records that they need. */
async function otherNews(
  ctx: Context,
  { profileId, language, notices }: Recipient,
  postIds: string[],
): Promise<Update[]> {
  const records: Records = { now: ctx.now(), postIds };
  if (notices.some(({ kind }) => NOTICES[kind].screen === 'membership'))
    records.membership = {
      ...(await getMembership(ctx, ctx.db.read, profileId)),
      today: today(ctx),
    };
  // A reminder that was held up past midnight would wake her.
  if (notices.some(({ day }) => day && day === dayToRemindOf(ctx)?.toISODate())) {
    const schedule = await getSchedule(ctx.db.read, profileId, language);
    records.plansOn = (day) => plansOn(schedule, day, ctx.charity.timeZone);
  }
  return currentNews(notices, records);
}

export const readNewsToPush: NewsReader = async (ctx, recipients) => {
  const ofListings = await readCurrentNews(
    ctx.db.read,
    ctx.now(),
    [
      ...new Set(
        recipients.flatMap(({ notices }) => notices.flatMap((each) => listingOf(each) ?? [])),
      ),
    ],
    recipients.map(({ profileId }) => profileId),
  );
  const postsOf = await postIdsForEach(
    ctx,
    recipients.map(({ profileId }) => profileId),
  );
  const news: Update[][] = [];
  for (const her of recipients) {
    const isAsked = ({ id }: Update): boolean => her.notices.some((notice) => notice.id === id);
    const notices = her.notices.filter((notice) => !listingOf(notice));
    news.push([
      ...(ofListings.get(her.profileId) ?? []).filter(isAsked),
      ...(await otherNews(ctx, { ...her, notices }, postsOf(her.profileId))),
    ]);
  }
  return news;
};
