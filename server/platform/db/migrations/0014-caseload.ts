import { DateTime } from 'luxon';

import { textToSearch } from '../../folding';
import type { Rewrite, Step } from './step';

const WAS_IN_QUEUE = `("status" in ('Open', 'InProgress') or "unreadForStaff" > 0 or "cameBack" is not null)`;

const addColumns = `
alter table "tickets" alter column "profileId" drop not null;
alter table "tickets" add column "number" integer;
alter table "tickets" add column "title" text;
alter table "tickets" add column "about" text;
alter table "tickets" add column "caseProblems" text;
alter table "tickets" add column "referredTo" text;
alter table "tickets" add column "claimedCents" integer;
alter table "tickets" add column "recoveredCents" integer;
alter table "tickets" add column "isDayChosen" integer not null default 0;
alter table "tickets" add column "mustBeOpened" integer not null default 0;
alter table "tickets" add column "dueAt" text;

drop index "ticketsQueue";
drop index "ticketsToFollowUp";
drop index "ticketsUnanswered";
alter table "tickets" rename column "followUpOn" to "parkedUntil";

update "tickets" set "number" = "numbered"."place"
from (select "id", row_number() over (order by "createdAt", "id") as "place" from "tickets") as "numbered"
where "numbered"."id" = "tickets"."id";
insert into "counters" ("name", "value") select 'caseNo', count(*) from "tickets";

update "tickets" set "isDayChosen" = 1 where "parkedUntil" is not null;
update "tickets" set "dueAt" = "waitingSince", "mustBeOpened" = case
    when "cameBack" = 'HandedOver' then 1
    when "parkedUntil" is not null and "unreadForStaff" = 0 then 1
    else 0 end
where ${WAS_IN_QUEUE};
update "tickets" set "parkedUntil" = substr("waitingSince", 1, 10), "mustBeOpened" = 0,
  "isDayChosen" = case when "cameBack" = 'SheResolved' then 0 else 1 end
where "status" = 'Resolved' and "cameBack" <> 'HandedOver' and "parkedUntil" is null;
`;

const WEEK = 7;
const MOST_BACK_IN_A_DAY = 10;
const LONGEST_SPREAD_DAYS = 90;

/**
 * A case that awaited her reply had no day on which to come back. Each gets one, the most recent
 * first and a few on each day, so that years of them do not arrive together.
 */
const parkThoseAwaiting: Rewrite<{
  id: string;
  urgency: string;
  parkedUntil: string | null;
  dueAt: string | null;
}> = {
  read: `select "id", "urgency", "parkedUntil", "dueAt" from "tickets"
    where "parkedUntil" is not null or ("status" = 'AwaitingUser' and coalesce("cameBack", 'HandedOver') = 'HandedOver')
    order by "updatedAt" desc, "id"`,
  write: 'update "tickets" set "parkedUntil" = ?, "dueAt" = ? where "id" = ?',
  values(rows, timeZone) {
    const inADay = Math.max(MOST_BACK_IN_A_DAY, rows.length / LONGEST_SPREAD_DAYS);
    let spread = 0;
    return rows.map(({ id, urgency, parkedUntil, dueAt }) => {
      const zone = timeZone();
      const daysAhead = (): number =>
        urgency === 'Urgent' ? 1 : WEEK + Math.floor(spread++ / inADay);
      const day = parkedUntil
        ? DateTime.fromISO(parkedUntil, { zone })
        : DateTime.now().setZone(zone).plus({ days: daysAhead() }).startOf('day');
      return [day.toISODate(), dueAt ?? day.toJSDate().toISOString(), id];
    });
  },
};

const addTables = `
alter table "tickets" drop column "waitingSince";
alter table "tickets" drop column "unansweredSince";
alter table "tickets" drop column "cameBack";

create unique index "ticketsByNumber" on "tickets" ("number");
create index "ticketsDue" on "tickets" ("dueAt", "urgency", "ownerId", "number", "profileId", "id") where "dueAt" is not null;

create table "caseTexts" (
  "number" integer primary key not null,
  "ticketId" text not null unique references "tickets" on delete cascade,
  "text" text not null
);

alter table "erasedTickets" add column "problems" text;
alter table "erasedTickets" add column "claimedCents" integer;
alter table "erasedTickets" add column "recoveredCents" integer;
alter table "erasedTickets" add column "isHelped" integer not null default 0;
alter table "erasedTickets" add column "helpedBeforeOn" text;
update "erasedTickets" set "isHelped" = 1 where "minutesToReply" is not null or "outcome" is not null;

alter table "staff" add column "languages" text;
alter table "staff" add column "onCallUntil" text;

create table "alertPhones" (
  "hash" text primary key not null,
  "staffId" text not null references "staff",
  "address" text not null,
  "addedAt" text not null,
  "owed" integer not null default 0,
  "testAskedAt" text,
  "triedAt" text,
  "failure" text
);
`;

function allOf(table: string): string {
  return `(select string_agg("body", ' ') from "${table}" where "ticketId" = "tickets"."id")`;
}

const indexCases: Rewrite<Record<string, string | null>> = {
  read: `select "number", "id", "subject", "description", "phoneThen",
    ${allOf('ticketMessages')} as "messages", ${allOf('ticketNotes')} as "notes" from "tickets"`,
  write: 'insert into "caseTexts" values (?, ?, ?)',
  values: (rows) =>
    rows.map(({ number, id, ...texts }) => [number, id, textToSearch(Object.values(texts))]),
};

export const caseload: Step[] = [addColumns, parkThoseAwaiting, addTables, indexCases];
