export const notices = `
create table "events" (
  "id" integer primary key not null,
  "kind" text not null,
  "key" text unique,
  "activityId" text references "activities" on delete set null,
  "courseId" text references "courses" on delete set null,
  "ticketId" text,
  "aboutId" text references "profiles" on delete cascade,
  "details" text not null,
  "expiresAt" text not null
);
create index "eventsByActivity" on "events" ("activityId");
create index "eventsByCourse" on "events" ("courseId");
create index "eventsByPerson" on "events" ("aboutId");

create table "notices" (
  "id" integer primary key not null,
  "eventId" integer not null references "events" on delete cascade,
  "profileId" text not null,
  "filed" integer not null default 0,
  "read" integer not null default 0,
  "told" integer not null default 0,
  "createdAt" text not null,
  unique ("eventId", "profileId")
);
create index "noticesByProfile" on "notices" ("filed", "profileId", "id");
insert into "counters" values ('event', 0), ('notice', 0), ('noticeFiled', 0);

create table "pushDevices" (
  "hash" text primary key not null,
  "profileId" text not null references "profiles" on delete cascade,
  "sessionId" text not null unique,
  "carrier" text not null,
  "address" text not null,
  "expiresAt" text not null
);
create index "pushDevicesByProfile" on "pushDevices" ("profileId", "carrier", "sessionId");
create index "pushDevicesByExpiry" on "pushDevices" ("expiresAt");

create table "pushes" (
  "carrier" text not null,
  "noticeId" integer not null,
  "sessionId" text not null,
  primary key ("carrier", "noticeId", "sessionId")
);

create table "pushReceipts" (
  "jobId" text not null references "jobs" on delete cascade,
  "id" text not null,
  "sessionId" text not null,
  "hash" text not null
);
create index "pushReceiptsByJob" on "pushReceipts" ("jobId");

create table "webPushKeys" ("publicKey" text primary key not null, "privateKey" text not null);

alter table "courses" add column "cancelled" integer not null default 0;
alter table "courseSessions" add column "cancelled" integer not null default 0;
alter table "enrollments" add column "removedAt" text;
create index "courseSessionsByStart" on "courseSessions" ("startAt");
create index "membershipsByExpiry" on "memberships" ("expiresAt", "status", "profileId");

-- The same rule, in an index that also holds cancelled bookings, which deleting an activity must find.
drop index "bookingsLive";
create unique index "bookingsLive" on "bookings"
  ("activityId", "profileId", "status", (case when "status" = 'Booked' then 1 end));
`;
