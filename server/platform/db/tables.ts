import type { SignInRecord } from '@contract/accounts';
import type { Attendance } from '@contract/attendance';
import type { Instant, PlainDate } from '@contract/dates';
import type { Language } from '@contract/languages';
import type { Meeting } from '@contract/listings';
import type { EmergencyContact, MemberDetails } from '@contract/membership';
import type { NoticeKind } from '@contract/notice-kinds';
import type { AttachmentKind } from '@contract/limits';
import type { Phrase } from '@contract/phrases';
import type { CategoryPicture } from '@contract/pictures';
import type { Post } from '@contract/posts';
import type { SafeAnswer } from '@contract/problems';
import type { NewTicket } from '@contract/support';

export type Flag = 0 | 1;

/** Each has the rights of the one before. */
export const STAFF_ROLES = ['volunteer', 'coordinator', 'caseworker', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export interface ProfileRow {
  id: string;
  /** Without one, she signs in with her phone. */
  email: string | null;
  /** Null for someone whom staff added or imported, until she gets into the app. */
  passwordHash: string | null;
  /** A slow hash of her last change of password, by which a repeat of it is known. */
  passwordChangeHash?: string | null;
  fullName: string;
  /** The name without case, accents, spaces or punctuation, for the people search. */
  searchName: string;
  phone: string | null;
  /** When one number last took the place of another. Anyone who holds her phone can do that in the app. */
  phoneChangedAt?: Instant | null;
  phoneChangedBy?: 'app' | 'staff' | null;
  nationality: string | null;
  language: Language;
  pinHash: string | null;
  /** Wrong PINs since the last right one. */
  pinFailures: number;
  pinWaitsUntil: Instant | null;
  newsPushes?: Flag;
  /** The day, in UTC, on which her app last signed in or refreshed. */
  lastSeenOn?: PlainDate | null;
  /** An admin keeps her, however long she has had no contact. */
  isHeld?: Flag;
  consentedAt: Instant | null;
  createdAt: Instant;
}

interface TokenRow {
  hash: string;
  profileId: string;
  expiresAt: Instant;
}

interface StaffTokenRow {
  hash: string;
  staffId: string;
  expiresAt: Instant;
}

export type OrNull<Fields> = { [Name in keyof Fields]: Fields[Name] | null };

export interface ApplicationRow extends OrNull<Omit<MemberDetails, keyof EmergencyContact>> {
  profileId: string;
  appliedAt: Instant;
  termsAgreedAt: Instant;
  /** She was a member while it waited. */
  isRenewal: Flag;
  /** Null while it waits. */
  rejectReason: string | null;
}

/** Its details are those last approved or entered by staff or, failing that, those she last applied with. */
export interface MembershipRow extends OrNull<MemberDetails> {
  id: string;
  profileId: string;
  memberNo: string | null;
  appliedAt: Instant | null;
  termsAgreedAt: Instant | null;
  /** An imported first day that came with no last day, and so made no term. */
  joinedOn: PlainDate | null;
}

export interface Term {
  /** Null where an import did not say. */
  startsAt: PlainDate | null;
  expiresAt: PlainDate;
  /** Set if staff ended it. */
  endReason: string | null;
}

export interface DecisionRow {
  profileId: string;
  sequence: number;
  kind: 'Approved' | 'Rejected' | 'Corrected' | 'Ended' | 'Imported' | 'Renumbered' | 'Joined';
  reason: string | null;
  startsAt: PlainDate | null;
  expiresAt: PlainDate | null;
  /** Set if it gave her this number. */
  memberNo: string | null;
  /** Release 0.1.0 kept neither who decided nor when. Nor is it known who ran a command. */
  staffId: string | null;
  decidedAt: Instant | null;
  /** The `MembershipState` that it replaced, as JSON. Null if it cannot be undone. */
  before: string | null;
  undoneAt: Instant | null;
  undoneBy: string | null;
}

export interface StaffRow {
  id: string;
  email: string;
  name: string | null;
  role: StaffRole;
  /** Empty until she has followed her invitation, and while she is removed. */
  passwordHash: string;
  /** The row of a removed account stays, so that the log still says who acted. */
  removed: Flag;
  /** Those that she reads, with commas between. */
  languages?: string | null;
  onCallUntil?: Instant | null;
  /** The secret that her authenticator shares, and the 30-second step of the last code that she used. */
  authenticator?: string | null;
  lastCodeStep?: number;
}

/** A browser in which a caseworker has turned on alerts. It outlasts her sign-in. */
export interface AlertPhoneRow {
  hash: string;
  staffId: string;
  address: string;
  addedAt: Instant;
  /** Counts up for each reason to push it, and down once that push has gone. */
  owed: number;
  testAskedAt: Instant | null;
  /** Its last push, and why that did not go. */
  triedAt: Instant | null;
  failure: string | null;
}

export interface LogRow {
  id: string;
  /** Null for a command on the server. */
  staffId: string | null;
  action: string;
  recordId: string | null;
  profileId: string | null;
  requestHash: string | null;
  /** What the next page said, for a repeat. The key to it is only in the staff's form. */
  sealedMessage: Buffer | null;
  /** Counts, such as an import's. */
  summary: string | null;
  at: Instant;
}

export interface Versions {
  /** Goes up with each change that staff make. */
  version: number;
  /** The version at which its time, venue or fee last changed. */
  termsVersion: number;
}

interface ListingRow extends Versions {
  id: string;
  title: string;
  description: string;
  startAt: Instant;
  endAt: Instant;
  capacity: number;
  membersOnly: Flag;
  feeCents: number;
  /** `Translations`, as JSON. */
  translations: string | null;
  pictureId: string | null;
  drawing: CategoryPicture | null;
}

/** `activities/seats.ts` keeps these in step with the bookings. An erasure leaves them alone. */
export interface BookingCounts {
  /** The seats taken. Only the door takes it past `capacity`. */
  bookedCount: number;
  /** Every booking that is not cancelled, whether she came or not. */
  listedCount: number;
  hereCount: number;
  absentCount: number;
}

export interface ActivityRow extends ListingRow, BookingCounts {
  /** Shared by those that were published together, as one weekly series. */
  seriesId: string | null;
  category: string;
  venue: string;
  bookingOpensAt: Instant | null;
  bookingClosesAt: Instant;
  /** Its length, rounded up. The longest tells how far back one that is under way may have started. */
  minutes: number;
  cancelled: Flag;
}

export interface BookingRow {
  id: string;
  activityId: string;
  profileId: string;
  status: 'Booked' | 'Cancelled';
  cancelledByOrganiser: Flag;
  attendance: Attendance | null;
  cannotCome: Flag;
  fromWaitlist: Flag;
  /** Its activity's end, so that an index finds what she has ahead without reading her past. */
  endsAt: Instant;
  /** Made at the door, where it can also be taken back. */
  walkIn: Flag;
  createdAt: Instant;
}

/** `startAt`, `endAt` and `sessionsCount` sum up the sessions, so that lists need no join. */
export interface CourseRow extends ListingRow {
  prerequisites: string;
  enrolledCount: number;
  enrollClosesAt: Instant;
  sessionsCount: number;
  cancelled: Flag;
}

export interface SessionRow extends Meeting {
  id: string;
  courseId: string;
  cancelled: Flag;
}

export interface EnrollmentRow {
  id: string;
  courseId: string;
  profileId: string;
  status: 'Enrolled' | 'Waitlisted' | 'Withdrawn';
  /** Order of arrival in the course. Times can tie; this cannot. */
  sequence: number;
  promotedAt: Instant | null;
  /** When staff took her seat away. */
  removedAt: Instant | null;
  completed: Flag;
  createdAt: Instant;
}

export interface PaymentRow {
  id: string;
  /** Null once she is erased. */
  profileId: string | null;
  kind: 'Activity' | 'Course' | 'Membership';
  /** An activity's or a course's id, or the number of one of her terms. */
  forId: string;
  /** As it was then. */
  title: string;
  cents: number;
  waived: Flag;
  takenBy: string | null;
  takenAt: Instant;
  /** Set if it was undone on a later day. */
  returnedBy: string | null;
  returnedAt: Instant | null;
}

export interface TicketRow extends NewTicket {
  id: string;
  /** Only staff see it. */
  number: number;
  /** Null for a report about someone who is not on record. `about` then says what is known of her. */
  profileId: string | null;
  about: string | null;
  status: 'Open' | 'InProgress' | 'AwaitingUser' | 'Resolved';
  /** What she tapped, with commas between. `description` is then only her own words, if any. */
  problems: string | null;
  safe: SafeAnswer | null;
  safeTimes: string | null;
  /** Her number when she asked. */
  phoneThen: string | null;
  /** One that was sent while Support was locked takes attachments without the PIN until then. */
  attachUntil: Instant | null;
  unreadForUser: number;
  requestHash: string | null;
  /** The Idempotency-Key of one that may be amended. */
  requestKey: string | null;
  /** How many of her last messages no caseworker has been shown. The description is her first. */
  unreadForStaff: number;
  /** Since when an urgent message of hers has waited to be taken, and when the alert last went. */
  alertingSince: Instant | null;
  alertedAt: Instant | null;
  ownerId: string | null;
  /** The caseworker who opened it, for a case that did not come through the app. */
  openedBy: string | null;
  /** Her app knows nothing of it. */
  hidden: Flag;
  outcome: string | null;
  /** These five are the caseworkers' own, and she sees none of them. */
  title: string | null;
  /** Null until staff change the problems that she tapped. */
  caseProblems: string | null;
  referredTo: string | null;
  claimedCents: number | null;
  recoveredCents: number | null;
  parkedUntil: PlainDate | null;
  /** A caseworker chose that day, so a reply leaves it alone. */
  isDayChosen: Flag;
  /** By its owner or, with none, by any caseworker. */
  mustBeOpened: Flag;
  /** From when it needs attention. `support/attention.ts` works it out, and nothing else sets it. */
  dueAt: Instant | null;
  isHeld?: Flag;
  /** As in `erasedTickets`, for an earlier case of hers that was erased. */
  helpedBeforeOn?: PlainDate | null;
  /** When staff first wrote to her. */
  repliedAt?: Instant | null;
  resolvedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface MessageRow {
  id: string;
  ticketId: string;
  sequence: number;
  author: 'User' | 'Staff';
  body: string;
  requestHash: string | null;
  /** Release 0.1.0 did not keep who replied. */
  staffId: string | null;
  attachmentId: string | null;
  attachmentKind: AttachmentKind | null;
  /** Of a voice note. */
  seconds: number | null;
  /** `body` is then its English. */
  phrase: Phrase | null;
  /** The message whose question it answers. */
  questionId: string | null;
  sentAt: Instant;
}

export interface PostRow extends Pick<Post, 'id' | 'kind' | 'title' | 'body' | 'createdAt'> {
  translations: string | null;
  pictureId: string | null;
  membersOnly: Flag;
  until: PlainDate | null;
  activityId: string | null;
  courseId: string | null;
  withdrawn: Flag;
  /** People are told of news in the order of their ids. This is the last so far. */
  toldUpTo: string;
}

export interface JobRow {
  id: string;
  kind: string;
  /** While a job with this key waits, no second one is added. */
  key: string | null;
  recordId: string | null;
  /** Whose erasure removes the job. */
  profileId: string | null;
  /** JSON, for what no record holds. If it is personal, `profileId` must be set. */
  details: string | null;
  /** When it is due or, while it is being worked on, when its lease ends. */
  runAt: Instant;
  lease: string | null;
  failures: number;
  lastError: string | null;
  createdAt: Instant;
}

/** Something that happened. It is stored once, however many are told. */
export interface EventRow {
  id: number;
  kind: NoticeKind;
  /** For what the clock makes due, so that nobody is told twice. */
  key: string | null;
  activityId: string | null;
  courseId: string | null;
  ticketId: string | null;
  postId: string | null;
  /** Set if it concerns one person alone. Her erasure removes it. */
  aboutId: string | null;
  /** `NoticeDetails`, as JSON. */
  details: string;
  /** After this, a push is of no use. */
  expiresAt: Instant;
  /** Shared by the events of one staff action, which reach her in one push. */
  batch: number | null;
}

export interface NoticeRow {
  /** Counted up, so that thousands are added at the end of the table and not all over it. */
  id: number;
  eventId: number;
  /** With no foreign key, which would need an index that starts with it. */
  profileId: string;
  /** Leads the index by person, so that new notices sit together there until a job has filed them. */
  filed: Flag;
  read: Flag;
  /** Zero until staff have reached her some other way. Then the id of the notice that they ticked. */
  told: number;
  createdAt: Instant;
}

export type CarrierName = 'expo' | 'web';

export interface DeviceRow extends TokenRow {
  sessionId: string;
  carrier: CarrierName;
  /** `PushAddress`, as JSON. */
  address: string;
}

export interface Tables {
  events: EventRow;
  notices: NoticeRow;
  pushDevices: DeviceRow;
  /** Those not yet handed over. */
  pushes: { carrier: CarrierName; isNews: Flag; noticeId: number; sessionId: string };
  posts: PostRow;
  pushReceipts: { jobId: string; id: string; sessionId: string; hash: string };
  webPushKeys: { publicKey: string; privateKey: string };
  jobs: JobRow;
  profiles: ProfileRow;
  accessTokens: TokenRow & { sessionId: string };
  refreshTokens: TokenRow & {
    sessionId: string;
    parentHash: string | null;
    device: NonNullable<SignInRecord['device']> | null;
    signedInAt: Instant | null;
  };
  resetTokens: TokenRow;
  claimCodes: TokenRow & { staffId: string };
  attempts: { key: string; expiresAt: Instant };
  /** `accountId` is a worker's or a staff member's. */
  knownPlaces: { hash: string; accountId: string; expiresAt: Instant };
  staff: StaffRow;
  /** `keptForm` is one that was posted after the last session ended, until its page is shown. */
  staffSessions: StaffTokenRow & {
    keptForm: string | null;
    passedSecondStep?: Flag;
    /** The secret that this session is shown while she sets it up. */
    newAuthenticator?: string | null;
  };
  recoveryCodes: { hash: string; staffId: string };
  rememberedBrowsers: StaffTokenRow;
  /** One row. `values` are in force, and `fileValues` are charity.json as it was last read. Both are JSON. */
  settings: {
    id: number;
    version: number;
    values: string;
    fileValues: string;
    logo: Buffer | null;
  };
  hubFacts: { name: string; value: string };
  revocations: { kind: string; subject: string; at: Instant; sequence: number };
  staffTokens: StaffTokenRow;
  staffLog: LogRow;
  /** A spreadsheet between its preview and its import. The key to it is only in the staff's form. */
  importDrafts: { hash: string; sealed: Buffer; expiresAt: Instant };
  counters: { name: 'memberNo' | 'caseNo' | 'event' | 'notice' | 'noticeFiled'; value: number };
  memberships: MembershipRow;
  /** Her last, while it waits or stands rejected. */
  applications: ApplicationRow;
  /** `isLatest` lets an index list people by their last day. */
  terms: Term & { profileId: string; sequence: number; isLatest: Flag };
  /** `key` is a hash of who an imported row said she was. It finds her again after a correction here. */
  importedRows: { key: string; profileId: string };
  /** Of member numbers and import keys, so that an old file does not bring an erased person back. */
  erasedPeople: { hash: string };
  membershipDecisions: DecisionRow;
  /** Named by their content, so that an address never changes what it shows. */
  pictures: { id: string; uploadedAt: Instant; thumbnail: Buffer; cover: Buffer };
  activities: ActivityRow;
  bookings: BookingRow;
  /** For activities. Whoever is still here when booking closes got no seat. */
  waitlist: { activityId: string; profileId: string; sequence: number; createdAt: Instant };
  payments: PaymentRow;
  /** The last tap on each button of a door list, and the open list that sent it. */
  doorTaps: { hash: string; listId: string; number: number; state: string; expiresAt: Instant };
  courses: CourseRow;
  courseSessions: SessionRow;
  enrollments: EnrollmentRow;
  sessionMarks: { sessionId: string; enrollmentId: string; attendance: Attendance };
  /** What erased people add to past totals. `meetingId` is an activity's, a session's or, for completions, a course's. */
  erasedPlaces: {
    meetingId: string;
    outcome: Attendance | 'Booked' | 'Waited' | 'Completed';
    count: number;
  };
  erasedTickets: Pick<
    TicketRow,
    'category' | 'outcome' | 'problems' | 'claimedCents' | 'recoveredCents'
  > & {
    createdOn: PlainDate;
    minutesToReply: number | null;
    isHelped: Flag;
    /** The day of her last case before this in which she was helped, so that a range counts her once. */
    helpedBeforeOn: PlainDate | null;
  };
  tickets: TicketRow;
  ticketMessages: MessageRow;
  /** All the words of a case, folded for the search. */
  caseTexts: { number: number; ticketId: string; text: string };
  alertPhones: AlertPhoneRow;
  /** A caseworker's is stored ahead of her form, and is unsent until that is. */
  attachments: {
    id: string;
    ticketId: string;
    unsentSince: Instant | null;
    type: string;
    bytes: Buffer;
  };
  /** Apart from the messages, so that no query for her can reach one. */
  ticketNotes: {
    ticketId: string;
    sequence: number;
    staffId: string;
    body: string;
    writtenAt: Instant;
  };
  supportTokens: TokenRow & { sessionId: string };
}
