export const currentNews = `
alter table "events" add column "batch" integer;
create index "eventsByBatch" on "events" ("batch") where "batch" is not null;
create index "eventsByExpiry" on "events" ("expiresAt");
create index "noticesUntold" on "notices" ("eventId") where "read" = 0 and "told" = 0;

alter table "staffLog" add column "sealedMessage" blob;
`;
