// A case's messages and notes, as a caseworker reads them.

import type { ReactElement } from 'react';

import type { Language } from '@contract/languages';
import type { PhraseTexts } from '@contract/phrase-texts/en';
import type { Ticket } from '@contract/support';

import { Tag } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import { ATTACHMENT_KINDS } from './attachment-kinds';
import type { CaseEntry } from './casework';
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
  const name = seconds ? `Voice note, ${seconds} seconds` : 'Voice note';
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

export function Entry({ entry, ticket, her, zone, isFresh }: EntryProps): ReactElement {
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
