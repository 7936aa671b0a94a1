import { z } from 'zod';

import { anyText, oneOf, plainCharacters, problem, requiredText, text } from './fields';
import { LENGTHS, PIN_DIGITS } from './limits';
import { HER_PHRASES_AND_ANSWERS } from './phrases';
import { PROBLEMS, SAFE_ANSWERS, SAFE_TIMES } from './problems';

export const TICKET_CATEGORIES = [
  'Employment',
  'Wellbeing',
  'Health',
  'Accommodation',
  'Other',
] as const;
export const URGENCIES = ['Normal', 'Urgent'] as const;
export const CONTACT_METHODS = ['App', 'Phone', 'Message'] as const;

export const ticketRecord = z.object({
  id: z.string(),
  profileId: z.string(),
  category: z.enum(TICKET_CATEGORIES),
  subject: z.string(),
  description: z.string(),
  urgency: z.enum(URGENCIES),
  contactMethod: z.enum(CONTACT_METHODS),
  status: z.enum(['Open', 'InProgress', 'AwaitingUser', 'Resolved', 'Closed']),
  createdAt: z.string(),
  updatedAt: z.string(),
  unreadForUser: z.number(),
  /** The Idempotency-Key, of one that was sent with `amend`. */
  requestKey: z.string().optional(),
  /** Staff opened it, and wrote its description. */
  openedByStaff: z.boolean().optional(),
  /** Of one that she told with pictures. Its subject and description are then the server's English. */
  problems: z.enum(PROBLEMS).array().optional(),
  safe: z.enum(SAFE_ANSWERS).optional(),
  safeTimes: z.enum(SAFE_TIMES).array().optional(),
  /** What she wrote beside the pictures. */
  words: z.string().optional(),
});
export type Ticket = z.infer<typeof ticketRecord>;

/** The part of a ticket that may be saved to the phone. */
export const ticketSummaryRecord = ticketRecord.omit({
  description: true,
  safe: true,
  safeTimes: true,
  words: true,
});
export type TicketSummary = z.infer<typeof ticketSummaryRecord>;

export const messageRecord = z.object({
  id: z.string(),
  ticketId: z.string(),
  author: z.enum(['User', 'Staff']),
  body: z.string(),
  sentAt: z.string(),
  /** The first name of the staff member who wrote it. */
  authorName: z.string().optional(),
  photoId: z.string().optional(),
  voiceId: z.string().optional(),
  /** How long the voice note is, if its sender said. */
  seconds: z.number().optional(),
  /** A name in the phrase book. `body` is its English, for an app that does not know the name. */
  phrase: z.string().optional(),
  /** The message whose question this answers. */
  questionId: z.string().optional(),
});
export type TicketMessage = z.infer<typeof messageRecord>;

export const ticketInput = z.object({
  category: oneOf(TICKET_CATEGORIES),
  subject: text(LENGTHS.subject),
  description: text(LENGTHS.description),
  urgency: oneOf(URGENCIES),
  contactMethod: oneOf(CONTACT_METHODS).default('App'),
});
export type NewTicket = z.infer<typeof ticketInput>;

export const picturedTicketInput = z.object({
  ...ticketInput.partial().shape,
  problems: z.array(oneOf(PROBLEMS), problem('INVALID')).min(1, problem('REQUIRED')),
  safe: oneOf(SAFE_ANSWERS).optional(),
  safeTimes: z.array(oneOf(SAFE_TIMES), problem('INVALID')).optional(),
  description: text({ ...LENGTHS.description, min: 0 }).optional(),
  contactMethod: ticketInput.shape.contactMethod,
});
export type PicturedTicket = z.infer<typeof picturedTicketInput>;

export const replyInput = z.object({ body: text(LENGTHS.body) });

export const phraseInput = z.object({
  phrase: oneOf(HER_PHRASES_AND_ANSWERS),
  questionId: requiredText.optional(),
});
export type PhraseReply = z.infer<typeof phraseInput>;

export const readUpToInput = z.object({ messageId: requiredText });

export function isSettled({ status }: Pick<Ticket, 'status'>): boolean {
  return status === 'Resolved' || status === 'Closed';
}

export const pinInput = z.object({
  pin: anyText
    .overwrite(plainCharacters)
    .regex(new RegExp(`^\\d{${PIN_DIGITS.min},${PIN_DIGITS.max}}$`), problem('INVALID_PIN')),
});

export const unlockedRecord = z.object({ supportToken: z.string() });

export const SUPPORT_TOKEN_HEADER = 'support-token';
