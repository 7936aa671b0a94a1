export const seriesAndPictures = `
create table "pictures" (
  "id" text primary key not null,
  "uploadedAt" text not null,
  "thumbnail" blob not null,
  "cover" blob not null
);

alter table "activities" add column "seriesId" text;
alter table "activities" add column "translations" text;
alter table "activities" add column "pictureId" text references "pictures";
alter table "courses" add column "translations" text;
alter table "courses" add column "pictureId" text references "pictures";
create index "activitiesBySeries" on "activities" ("seriesId", "startAt");
create index "activitiesByPicture" on "activities" ("pictureId");
create index "coursesByPicture" on "courses" ("pictureId");
`;
