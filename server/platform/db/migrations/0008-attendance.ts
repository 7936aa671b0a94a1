export const attendance = `
alter table "bookings" add column "attendance" text;
alter table "bookings" add column "cannotCome" integer not null default 0;
alter table "bookings" add column "seatGiven" integer not null default 0;
alter table "bookings" add column "paid" integer not null default 0;
alter table "bookings" add column "walkIn" integer not null default 0;
create index "bookingsMarked" on "bookings" ("activityId", "attendance", "profileId") where "attendance" is not null;

alter table "enrollments" add column "paid" integer not null default 0;
alter table "enrollments" add column "completed" integer not null default 0;

create table "sessionMarks" (
  "sessionId" text not null references "courseSessions",
  "enrollmentId" text not null references "enrollments" on delete cascade,
  "attendance" text not null,
  primary key ("sessionId", "enrollmentId")
);
create index "sessionMarksByEnrollment" on "sessionMarks" ("enrollmentId");

create table "erasedPlaces" (
  "meetingId" text not null,
  "outcome" text not null,
  "count" integer not null,
  primary key ("meetingId", "outcome")
);
-- Earlier erasures left only the activity's own count.
insert into "erasedPlaces"
  select "id", 'Booked', "missing" from (
    select "id", "bookedCount" - (
      select count(*) from "bookings" where "activityId" = "activities"."id" and "status" = 'Booked'
    ) as "missing" from "activities"
  ) as "counted" where "missing" > 0;

create table "erasedTickets" (
  "createdOn" text not null,
  "category" text not null,
  "outcome" text,
  "minutesToReply" integer
);
create index "ticketsByCreation" on "tickets" ("createdAt", "id");
`;
