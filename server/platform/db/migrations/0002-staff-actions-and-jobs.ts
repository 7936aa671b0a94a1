import { MINUTE_MS } from '@contract/dates';

import type { Rewrite } from './step';

const NEW_PARTS = `
create table "jobs" (
  "id" text primary key not null,
  "kind" text not null,
  "key" text unique,
  "recordId" text,
  "profileId" text references "profiles" on delete cascade,
  "runAt" text not null,
  "lease" text,
  "failures" integer not null default 0,
  "lastError" text,
  "createdAt" text not null
);
create index "jobsDue" on "jobs" ("kind", "runAt");
create index "jobsByProfile" on "jobs" ("profileId");

create table "knownPlaces" (
  "hash" text primary key not null,
  "accountId" text not null,
  "expiresAt" text not null
);
create index "knownPlacesByAccount" on "knownPlaces" ("accountId");
create index "knownPlacesByExpiry" on "knownPlaces" ("expiresAt");

create index "accessTokensByExpiry" on "accessTokens" ("expiresAt");
create index "refreshTokensByExpiry" on "refreshTokens" ("expiresAt");

alter table "staff" add column "name" text;
alter table "staff" add column "removed" integer not null default 0;
alter table "staffSessions" add column "keptForm" text;

create table "staffLog" (
  "id" text primary key not null,
  "staffId" text not null references "staff",
  "action" text not null,
  "recordId" text,
  "profileId" text references "profiles",
  "requestHash" text unique,
  "at" text not null
);
create index "staffLogByStaff" on "staffLog" ("staffId", "at");
create index "staffLogByProfile" on "staffLog" ("profileId");

create table "applications" (
  "profileId" text primary key not null references "profiles" on delete cascade,
  "dateOfBirth" text not null,
  "employerDistrict" text not null,
  "permitLast4" text not null check (length("permitLast4") = 4),
  "emergencyName" text not null,
  "emergencyPhone" text not null,
  "appliedAt" text not null,
  "termsAgreedAt" text not null
);
create index "applicationsInOrder" on "applications" ("appliedAt", "profileId");

create table "membershipDecisions" (
  "profileId" text not null references "profiles" on delete cascade,
  "sequence" integer not null,
  "kind" text not null,
  "reason" text,
  "startsAt" text,
  "expiresAt" text,
  "staffId" text references "staff",
  "decidedAt" text,
  primary key ("profileId", "sequence")
);

alter table "activities" add column "minutes" integer not null default 0;
create index "activitiesByLength" on "activities" ("minutes");

alter table "tickets" add column "unreadForStaff" integer not null default 0;
alter table "tickets" add column "dutyAlerted" integer not null default 0;
`;

const CARRY_OVER = `
insert into "jobs" ("id", "kind", "runAt", "createdAt")
  select 'scrub-left-by-0.1.0', 'scrub', '2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z'
  from "counters" where "name" = 'erasuresToScrub' and "value" > 0;
delete from "counters" where "name" = 'erasuresToScrub';

insert into "applications"
  select "profileId", "dateOfBirth", "employerDistrict", "permitLast4", "emergencyName",
    "emergencyPhone", "appliedAt", "termsAgreedAt"
  from "memberships" where "waiting" = 1;
insert into "membershipDecisions" ("profileId", "sequence", "kind", "startsAt", "expiresAt")
  select "profileId", 1, 'Approved', "startsAt", "expiresAt"
  from "memberships" where "memberNo" is not null;
insert into "membershipDecisions" ("profileId", "sequence", "kind", "reason")
  select "profileId", 2, 'Rejected', "rejectReason"
  from "memberships" where "rejectReason" is not null;

-- Only the first opening was recorded. What she wrote after it, and after the last reply, may
-- never have been shown.
update "tickets" set "unreadForStaff" = (case when "openedByStaffAt" is null then 1 else 0 end) + (
  select count(*) from "ticketMessages" as "hers"
  where "ticketId" = "tickets"."id" and "author" = 'User'
    and "sentAt" >= coalesce("openedByStaffAt", '')
    and not exists (
      select 1 from "ticketMessages"
      where "ticketId" = "hers"."ticketId" and "author" = 'Staff' and "sequence" > "hers"."sequence"
    )
);
`;

const OLD_PARTS = `
drop index "membershipsWaiting";
alter table "memberships" drop column "waiting";

drop index "ticketsQueue";
alter table "tickets" drop column "openedByStaffAt";
create index "ticketsQueue" on "tickets" ("urgency" desc, "waitingSince", "id")
  where "status" in ('Open', 'InProgress') or "unreadForStaff" > 0;
`;

const LENGTHS: Rewrite<{ id: string; startAt: string; endAt: string }> = {
  read: 'select "id", "startAt", "endAt" from "activities"',
  write: 'update "activities" set "minutes" = ? where "id" = ?',
  values: (rows) =>
    rows.map(({ id, startAt, endAt }) => [
      Math.floor((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS) + 1,
      id,
    ]),
};

/** A search drops invisible characters, so the stored names must too. */
const SEARCH_NAMES: Rewrite<{ id: string; searchName: string }> = {
  read: 'select "id", "searchName" from "profiles"',
  write: 'update "profiles" set "searchName" = ? where "id" = ?',
  values: (rows) =>
    rows.flatMap(({ id, searchName }) => {
      const visible = searchName.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
      return visible === searchName ? [] : [[visible, id]];
    }),
};

export const staffActionsAndJobs = [NEW_PARTS, CARRY_OVER, LENGTHS, SEARCH_NAMES, OLD_PARTS];
