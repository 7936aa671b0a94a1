export const helpWithoutWriting = `
alter table "ticketPhotos" rename to "attachments";
alter table "attachments" add column "type" text not null default 'image/jpeg';

alter table "ticketMessages" rename column "photoId" to "attachmentId";
alter table "ticketMessages" add column "attachmentKind" text;
alter table "ticketMessages" add column "seconds" integer;
alter table "ticketMessages" add column "phrase" text;
alter table "ticketMessages" add column "questionId" text;
update "ticketMessages" set "attachmentKind" = 'photo' where "attachmentId" is not null;

alter table "tickets" add column "problems" text;
alter table "tickets" add column "safe" text;
alter table "tickets" add column "safeTimes" text;
alter table "tickets" add column "attachUntil" text;
alter table "tickets" add column "phoneThen" text;
update "tickets" set "phoneThen" = (select "phone" from "profiles" where "profiles"."id" = "profileId");

alter table "profiles" add column "phoneChangedAt" text;
alter table "profiles" add column "phoneChangedBy" text;
`;
