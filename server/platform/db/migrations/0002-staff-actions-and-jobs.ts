export const staffActionsAndJobs = `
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

insert into "jobs" ("id", "kind", "runAt", "createdAt")
  select 'scrub-left-by-0.1.0', 'scrub', '2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z'
  from "counters" where "name" = 'erasuresToScrub' and "value" > 0;
delete from "counters" where "name" = 'erasuresToScrub';

create table "knownPlaces" (
  "hash" text primary key not null,
  "accountId" text not null,
  "expiresAt" text not null
);
create index "knownPlacesByAccount" on "knownPlaces" ("accountId");
create index "knownPlacesByExpiry" on "knownPlaces" ("expiresAt");

create index "accessTokensByExpiry" on "accessTokens" ("expiresAt");
create index "refreshTokensByExpiry" on "refreshTokens" ("expiresAt");
`;
