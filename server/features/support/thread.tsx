// A case's messages and notes, as a caseworker reads them.

import type { ReactElement } from 'react';

import type { Language } from '@contract/languages';
import type { PhraseTexts } from '@contract/phrase-texts/en';
import type { Ticket } from '@contract/support';

import { countOf, Tag } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import { ATTACHMENT_KINDS } from './attachment-kinds';
import type { CaseEntry, CaseFile } from './case-file';
import { PHRASE_BOOK } from './phrase-book';
import { attachmentAddress } from './reply-fields';

/** What was tapped, and not typed. */
function tapped({ key, phrase, question }: CaseEntry, ticket: Ticket, book: PhraseTexts): string[] {
  const { phrases, problems } = book;
  if (phrase) return [[question && phrases[question], phrases[phrase]].filter(Boolean).join(' ')];
  if (key !== 'm0') return [];
  return [
    ...(ticket.problems ?? []).map((problem) => problems[problem]),
    ...(ticket.safe ? [`${phrases.AreYouSafe} ${phrases[ticket.safe]}`] : []),
  ];
}

function typed({ phrase, body }: CaseEntry): string {
  return phrase ? '' : body;
}

export function inWords(entry: CaseEntry, ticket: Ticket): string {
  const attached = entry.attachmentKind && `A ${ATTACHMENT_KINDS[entry.attachmentKind].noun}`;
  return [...tapped(entry, ticket, PHRASE_BOOK.en), typed(entry), attached]
    .filter(Boolean)
    .join('\n');
}

function Attachment({
  entry,
  ticketId,
}: {
  entry: CaseEntry;
  ticketId: string;
}): ReactElement | null {
  const { attachmentId, attachmentKind, seconds } = entry;
  if (!attachmentId || !attachmentKind) return null;
  const address = attachmentAddress(ticketId, attachmentKind, attachmentId);
  if (attachmentKind === 'photo') {
    return (
      <a href={address}>
        <img src={address} alt="A photo. Open it at full size" loading="lazy" />
      </a>
    );
  }
  const name = seconds ? `Voice note, ${countOf(seconds, 'second')}` : 'Voice note';
  return (
    <>
      <p>{name}</p>
      <audio controls preload="none" src={address} aria-label={name} />
      <small className="unplayable" hidden>
        This browser could not play it. Check that you are still signed in, or try Chrome or
        Firefox.
      </small>
    </>
  );
}

interface EntryProps {
  entry: CaseEntry;
  ticket: Ticket;
  her: { fullName: string; language: Language };
  zone: string;
  isFresh: boolean;
}

function Entry({ entry, ticket, her, zone, isFresh }: EntryProps): ReactElement {
  const lines = tapped(entry, ticket, PHRASE_BOOK.en);
  return (
    <div id={entry.key} className={`message ${entry.kind}`}>
      <small>
        {entry.kind === 'note' && <strong>Private note · </strong>}
        {entry.kind === 'User' ? her.fullName : (entry.staffName ?? 'Staff')} ·{' '}
        {showTime(entry.at, zone)}
      </small>{' '}
      {isFresh && <Tag tone="new">New</Tag>}
      {lines.length > 0 && <p className="tapped">{lines.join('\n')}</p>}
      {typed(entry) && <p>{typed(entry)}</p>}
      <Attachment entry={entry} ticketId={ticket.id} />
      {lines.length > 0 && her.language !== 'en' && (
        <details className="as-shown">
          <summary>As her app shows it</summary>
          <p lang={her.language}>{tapped(entry, ticket, PHRASE_BOOK[her.language]).join('\n')}</p>
        </details>
      )}
    </div>
  );
}

/** So that the page opens on what she last said. */
const FEWEST_FOLDED = 3;

/** A colleague's note for the morning must not go unnoticed in there. */
function nameFolded(folded: CaseEntry[]): string {
  const notes = folded.filter(({ kind }) => kind === 'note').length;
  const messages = countOf(folded.length - notes, 'earlier message');
  return notes > 0 ? `${messages}, ${countOf(notes, 'private note')}` : messages;
}

interface ThreadProps extends Pick<EntryProps, 'her' | 'zone'> {
  file: CaseFile;
  /** New to the team, or to the caseworker whose form has come back. */
  fresh: CaseEntry[];
}

export function Thread({ file: { thread, ticket }, fresh, her, zone }: ThreadProps): ReactElement {
  const hers = thread.findLastIndex(({ kind }) => kind === 'User');
  const from = fresh[0] ? Math.min(thread.indexOf(fresh[0]), Math.max(hers, 0)) : hers;
  const folded = from >= FEWEST_FOLDED ? thread.slice(0, from) : [];
  const draw = (entry: CaseEntry): ReactElement => (
    <Entry key={entry.key} {...{ entry, ticket, her, zone }} isFresh={fresh.includes(entry)} />
  );
  return (
    <>
      {folded.length > 0 && (
        <details className="more earlier">
          <summary>{nameFolded(folded)}</summary>
          {folded.map(draw)}
        </details>
      )}
      {thread.slice(folded.length).map(draw)}
    </>
  );
}
