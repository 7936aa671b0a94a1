import { ATTACHMENT_TIMEOUT_MS } from '@/constants/timing';
import { fromBase64 } from '@/device/base64';
import { getSession } from '@/session/store';
import { getLock } from '@/session/support-lock';
import type { Outgoing, Unsent } from '@/types/support';
import { type PhraseReply, SUPPORT_TOKEN_HEADER, type TicketMessage } from '@contract/support';

import { api } from './client';
import { ApiError, toApiError } from './errors';
import { type Key, keptKey, ownKey } from './keys';
import { useCached } from './queries';
import { queryClient } from './query-client';
import { addToThread, newRequestKey, once, ticketPath } from './ticket-requests';

// Photos, voice notes and phrases wait here, in memory alone, until staff have them. A ticket has
// an outbox under its id, and a draft under its request key.

function change(key: Key, next: (items: Unsent[]) => Unsent[]): void {
  // After a sign-out there is nobody to keep it for.
  if (key[0] === getSession().accountId)
    queryClient.setQueryData<Unsent[]>(key, (items = []) => next(items));
}

/** One that is there already keeps its place. */
function put(key: Key, item: Unsent): void {
  const isIt = ({ requestKey }: Unsent): boolean => requestKey === item.requestKey;
  change(key, (items) =>
    items.some(isIt) ? items.map((other) => (isIt(other) ? item : other)) : [...items, item],
  );
}

function itemsOf(id: string): Unsent[] {
  return queryClient.getQueryData<Unsent[]>(ownKey('outbox', id)) ?? [];
}

export function useOutbox(id: string): Unsent[] {
  return useCached(() => itemsOf(id));
}

/** Each with the id of its ticket or draft. */
export function allUnsent(): [string, Unsent][] {
  return queryClient
    .getQueriesData<Unsent[]>({ queryKey: keptKey('outbox') })
    .flatMap(([key, items = []]) => items.map((item): [string, Unsent] => [String(key[2]), item]));
}

/** Without sending it, so that she can first see or hear it. */
export function hold(id: string, outgoing: Outgoing): void {
  put(keptKey('outbox', id), { ...outgoing, requestKey: newRequestKey() });
}

export function discard(id: string, { requestKey }: Unsent): void {
  change(keptKey('outbox', id), (items) => items.filter((item) => item.requestKey !== requestKey));
}

/** The newest unlock. It outlasts a lock only while something that she has sent is on its way. */
let pass: string | undefined;
let underWay = 0;

/** One at a time in each, so that "I need help now" does not wait behind her photos. */
const lanes = { words: Promise.resolve(), bytes: Promise.resolve() };

async function post(ticketId: string, item: Unsent): Promise<TicketMessage> {
  const token = pass;
  const headers = { ...once(item.requestKey).headers, [SUPPORT_TOKEN_HEADER]: token };
  const path = ticketPath(ticketId);
  try {
    const { data } = await (item.kind === 'phrase'
      ? api.post<TicketMessage>(
          `${path}/messages`,
          { phrase: item.phrase, questionId: item.questionId },
          { headers },
        )
      : api.post<TicketMessage>(
          item.kind === 'voice' ? `${path}/voice?seconds=${item.seconds}` : `${path}/photos`,
          fromBase64(item.base64),
          { headers: { ...headers, 'Content-Type': item.type }, timeout: ATTACHMENT_TIMEOUT_MS },
        ));
    return data;
  } catch (error) {
    // She has set or changed her PIN meanwhile.
    if (toApiError(error).code === 'PIN_REQUIRED' && pass !== token) return post(ticketId, item);
    throw error;
  }
}

/** Of the phrases that wait: her last answer to a question or, with no question, the last of the rest. */
function lastPhrase(ticketId: string, { questionId }: PhraseReply): Unsent | undefined {
  return itemsOf(ticketId).findLast(
    (item) => item.kind === 'phrase' && item.questionId === questionId,
  );
}

/** An answer that she has since changed must not be tried again, or it would stand as her last word. */
function isReplaced(ticketId: string, item: Unsent): boolean {
  if (item.kind !== 'phrase' || !item.questionId) return false;
  return (lastPhrase(ticketId, item) ?? item).requestKey !== item.requestKey;
}

/** It goes on after she has left the screen, and behind the lock. Sent again, it is stored once. */
export function send(ticketId: string, item: Unsent, token = getLock().token): void {
  const key = keptKey('outbox', ticketId);
  const session = getSession();
  async function deliver(): Promise<void> {
    try {
      if (session !== getSession()) throw new ApiError('UNAUTHORIZED');
      addToThread(await post(ticketId, item));
      discard(ticketId, item);
      void queryClient.invalidateQueries({ queryKey: ownKey('thread', ticketId) });
    } catch (error) {
      if (isReplaced(ticketId, item)) discard(ticketId, item);
      else put(key, { ...item, isSending: false, error: toApiError(error) });
    } finally {
      if (--underWay === 0) pass = undefined;
    }
  }
  pass = token ?? pass;
  underWay++;
  put(key, { ...item, isSending: true, error: undefined });
  const lane = item.kind === 'phrase' ? 'words' : 'bytes';
  lanes[lane] = lanes[lane].then(deliver);
}

export function sendPhrase(ticketId: string, reply: PhraseReply): void {
  const last = lastPhrase(ticketId, reply);
  if (last?.kind === 'phrase' && last.phrase === reply.phrase)
    return last.isSending ? undefined : send(ticketId, last);
  if (reply.questionId && last?.error) discard(ticketId, last);
  send(ticketId, { ...reply, kind: 'phrase', requestKey: newRequestKey() });
}

/** Only once the ticket has arrived, so that an attachment which fails cannot cost her the ticket. */
export function sendAttached(draftKey: string, ticketId: string, token?: string): void {
  for (const item of itemsOf(draftKey)) {
    discard(draftKey, item);
    send(ticketId, item, getLock().token ?? token);
  }
}

/** Gives a new unlock to what is on its way, and sends again what was refused for want of one. */
export function resumeWith(token: string): void {
  if (underWay > 0) pass = token;
  for (const [id, item] of allUnsent())
    if (item.error?.code === 'PIN_REQUIRED') send(id, item, token);
}
