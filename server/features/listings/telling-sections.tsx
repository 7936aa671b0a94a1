import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { NOTICES } from '@contract/notice-kinds';
import { FEW_MEETINGS, wordNotice, wordTogether } from '@contract/notice-wording';
import { listingOf, type Update } from '@contract/notices';

import { Form } from '../../backoffice/form';
import { Pager, readListQuery, readPage } from '../../backoffice/lists';
import { List, Row, Section, Tag } from '../../backoffice/parts';
import type { Tab } from '../../backoffice/tabs';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { CharitySettings } from '../../platform/settings';
import type { Contact } from '../accounts/contact';
import { ContactRow } from '../accounts/contact-row';
import { asText, voiceOf } from '../notices/push-text';
import type { HerNews } from './current';
import type { ListingRef } from './news';
import { headcount, MessageForm } from './telling-forms';
import {
  isUntold,
  listContacts,
  listSent,
  listUntold,
  readUnseen,
  type Sent,
  type UnseenNews,
} from './unseen';

const OVERVIEW = { lists: 8, names: 5 };

export function pageOf({ activityId, courseId }: Pick<Update, keyof ListingRef>): string {
  return activityId ? `/staff/activities/${activityId}` : `/staff/courses/${courseId}`;
}

function UnseenRow({
  person,
  news,
  charity,
}: {
  person: Contact;
  news: HerNews[];
  charity: CharitySettings;
}): ReactElement {
  const { phone, language, profileId } = person;
  const isTold = !news.some(isUntold);
  const toSay = isTold ? news : news.filter(isUntold);
  const newestId = Math.max(...news.map(({ id }) => Number(id)));
  const inEnglish = wordTogether(toSay, voiceOf('en', charity), FEW_MEETINGS).map(
    ({ headline, subject, lines }, index) => (
      <span key={index} className="news prose">
        <strong>{`${headline}: ${subject}`}</strong>
        {lines.map((line) => `\n${line}`)}
      </span>
    ),
  );
  const inHerLanguage = wordTogether(toSay, voiceOf(language, charity)).map(asText).join('\n\n');
  // Or a caller would say "see you there".
  const seatless = toSay.filter(
    ({ isSeatless, kind }) => isSeatless && NOTICES[kind].claim !== 'cancelled',
  ).length;
  const note =
    seatless === toSay.length
      ? 'Has no seat'
      : seatless > 0
        ? 'Has no seat at some of these'
        : undefined;
  return (
    <ContactRow contact={person} note={note} below={inEnglish} id={`tell-${profileId}`}>
      {phone && (
        <>
          <a className="button outline" href={`tel:${phone}`}>
            Call
          </a>
          <a
            className="button outline"
            href={`https://wa.me/${phone.slice(1)}?text=${encodeURIComponent(inHerLanguage)}`}
            target="_blank"
            rel="noreferrer"
          >
            WhatsApp
          </a>
        </>
      )}
      <Form
        action={`/staff/notices/${newestId}/${isTold ? 'untold' : 'told'}`}
        button={isTold ? 'Told (undo)' : 'Told'}
        tone={isTold ? 'ticked' : 'unticked'}
      >
        {[...new Set(news.map(listingOf))].map((id) => (
          <input key={id} type="hidden" name="listingId" value={id} />
        ))}
      </Form>
    </ContactRow>
  );
}

function SentRow({ sent, charity }: { sent: Sent; charity: CharitySettings }): ReactElement {
  const { headline, lines } = wordNotice(sent, voiceOf('en', charity));
  return (
    <li>
      <div className="prose">
        <strong>{headline}</strong>
        {lines.map((line) => `\n${line}`)}
        <small>{showTime(sent.createdAt, charity.timeZone)}</small>
      </div>
      <Tag
        tone={sent.seenBy === sent.people ? 'good' : 'plain'}
      >{`Seen by ${sent.seenBy} of ${sent.people}`}</Tag>
    </li>
  );
}

/** One line for each person who has not opened this news. */
export async function peopleToTell(
  { db, charity }: Context,
  news: UnseenNews,
  request: FastifyRequest,
): Promise<{ untold: number; section: ReactElement | null }> {
  const query = readListQuery(request, 'tellPage');
  const { rows, hasMore } = await readPage(query.page, (slice) =>
    listContacts(db.read, [...news.keys()], slice),
  );
  const untold = [...news.values()].filter((hers) => hers.some(isUntold)).length;
  const section =
    rows.length === 0 && query.page === 1 ? null : (
      <Section title="People to tell">
        <p className={`notice ${untold > 0 ? 'waiting' : 'good'}`}>
          {untold > 0
            ? `Not yet seen or told: ${headcount(untold)}. Whoever opens it in the app leaves this list.`
            : 'Everyone has seen it, or has been told.'}
        </p>
        <List empty="Nobody more.">
          {rows.map((person) => (
            <UnseenRow
              key={person.profileId}
              person={person}
              news={news.get(person.profileId) ?? []}
              charity={charity}
            />
          ))}
        </List>
        <Pager query={query} hasMore={hasMore} />
      </Section>
    );
  return { untold, section };
}

export interface Telling {
  untold: number;
  /** Who has not yet seen her news, and the message form with what was sent. */
  tabs: Tab[];
  /** The tab to open on, while anyone is still to be told of more than a seat that staff gave her. */
  first: string | undefined;
}

export async function tellingTabs(
  ctx: Context,
  ref: ListingRef,
  seats: number,
  request: FastifyRequest,
): Promise<Telling> {
  const [db, charity] = [ctx.db.read, ctx.charity];
  const [news, sent] = [await readUnseen(db, ref, ctx.now()), await listSent(db, ref)];
  const { untold, section } = await peopleToTell(ctx, news, request);
  const isPressing = [...news.values()]
    .flat()
    .some((each) => !each.told && each.kind !== 'Booked' && listingOf(each) === listingOf(ref));
  const messages =
    seats + sent.length === 0 ? null : (
      <Section title="Messages">
        <MessageForm page={pageOf(ref)} count={seats} />
        {sent.length > 0 && (
          <ul className="rows sent">
            {sent.map((each) => (
              <SentRow key={each.id} sent={each} charity={charity} />
            ))}
          </ul>
        )}
      </Section>
    );
  return {
    untold,
    first: isPressing ? 'tell' : undefined,
    tabs: [
      { id: 'tell', name: 'To tell', count: untold, content: section },
      { id: 'messages', name: 'Messages', content: messages },
    ],
  };
}

/** For the overview. Nothing, once everyone has seen her news or been told. */
export async function stillToTell(ctx: Context): Promise<ReactElement | null> {
  const lists = await listUntold(ctx.db.read, ctx.now(), OVERVIEW.lists + 1);
  if (lists.length === 0) return null;
  const rows = lists.slice(0, OVERVIEW.lists).map(async ({ first, profileIds }) => {
    const some = await listContacts(ctx.db.read, profileIds, { limit: OVERVIEW.names, offset: 0 });
    const more = profileIds.length - some.length;
    const names = some.map(({ fullName }) => fullName).join(', ');
    const { headline, subject = '' } = wordNotice(first, voiceOf('en', ctx.charity));
    return (
      <Row
        key={first.id}
        href={`${pageOf(first)}#tell`}
        title={subject}
        detail={`${headline} · ${names}${more > 0 ? ` and ${more} more` : ''}`}
      >
        <Tag tone="waiting">{`${profileIds.length} to tell`}</Tag>
      </Row>
    );
  });
  return (
    <Section title="People to tell">
      <List empty="">{await Promise.all(rows)}</List>
      {lists.length > OVERVIEW.lists && (
        <p className="quiet">Later ones follow, once these are done.</p>
      )}
    </Section>
  );
}
