import type { NoticeTexts } from './en';

// Model-written.
export const noticesTl: NoticeTexts = {
  cancelledByOrganiser: 'Kinansela ng nag-organisa',
  now: 'Ngayon',
  before: 'Dati',
  newReply: 'Bagong sagot',
  noticeChanged: 'Nagbago',
  noticeFee: 'Nagbago ang bayad',
  free: 'Libre',
  sessionCancelled: 'Kanselado ang isang klase',
  placeCancelledActivity: 'Ang booking mo ang kinansela, hindi ang aktibidad.',
  placeCancelledCourse: 'Ang puwesto mo ang kinansela, hindi ang kurso.',
  noticeSeat: 'May puwesto ka na',
  noticeApproved: 'Aprubado na ang pagiging miyembro mo',
  noticeRejected: 'May sagot na ang staff sa aplikasyon mo',
  noticeMembershipChanged: 'Binago ng staff ang iyong pagiging miyembro',
  noticeRenewal: 'Puwede mo nang i-renew ang pagiging miyembro',
  noticeReminder: 'Paalala',
  noticeMessage: 'Mensahe mula sa staff',
  noticeNews: 'Balita',
  somethingNew: 'May bago sa app.',
  moreInUpdates: 'May %{count} pa sa Mga update.',
  reasonWeather: 'Dahil sa panahon.',
  reasonTooFew: 'Kulang ang sumali.',
  reasonTrainerAway: 'Wala ang tagapagturo.',
  reasonHoliday: 'Sarado kami dahil holiday.',
};
