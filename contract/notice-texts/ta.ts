import type { NoticeTexts } from './en';

// Model-written.
export const noticesTa: NoticeTexts = {
  cancelledByOrganiser: 'ஏற்பாட்டாளர் ரத்து செய்தார்',
  now: 'இப்போது',
  before: 'முன்பு',
  newReply: 'புதிய பதில்',
  noticeChanged: 'மாறியுள்ளது',
  noticeFee: 'கட்டணம் மாறியுள்ளது',
  free: 'இலவசம்',
  sessionCancelled: 'ஒரு வகுப்பு ரத்து',
  placeCancelledActivity: 'உங்கள் பதிவு மட்டுமே ரத்து, நிகழ்ச்சி அல்ல.',
  placeCancelledCourse: 'உங்கள் இடம் மட்டுமே ரத்து, பயிற்சி அல்ல.',
  noticeSeat: 'உங்களுக்கு இடம் கிடைத்துவிட்டது',
  noticeApproved: 'உங்கள் உறுப்பினர் விண்ணப்பம் ஏற்கப்பட்டது',
  noticeRejected: 'உங்கள் விண்ணப்பத்திற்குப் பதில் வந்துள்ளது',
  noticeMembershipChanged: 'உங்கள் உறுப்பினர் விவரம் மாற்றப்பட்டுள்ளது',
  noticeRenewal: 'உறுப்பினர் அட்டையை இப்போது புதுப்பிக்கலாம்',
  noticeReminder: 'நினைவூட்டல்',
  noticeMessage: 'பணியாளரின் செய்தி',
  noticeNews: 'செய்திகள்',
  somethingNew: 'செயலியில் புதிதாக ஒன்று உள்ளது.',
  moreInUpdates: 'அறிவிப்புகளில் மேலும் %{count} உள்ளது.',
  reasonWeather: 'வானிலை காரணமாக.',
  reasonTooFew: 'போதுமான பேர் சேரவில்லை.',
  reasonTrainerAway: 'பயிற்சியாளர் வர இயலவில்லை.',
  reasonHoliday: 'விடுமுறை காரணமாக மூடப்பட்டுள்ளது.',
};
