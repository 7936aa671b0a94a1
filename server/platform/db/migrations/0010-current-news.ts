export const currentNews = `
alter table "events" add column "batch" integer;
create index "eventsByBatch" on "events" ("batch") where "batch" is not null;
create index "eventsByExpiry" on "events" ("expiresAt");

alter table "staffLog" add column "sealedMessage" blob;
`;
