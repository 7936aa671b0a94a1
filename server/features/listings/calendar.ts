import type { FastifyReply } from 'fastify';

import type { Instant } from '@contract/dates';
import type { Language } from '@contract/languages';
import type { Meeting } from '@contract/listings';
import { translated } from '@contract/translations';

import type { Words } from './words';

interface Listing extends Words {
  version: number;
}

type Entry = Meeting & { id: string; cancelled: boolean };

/** An .ics file. Adding it again updates her calendar's entries, which keep their ids. */
export async function sendCalendar(
  reply: FastifyReply,
  {
    listing,
    entries,
    url,
    language = 'en',
  }: { listing: Listing; entries: Entry[]; url: string; language?: Language },
  now: Instant,
): Promise<FastifyReply> {
  const { ICalCalendar, ICalEventStatus } = await import('ical-generator');
  const { title, description } = translated(listing, language);
  const calendar = new ICalCalendar({ prodId: '//charity-membership//hub//EN' });
  for (const { id, startAt, endAt, venue, cancelled } of entries) {
    calendar.createEvent({
      id,
      sequence: listing.version,
      stamp: new Date(now),
      start: new Date(startAt),
      end: new Date(endAt),
      summary: title,
      // Once is enough, and a thousand times would be megabytes.
      description: id === entries[0]?.id ? description : undefined,
      location: venue,
      url,
      status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  return reply
    .type('text/calendar; charset=utf-8')
    .header('content-disposition', 'attachment; filename="calendar.ics"')
    .send(calendar.toString());
}
