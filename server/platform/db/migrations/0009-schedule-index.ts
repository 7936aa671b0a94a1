export const scheduleIndex = `
-- With all that her schedule reads of a booking, so that it need not visit each row.
drop index "bookingsByProfile";
create index "bookingsByProfile"
  on "bookings" ("profileId", "activityId", "status", "cancelledByOrganiser", "attendance", "cannotCome");
`;
