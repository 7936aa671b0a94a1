export const firstRelease = `
create table "profiles" (
  "id" text primary key not null,
  "email" text not null unique,
  "passwordHash" text not null,
  "fullName" text not null,
  "searchName" text not null,
  "phone" text not null,
  "nationality" text not null,
  "language" text not null,
  "consentedAt" text not null,
  "createdAt" text not null
);
create index "profilesByName" on "profiles" ("searchName", "id", "email", "phone");

create table "accessTokens" (
  "hash" text primary key not null,
  "profileId" text not null references "profiles" on delete cascade,
  "sessionId" text not null,
  "expiresAt" text not null
);
create index "accessTokensByProfile" on "accessTokens" ("profileId");

create table "refreshTokens" (
  "hash" text primary key not null,
  "profileId" text not null references "profiles" on delete cascade,
  "sessionId" text not null,
  "parentHash" text,
  "expiresAt" text not null
);
create index "refreshTokensByProfile" on "refreshTokens" ("profileId");

create table "resetTokens" (
  "hash" text primary key not null,
  "profileId" text not null references "profiles" on delete cascade,
  "expiresAt" text not null
);
create index "resetTokensByProfile" on "resetTokens" ("profileId");

create table "attempts" (
  "key" text not null,
  "expiresAt" text not null
);
create index "attemptsByKey" on "attempts" ("key", "expiresAt");
create index "attemptsByExpiry" on "attempts" ("expiresAt");

create table "staff" (
  "id" text primary key not null,
  "email" text not null unique,
  "passwordHash" text not null,
  "role" text not null
);

create table "staffSessions" (
  "hash" text primary key not null,
  "staffId" text not null references "staff" on delete cascade,
  "expiresAt" text not null
);

create table "counters" (
  "name" text primary key not null,
  "value" integer not null
);
insert into "counters" values ('memberNo', 0), ('erasuresToScrub', 0);

create table "memberships" (
  "id" text primary key not null,
  "profileId" text not null unique references "profiles" on delete cascade,
  "status" text not null,
  "waiting" integer not null,
  "memberNo" text unique,
  "dateOfBirth" text not null,
  "employerDistrict" text not null,
  "permitLast4" text not null check (length("permitLast4") = 4),
  "emergencyName" text not null,
  "emergencyPhone" text not null,
  "appliedAt" text not null,
  "termsAgreedAt" text not null,
  "startsAt" text,
  "expiresAt" text,
  "rejectReason" text
);
create index "membershipsWaiting" on "memberships" ("appliedAt", "id") where "waiting" = 1;

create table "activities" (
  "id" text primary key not null,
  "title" text not null,
  "category" text not null,
  "description" text not null,
  "startAt" text not null,
  "endAt" text not null,
  "venue" text not null,
  "capacity" integer not null,
  "bookedCount" integer not null check ("bookedCount" between 0 and "capacity"),
  "membersOnly" integer not null,
  "feeCents" integer not null,
  "bookingClosesAt" text not null check ("bookingClosesAt" <= "startAt"),
  "cancelled" integer not null
);
create index "activitiesByStart" on "activities" ("startAt", "id");
create index "activitiesByCategory" on "activities" ("category", "startAt", "id");

create table "bookings" (
  "id" text primary key not null,
  "activityId" text not null references "activities",
  "profileId" text not null references "profiles" on delete cascade,
  "status" text not null,
  "cancelledByOrganiser" integer not null,
  "createdAt" text not null
);
create unique index "bookingsLive" on "bookings" ("activityId", "profileId")
  where "status" = 'Booked';
create index "bookingsByProfile"
  on "bookings" ("profileId", "activityId", "status", "cancelledByOrganiser");

create table "courses" (
  "id" text primary key not null,
  "title" text not null,
  "description" text not null,
  "prerequisites" text not null,
  "startAt" text not null,
  "endAt" text not null,
  "sessionsCount" integer not null,
  "capacity" integer not null,
  "enrolledCount" integer not null check ("enrolledCount" between 0 and "capacity"),
  "membersOnly" integer not null,
  "feeCents" integer not null,
  "enrollClosesAt" text not null check ("enrollClosesAt" <= "startAt")
);
create index "coursesByStart" on "courses" ("startAt", "id", "endAt");

create table "courseSessions" (
  "id" text primary key not null,
  "courseId" text not null references "courses" on delete cascade,
  "startAt" text not null,
  "endAt" text not null,
  "venue" text not null
);
create index "courseSessionsByCourse" on "courseSessions" ("courseId", "startAt");

create table "enrollments" (
  "id" text primary key not null,
  "courseId" text not null references "courses" on delete cascade,
  "profileId" text not null references "profiles" on delete cascade,
  "status" text not null,
  "sequence" integer not null,
  "promotedAt" text,
  "createdAt" text not null,
  unique ("courseId", "sequence")
);
create unique index "enrollmentsLive" on "enrollments" ("courseId", "profileId")
  where "status" <> 'Withdrawn';
create index "enrollmentsByProfile" on "enrollments" ("profileId", "status", "courseId");

create table "tickets" (
  "id" text primary key not null,
  "profileId" text not null references "profiles" on delete cascade,
  "category" text not null,
  "subject" text not null,
  "description" text not null,
  "urgency" text not null,
  "contactMethod" text not null,
  "status" text not null,
  "unreadForUser" integer not null,
  "requestHash" text,
  "waitingSince" text not null,
  "openedByStaffAt" text,
  "resolvedAt" text,
  "createdAt" text not null,
  "updatedAt" text not null,
  unique ("profileId", "requestHash")
);
create index "ticketsQueue" on "tickets" ("urgency" desc, "waitingSince", "id")
  where "status" in ('Open', 'InProgress') or ("urgency" = 'Urgent' and "openedByStaffAt" is null);
create index "ticketsByStatus" on "tickets" ("status", "updatedAt", "id");

create table "ticketMessages" (
  "id" text primary key not null,
  "ticketId" text not null references "tickets" on delete cascade,
  "sequence" integer not null,
  "author" text not null,
  "body" text not null,
  "requestHash" text,
  "sentAt" text not null,
  unique ("ticketId", "sequence")
);
`;
