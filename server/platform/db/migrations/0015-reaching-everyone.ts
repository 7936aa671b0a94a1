export const reachingEveryone = `
alter table "profiles" add column "newsPushes" integer not null default 1;
alter table "refreshTokens" add column "device" text;
alter table "refreshTokens" add column "signedInAt" text;

create table "posts" (
  "id" text primary key not null,
  "kind" text not null,
  "title" text not null,
  "body" text not null,
  "translations" text,
  "pictureId" text references "pictures",
  "membersOnly" integer not null,
  "until" text,
  "activityId" text references "activities" on delete set null,
  "courseId" text references "courses" on delete set null,
  "withdrawn" integer not null default 0,
  "toldUpTo" text not null default '',
  "createdAt" text not null
);

alter table "events" add column "postId" text;
alter table "pushes" add column "isNews" integer not null default 0;
create index "pushesInTurn" on "pushes" ("carrier", "isNews", "noticeId", "sessionId");
`;
