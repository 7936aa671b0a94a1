export const ATTENDANCES = ['Attended', 'NoShow'] as const;

/** Someone with neither is unmarked, which is not absent. */
export type Attendance = (typeof ATTENDANCES)[number];
