export const saferSupport = `
alter table "profiles" add column "pinHash" text;
alter table "profiles" add column "pinFailures" integer not null default 0;
alter table "profiles" add column "pinWaitsUntil" text;

create table "supportTokens" (
  "hash" text primary key not null,
  "profileId" text not null references "profiles" on delete cascade,
  "sessionId" text not null,
  "expiresAt" text not null
);
create index "supportTokensByProfile" on "supportTokens" ("profileId");

create table "ticketPhotos" (
  "id" text primary key not null,
  "ticketId" text not null references "tickets" on delete cascade,
  "unsentSince" text,
  "bytes" blob not null
);
create index "ticketPhotosByTicket" on "ticketPhotos" ("ticketId");
create index "ticketPhotosUnsent" on "ticketPhotos" ("unsentSince");

create table "ticketNotes" (
  "ticketId" text not null references "tickets" on delete cascade,
  "sequence" integer not null,
  "staffId" text not null references "staff",
  "body" text not null,
  "writtenAt" text not null,
  primary key ("ticketId", "sequence")
);

alter table "ticketMessages" add column "staffId" text references "staff";
alter table "ticketMessages" add column "photoId" text;

alter table "tickets" add column "ownerId" text references "staff";
alter table "tickets" add column "openedBy" text references "staff";
alter table "tickets" add column "hidden" integer not null default 0;
alter table "tickets" add column "outcome" text;
alter table "tickets" add column "followUpOn" text;
alter table "tickets" add column "unansweredSince" text;
alter table "tickets" add column "cameBack" text;
alter table "tickets" add column "alertingSince" text;
alter table "tickets" add column "alertedAt" text;

update "tickets" set "unansweredSince" = "updatedAt" where "status" = 'AwaitingUser';
update "tickets" set "alertingSince" = "updatedAt", "alertedAt" = "updatedAt"
where "urgency" = 'Urgent' and "unreadForStaff" > 0 and ("dutyAlerted" = 1 or "status" = 'Open');
alter table "tickets" drop column "dutyAlerted";

drop index "ticketsQueue";
create index "ticketsQueue" on "tickets" ("urgency" desc, "waitingSince", "id", "ownerId", "profileId")
  where "status" in ('Open', 'InProgress') or "unreadForStaff" > 0 or "cameBack" is not null;
create index "ticketsToFollowUp" on "tickets" ("followUpOn") where "followUpOn" is not null;
create index "ticketsUnanswered" on "tickets" ("urgency", "unansweredSince") where "unansweredSince" is not null;
create index "ticketsAlerting" on "tickets" ("alertingSince") where "alertingSince" is not null;
`;
