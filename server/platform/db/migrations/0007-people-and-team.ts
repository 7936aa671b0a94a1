// "drop not null" needs SQLite 3.53. It changes only the schema, whereas rebuilding "profiles"
// would cascade to everything of everyone.
export const peopleAndTeam = `
alter table "profiles" alter column "email" drop not null;
alter table "profiles" alter column "passwordHash" drop not null;
alter table "profiles" alter column "phone" drop not null;
alter table "profiles" alter column "nationality" drop not null;
alter table "profiles" alter column "consentedAt" drop not null;

alter table "memberships" alter column "dateOfBirth" drop not null;
alter table "memberships" alter column "employerDistrict" drop not null;
alter table "memberships" alter column "permitLast4" drop not null;
alter table "memberships" alter column "emergencyName" drop not null;
alter table "memberships" alter column "emergencyPhone" drop not null;
alter table "memberships" alter column "appliedAt" drop not null;
alter table "memberships" alter column "termsAgreedAt" drop not null;

alter table "staffLog" alter column "staffId" drop not null;

alter table "profiles" add column "importedAs" text;
create index "profilesImportedAs" on "profiles" ("importedAs") where "importedAs" is not null;
create index "profilesWithoutAccount" on "profiles" ("searchName", "id") where "passwordHash" is null;
create index "membershipsByNumber" on "memberships" (upper("memberNo"));
create index "staffLogInOrder" on "staffLog" ("at");

create table "claimCodes" (
  "hash" text primary key not null,
  "profileId" text not null unique references "profiles" on delete cascade,
  "staffId" text not null references "staff",
  "expiresAt" text not null
);

create table "staffTokens" (
  "hash" text primary key not null,
  "staffId" text not null references "staff",
  "expiresAt" text not null
);

create table "importDrafts" (
  "hash" text primary key not null,
  "sealed" blob not null,
  "expiresAt" text not null
);

update "tickets" set "ownerId" = null
where "ownerId" in (select "id" from "staff" where "removed" = 1 or "role" <> 'caseworker');
`;
