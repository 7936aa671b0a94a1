/** Neither engine can drop a column's check by a statement that the other takes, so the column is replaced. */
function withoutUpperLimit(table: string, column: string): string {
  return `
alter table "${table}" add column "seats" integer not null default 0 check ("seats" >= 0);
update "${table}" set "seats" = "${column}";
alter table "${table}" drop column "${column}";
alter table "${table}" rename column "seats" to "${column}";`;
}

/** Paid kept no amount, so each gets its listing's fee. The log says who ticked it, and when. */
function paymentsFrom(places: string, listings: string, listingId: string, kind: string): string {
  return `
insert into "payments" ("id", "profileId", "kind", "forId", "title", "cents", "waived", "takenBy", "takenAt")
select "id", "profileId", '${kind}', "forId", "title", "feeCents", 0, "staffId", "at" from (
  select "place"."id", "place"."profileId", "listing"."id" as "forId", "title", "feeCents", "staffId",
    coalesce("at", "place"."createdAt") as "at",
    row_number() over (
      partition by "place"."profileId", "listing"."id" order by coalesce("at", '') desc, "place"."id"
    ) as "rank"
  from "${places}" as "place"
  join "${listings}" as "listing" on "listing"."id" = "${listingId}"
  left join "staffLog" on "staffLog"."profileId" = "place"."profileId"
    and "action" = 'attendance.pay' and "recordId" = "place"."id"
  where "paid" = 1
) as "ticks" where "rank" = 1;
alter table "${places}" drop column "paid";`;
}

const SEATS = `
${withoutUpperLimit('activities', 'bookedCount')}
${withoutUpperLimit('courses', 'enrolledCount')}

update "activities" set "bookedCount" = "bookedCount" + "counted"."change"
from (
  select "activityId",
    sum("seatGiven") - count(*) filter (where "cannotCome" = 1 and "attendance" is null) as "change"
  from "bookings" where "status" = 'Booked' and ("seatGiven" = 1 or "cannotCome" = 1)
  group by "activityId"
) as "counted" where "counted"."activityId" = "activities"."id";
alter table "bookings" drop column "seatGiven";
alter table "bookings" add column "fromWaitlist" integer not null default 0;

drop index "bookingsByProfile";
alter table "bookings" add column "endsAt" text not null default '';
update "bookings" set "endsAt" = (select "endAt" from "activities" where "id" = "activityId");
create index "bookingsByProfile" on "bookings"
  ("profileId", "endsAt", "activityId", "status", "cancelledByOrganiser", "attendance", "cannotCome");

create table "waitlist" (
  "activityId" text not null references "activities",
  "profileId" text not null references "profiles" on delete cascade,
  "sequence" integer not null,
  "createdAt" text not null,
  primary key ("activityId", "sequence")
);
create unique index "waitlistByProfile" on "waitlist" ("profileId", "activityId");

alter table "activities" add column "bookingOpensAt" text;
alter table "activities" add column "drawing" text;
alter table "courses" add column "drawing" text;

create table "doorTaps" (
  "hash" text primary key not null,
  "listId" text not null,
  "number" integer not null,
  "state" text not null,
  "expiresAt" text not null
);
`;

const CASH = `
create table "payments" (
  "id" text primary key not null,
  "profileId" text references "profiles" on delete set null,
  "kind" text not null,
  "forId" text not null,
  "title" text not null,
  "cents" integer not null,
  "waived" integer not null,
  "takenBy" text references "staff",
  "takenAt" text not null,
  "returnedBy" text references "staff",
  "returnedAt" text
);
${paymentsFrom('bookings', 'activities', 'activityId', 'Activity')}
${paymentsFrom('enrollments', 'courses', 'courseId', 'Course')}
create index "paymentsByProfile" on "payments" ("profileId", "forId");
create index "paymentsFor" on "payments" ("forId");
create index "paymentsTaken" on "payments" ("takenAt", "kind", "takenBy", "waived", "cents");
create index "paymentsReturned" on "payments" ("returnedAt") where "returnedAt" is not null;
`;

function countOf(states: string, erased: string): string {
  return `(select count(*) from "bookings" where "activityId" = "activities"."id" and ${states})
    + (select coalesce(sum("count"), 0) from "erasedPlaces" where "meetingId" = "activities"."id" and "outcome" in (${erased}))`;
}

/** So that a report of ten years reads no booking and no message, and only indexes of the rest. */
const FIGURES = `
alter table "activities" add column "listedCount" integer not null default 0;
alter table "activities" add column "hereCount" integer not null default 0;
alter table "activities" add column "absentCount" integer not null default 0;
update "activities" set
  "listedCount" = ${countOf(`"status" = 'Booked'`, `'Booked', 'Attended', 'NoShow'`)},
  "hereCount" = ${countOf(`"attendance" = 'Attended'`, `'Attended'`)},
  "absentCount" = ${countOf(`"attendance" = 'NoShow'`, `'NoShow'`)};
drop index "bookingsMarked";

alter table "tickets" add column "repliedAt" text;
update "tickets" set "repliedAt" = (
  select "sentAt" from "ticketMessages" where "ticketId" = "tickets"."id" and "author" = 'Staff'
  order by "sequence" limit 1
);
drop index "ticketsByCreation";
create index "ticketsByCreation" on "tickets" ("createdAt", "id", "profileId", "category", "outcome", "openedBy",
  "problems", "caseProblems", "claimedCents", "recoveredCents", "helpedBeforeOn", "repliedAt");
create index "profilesWithNationality" on "profiles" ("id", "nationality");
`;

export const aFairSunday = SEATS + CASH + FIGURES;
