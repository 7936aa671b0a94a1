import { addDays, dateInZone } from '@contract/dates';

import { groupBy } from '../../group-by';
import type { Rewrite, Step } from './step';

const NEW_PARTS = `
create table "terms" (
  "profileId" text not null references "profiles" on delete cascade,
  "sequence" integer not null,
  "startsAt" text,
  "expiresAt" text not null,
  "endReason" text,
  "isLatest" integer not null,
  primary key ("profileId", "sequence")
);
create index "termsByExpiry" on "terms" ("expiresAt", "profileId") where "isLatest" = 1;

alter table "membershipDecisions" add column "memberNo" text;
alter table "membershipDecisions" add column "before" text;
alter table "membershipDecisions" add column "undoneAt" text;
alter table "membershipDecisions" add column "undoneBy" text references "staff";

alter table "applications" add column "isRenewal" integer not null default 0;
alter table "applications" add column "rejectReason" text;
alter table "applications" alter column "dateOfBirth" drop not null;
alter table "applications" alter column "employerDistrict" drop not null;
alter table "applications" alter column "permitLast4" drop not null;

create table "importedRows" (
  "key" text not null,
  "profileId" text not null references "profiles" on delete cascade,
  primary key ("key", "profileId")
);
create index "importedRowsByProfile" on "importedRows" ("profileId");
create table "erasedPeople" ("hash" text primary key not null);

alter table "staffLog" add column "summary" text;
create index "profilesByPhone" on "profiles" ("phone");
create index "membershipsByBirth" on "memberships" ("dateOfBirth") where "dateOfBirth" is not null;
`;

interface Decided {
  profileId: string;
  lastDay: string;
  /** The rest is null for a member with no decision. */
  sequence: number | null;
  kind: string | null;
  startsAt: string | null;
  expiresAt: string | null;
  decidedAt: string | null;
}

/** `start` is empty where an import did not say. */
type Span = Record<'start' | 'end', string>;

// Release 0.2.0 worked terms out from the decisions for each report. This is that reckoning,
// done one last time, so that past reports keep their figures.

function endingOn(terms: Span[], end: string): Span[] {
  const begun = terms.filter(({ start }) => start <= end);
  return begun.map((term, index) =>
    index === begun.length - 1 || term.end > end ? { ...term, end } : term,
  );
}

/** Undefined where the decision only moved the end of her last term. */
function newStart(decision: Decided, last: Span | undefined, zone: () => string): string | void {
  const { kind, decidedAt } = decision;
  const [start, end] = [decision.startsAt ?? '', decision.expiresAt ?? ''];
  if (kind === 'Approved' || !last) return kind === 'Ended' ? undefined : start;
  if (kind !== 'Imported') return undefined;
  if (start > last.start) return start;
  if (end <= addDays(last.end, 31)) return undefined;
  const [next, imported] = [addDays(last.end, 1), decidedAt ? dateInZone(decidedAt, zone()) : ''];
  return imported > next && imported <= end ? imported : next;
}

function replay(decisions: Decided[], zone: () => string): Span[] {
  return decisions.reduce<Span[]>((terms, decision) => {
    const [end, last] = [decision.expiresAt, terms.at(-1)];
    if (!end) return terms;
    const start = newStart(decision, last, zone);
    if (start === undefined) return endingOn(terms, end);
    if (!last || start > last.end) return [...terms, { start, end }];
    return terms.with(-1, {
      start: start < last.start ? start : last.start,
      end: end > last.end ? end : last.end,
    });
  }, []);
}

const DECISIONS = `
select "memberships"."profileId", "memberships"."expiresAt" as "lastDay", "sequence", "kind",
  "decided"."startsAt", "decided"."expiresAt", "decidedAt"
from "memberships"
left join "membershipDecisions" as "decided" on "decided"."profileId" = "memberships"."profileId"
where "memberships"."expiresAt" is not null
order by "memberships"."profileId", "sequence"`;

const ROWS_PER_WRITE = 2000;

/** As JSON, since a write for each row would take minutes on a distant PostgreSQL. */
function inBatches(rows: unknown[][]): string[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_WRITE) }, (_, index) => [
    JSON.stringify(rows.slice(index * ROWS_PER_WRITE, (index + 1) * ROWS_PER_WRITE)),
  ]);
}

const TERMS: Rewrite<Decided> = {
  read: DECISIONS,
  write: `insert into "terms" ("profileId", "sequence", "startsAt", "expiresAt", "isLatest")
    select "value" ->> 0, cast("value" ->> 1 as integer), "value" ->> 2, "value" ->> 3, cast("value" ->> 4 as integer)
    from jsonb_each(?)`,
  values: (rows, zone) =>
    inBatches(
      [...groupBy(rows, ({ profileId }) => profileId).values()].flatMap((decisions) => {
        const { profileId, lastDay, kind } = decisions[0];
        const held = endingOn(kind ? replay(decisions, zone) : [{ start: '', end: '' }], lastDay);
        // It was ended on the day that it began, and so has no days.
        const terms = held.length > 0 ? held : [{ start: addDays(lastDay, 1), end: lastDay }];
        return terms.map(({ start, end }, index) => {
          const isLatest = Number(index === terms.length - 1);
          return [profileId, index + 1, start || null, end, isLatest];
        });
      }),
    ),
};

/** Her last decision can be undone, if it was about a term. Nothing else of the time before it was kept. */
const TERMS_BEFORE: Rewrite<Decided> = {
  read: DECISIONS,
  write: `update "membershipDecisions" set "before" = "given"."terms"
    from (select "value" ->> 0 as "whose", cast("value" ->> 1 as integer) as "place", "value" ->> 2 as "terms" from jsonb_each(?)) as "given"
    where "profileId" = "whose" and "sequence" = "place"`,
  values: (rows, zone) =>
    inBatches(
      [...groupBy(rows, ({ profileId }) => profileId).values()].flatMap((decisions) => {
        const last = decisions.at(-1);
        if (!last?.decidedAt || last.expiresAt !== last.lastDay) return [];
        const terms = replay(decisions.slice(0, -1), zone).map(({ start, end }) => ({
          startsAt: start || null,
          expiresAt: end,
          endReason: null,
        }));
        return [[last.profileId, last.sequence, JSON.stringify({ terms })]];
      }),
    ),
};

const WAS_ENDED = `"status" = 'Active' and 'Ended' = coalesce((
  select "kind" from "membershipDecisions" as "decided"
  where "decided"."profileId" = "memberships"."profileId" and "reason" is not null
  order by "sequence" desc limit 1
), '')`;

const CARRY_OVER = `
update "applications" set "isRenewal" = 1
  where "profileId" in (select "profileId" from "memberships" where "status" = 'Active');

update "memberships" set "emergencyName" = "sent"."emergencyName", "emergencyPhone" = "sent"."emergencyPhone"
  from "applications" as "sent" where "sent"."profileId" = "memberships"."profileId";
alter table "applications" drop column "emergencyName";
alter table "applications" drop column "emergencyPhone";

update "terms" set "endReason" = "rejectReason" from "memberships"
  where "memberships"."profileId" = "terms"."profileId" and "isLatest" = 1
    and "rejectReason" is not null and ${WAS_ENDED};

insert into "applications" ("profileId", "dateOfBirth", "employerDistrict", "permitLast4",
    "appliedAt", "termsAgreedAt", "isRenewal", "rejectReason")
  select "profileId", "dateOfBirth", "employerDistrict", "permitLast4", "appliedAt", "termsAgreedAt",
    case when "status" = 'Active' then 1 else 0 end, "rejectReason"
  from "memberships"
  where "rejectReason" is not null and "appliedAt" is not null and not (${WAS_ENDED})
    and "profileId" not in (select "profileId" from "applications");

insert into "importedRows" select "importedAs", "id" from "profiles" where "importedAs" is not null;

update "profiles" set "searchName" = replace(replace(replace(replace(replace(replace(
  "searchName", ' ', ''), '''', ''), '\`', ''), '-', ''), '.', ''), ',', '');
`;

const OLD_PARTS = `
drop index "applicationsInOrder";
create index "applicationsWaiting" on "applications" ("appliedAt", "profileId") where "rejectReason" is null;
drop index "profilesImportedAs";
alter table "profiles" drop column "importedAs";
drop index "membershipsByExpiry";
update "memberships" set "startsAt" = null where "expiresAt" is not null and "startsAt" is not null;
alter table "memberships" rename column "startsAt" to "joinedOn";
alter table "memberships" drop column "status";
alter table "memberships" drop column "expiresAt";
alter table "memberships" drop column "rejectReason";
`;

export const terms: Step[] = [NEW_PARTS, TERMS, TERMS_BEFORE, CARRY_OVER, OLD_PARTS];
