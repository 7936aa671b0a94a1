import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { currentNews } from '@contract/current-news';
import { wordNotice } from '@contract/notice-wording';

import { Form } from '../../backoffice/form';
import { Pager, readListQuery, readPage } from '../../backoffice/lists';
import { List, Section, Tag } from '../../backoffice/parts';
import type { Tab } from '../../backoffice/tabs';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { ContactRow } from '../accounts/contact-row';
import { voiceOf } from '../notices/push-text';
import type { ListingRef } from './news';
import { headcount, MessageForm } from './telling-forms';
import { countUntold, listSent, listUnseen, type Sent, type Unseen } from './unseen';

export function pageOf({ activityId, courseId }: ListingRef): string {
  return activityId ? `/staff/activities/${activityId}` : `/staff/courses/${courseId}`;
}

function UnseenRow({ person, zone }: { person: Unseen; zone: string }): ReactElement {
  const { notices, isTold, phone, language, profileId } = person;
  const news = currentNews(notices);
  const headlines = news.map((notice) => wordNotice(notice, voiceOf('en', zone)).headline);
  const inHerLanguage = news
    .map((notice) => wordNotice(notice, voiceOf(language, zone)))
    .map(({ headline, subject, lines }) => [`${headline}: ${subject}`, ...lines].join('\n'))
    .join('\n\n');
  return (
    <ContactRow contact={person} note={[...new Set(headlines)].join(', ')} id={`tell-${profileId}`}>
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
        action={`/staff/notices/${notices[0]?.id}/${isTold ? 'untold' : 'told'}`}
        button={isTold ? 'Told (undo)' : 'Told'}
        tone={isTold ? 'ticked' : 'unticked'}
      />
    </ContactRow>
  );
}

function SentRow({ sent, zone }: { sent: Sent; zone: string }): ReactElement {
  const { headline, lines } = wordNotice(sent, voiceOf('en', zone));
  return (
    <li>
      <div className="prose">
        <strong>{headline}</strong>
        {lines.map((line) => `\n${line}`)}
        <small>{showTime(sent.createdAt, zone)}</small>
      </div>
      <Tag
        tone={sent.seenBy === sent.people ? 'good' : 'plain'}
      >{`Seen by ${sent.seenBy} of ${sent.people}`}</Tag>
    </li>
  );
}

export interface Telling {
  untold: number;
  /** Who has not yet seen her news, and the message form with what was sent. */
  tabs: Tab[];
  /** The tab to open on, while anyone is still to be told. */
  first: string | undefined;
}

export async function tellingTabs(
  ctx: Context,
  ref: ListingRef,
  seats: number,
  request: FastifyRequest,
): Promise<Telling> {
  const [db, zone] = [ctx.db.read, ctx.charity.timeZone];
  const query = readListQuery(request, 'tellPage');
  const { rows, hasMore } = await readPage(query.page, (slice) => listUnseen(db, ref, slice));
  const [untold, sent] = [await countUntold(db, ref), await listSent(db, ref)];
  const unseen =
    rows.length === 0 && query.page === 1 ? null : (
      <Section title="People to tell">
        <p className={`notice ${untold > 0 ? 'waiting' : 'good'}`}>
          {untold > 0
            ? `Not yet seen or told: ${headcount(untold)}. Whoever opens it in the app leaves this list.`
            : 'Everyone has seen it, or has been told.'}
        </p>
        <List empty="Nobody more.">
          {rows.map((person) => (
            <UnseenRow key={person.profileId} person={person} zone={zone} />
          ))}
        </List>
        <Pager query={query} hasMore={hasMore} />
      </Section>
    );
  const messages =
    seats + sent.length === 0 ? null : (
      <Section title="Messages">
        <MessageForm page={pageOf(ref)} count={seats} />
        {sent.length > 0 && (
          <ul className="rows sent">
            {sent.map((each) => (
              <SentRow key={each.id} sent={each} zone={zone} />
            ))}
          </ul>
        )}
      </Section>
    );
  return {
    untold,
    first: untold > 0 ? 'tell' : undefined,
    tabs: [
      { id: 'tell', name: 'To tell', count: untold, content: unseen },
      { id: 'messages', name: 'Messages', content: messages },
    ],
  };
}
