export const listingVersions = `
alter table "activities" add column "version" integer not null default 1;
alter table "activities" add column "termsVersion" integer not null default 1;
alter table "courses" add column "version" integer not null default 1;
alter table "courses" add column "termsVersion" integer not null default 1;

alter table "tickets" add column "requestKey" text;
`;
