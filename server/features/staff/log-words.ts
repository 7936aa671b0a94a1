/** What each action of the log is called on its page. */
const WORDS: Record<string, string> = {
  'activity.publish': 'Published an activity',
  'activity.edit': 'Edited an activity',
  'activity.cancel': 'Cancelled an activity',
  'activity.delete': 'Deleted an activity',
  'activity.message': 'Sent a message about an activity',
  'activity.export': 'Exported an activity’s list',
  'activity.restAbsent': 'Marked the rest of an activity absent',
  'booking.add': 'Booked for her',
  'booking.takeBack': 'Took a walk-in off the list',
  'attendance.mark': 'Marked her attendance',
  'attendance.pay': 'Marked whether she has paid',
  'session.restAbsent': 'Marked the rest of a session absent',
  'enrollment.add': 'Gave her a seat in a course',
  'enrollment.complete': 'Confirmed that she completed a course',
  'enrollment.uncomplete': 'Took back her completion',
  'course.complete': 'Confirmed who completed a course',
  'report.export': 'Exported a report',
  'booking.cancel': 'Cancelled a booking',
  'course.publish': 'Published a course',
  'course.edit': 'Edited a course',
  'course.cancel': 'Cancelled a course',
  'course.delete': 'Deleted a course',
  'course.message': 'Sent a message about a course',
  'course.export': 'Exported a course’s list',
  'session.cancel': 'Cancelled a session',
  'enrollment.remove': 'Removed her from a course',
  'notice.told': 'Ticked her as told',
  'notice.untold': 'Unticked her as told',
  'membership.admit': 'Made her a member',
  'membership.approve': 'Approved a membership',
  'membership.reject': 'Rejected an application',
  'membership.correct': 'Corrected a last day',
  'membership.end': 'Ended a membership',
  'person.add': 'Added a person',
  'person.edit': 'Corrected her details',
  'person.code': 'Gave her a code',
  'person.join': 'Joined a record to her account',
  'person.export': 'Downloaded all her data',
  'person.erase': 'Erased a person',
  'people.import': 'Imported people',
  'people.exportRefused': 'Downloaded an import’s refused rows',
  'people.export': 'Exported people',
  'pin.clear': 'Cleared her PIN',
  'photo.open': 'Opened a ticket’s photo',
  'ticket.create': 'Opened a case',
  'ticket.open': 'Read a ticket',
  'ticket.reply': 'Replied to a ticket',
  'ticket.note': 'Wrote a private note',
  'ticket.triage': 'Triaged a ticket',
  'ticket.deal': 'Marked a ticket dealt with',
  'ticket.show': 'Showed a case in her app',
  'ticket.start': 'Marked a ticket in progress',
  'ticket.resolve': 'Resolved a ticket',
  'ticket.reply+start': 'Replied, and marked a ticket in progress',
  'ticket.reply+resolve': 'Replied, and resolved a ticket',
  'staff.signIn': 'Signed in',
  'staff.signOut': 'Signed out',
  'staff.resetPassword': 'Set a password from a mailed link',
  'staff.changePassword': 'Changed their password',
  'team.invite': 'Invited a colleague',
  'team.edit': 'Changed a colleague’s name or role',
  'team.disable': 'Disabled a colleague',
  'team.link': 'Mailed a colleague a link',
};

const PAGES: Record<string, string> = {
  activity: 'activities',
  course: 'courses',
  ticket: 'tickets',
  team: 'team',
};

export function wordAction(action: string): string {
  return WORDS[action] ?? action;
}

/** Undefined for a record that has no page of its own. */
export function pageOfRecord(action: string, recordId: string | null): string | undefined {
  const [kind = '', verb] = action.split('.');
  return PAGES[kind] && recordId && verb !== 'delete'
    ? `/staff/${PAGES[kind]}/${recordId}`
    : undefined;
}
