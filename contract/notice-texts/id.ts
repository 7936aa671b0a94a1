import type { NoticeTexts } from './en';

// Model-written.
export const noticesId: NoticeTexts = {
  cancelledByOrganiser: 'Dibatalkan penyelenggara',
  now: 'Sekarang',
  before: 'Sebelumnya',
  newReply: 'Balasan baru',
  noticeChanged: 'Berubah',
  noticeFee: 'Biayanya berubah',
  free: 'Gratis',
  sessionCancelled: 'Satu pertemuan dibatalkan',
  placeCancelledActivity: 'Pesanan Anda yang dibatalkan, bukan kegiatannya.',
  placeCancelledCourse: 'Tempat Anda yang dibatalkan, bukan kursusnya.',
  noticeSeat: 'Anda sudah dapat tempat',
  noticeApproved: 'Keanggotaan Anda disetujui',
  noticeRejected: 'Staf sudah menjawab permohonan Anda',
  noticeMembershipChanged: 'Staf mengubah keanggotaan Anda',
  noticeRenewal: 'Keanggotaan Anda sudah bisa diperpanjang',
  noticeReminder: 'Pengingat',
  noticeMessage: 'Pesan dari staf',
  noticeNews: 'Berita',
  somethingNew: 'Ada yang baru di aplikasi.',
  moreInUpdates: '%{count} lagi di Kabar terbaru.',
  reasonWeather: 'Karena cuaca.',
  reasonTooFew: 'Pesertanya terlalu sedikit.',
  reasonTrainerAway: 'Pengajar berhalangan.',
  reasonHoliday: 'Kami tutup karena hari libur.',
};
