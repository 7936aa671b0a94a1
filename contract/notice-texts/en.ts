// What the app and a push both say. A file for each language, so that she downloads only hers.
export const noticesEn = {
  cancelledByOrganiser: 'Cancelled by organiser',
  now: 'Now',
  before: 'Before',
  newReply: 'New reply',
  noticeChanged: 'Changed',
  noticeFee: 'The fee has changed',
  free: 'Free',
  sessionCancelled: 'A session is cancelled',
  placeCancelledActivity: 'Your booking was cancelled, not the activity.',
  placeCancelledCourse: 'Your place was cancelled, not the course.',
  noticeSeat: 'You have a seat now',
  noticeApproved: 'Your membership is approved',
  noticeRejected: 'Staff have answered your application',
  noticeMembershipChanged: 'Staff have changed your membership',
  noticeRenewal: 'You can renew your membership now',
  noticeReminder: 'Reminder',
  noticeMessage: 'Message from staff',
  noticeNews: 'News',
  somethingNew: 'There is something new in the app.',
  moreInUpdates: '%{count} more in Updates.',
  reasonWeather: 'Because of the weather.',
  reasonTooFew: 'Too few people joined.',
  reasonTrainerAway: 'The trainer is away.',
  reasonHoliday: 'We are closed for a holiday.',
};

export type NoticeTexts = typeof noticesEn;
