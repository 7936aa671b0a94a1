export const anOwnedHub = `
create table "settings" (
  "id" integer primary key not null,
  "version" integer not null,
  "values" text not null,
  "fileValues" text not null,
  "logo" blob
);

create table "hubFacts" ("name" text primary key not null, "value" text not null);

create table "revocations" (
  "kind" text not null,
  "subject" text not null,
  "at" text not null,
  "sequence" integer not null unique,
  primary key ("kind", "subject")
);

alter table "staff" add column "authenticator" text;
alter table "staff" add column "lastCodeStep" integer not null default 0;
alter table "staffSessions" add column "passedSecondStep" integer not null default 0;
alter table "staffSessions" add column "newAuthenticator" text;

create table "recoveryCodes" (
  "hash" text primary key not null,
  "staffId" text not null references "staff"
);

create table "rememberedBrowsers" (
  "hash" text primary key not null,
  "staffId" text not null references "staff",
  "expiresAt" text not null
);

alter table "profiles" add column "lastSeenOn" text;
alter table "profiles" add column "isHeld" integer not null default 0;
alter table "tickets" add column "isHeld" integer not null default 0;
alter table "tickets" add column "helpedBeforeOn" text;
create index "profilesHeld" on "profiles" ("isHeld") where "isHeld" = 1;
create index "ticketsHeld" on "tickets" ("isHeld") where "isHeld" = 1;
`;
