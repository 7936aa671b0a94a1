export const herOwnChoices = `
alter table "jobs" add column "details" text;
alter table "profiles" add column "passwordChangeHash" text;
`;
