import type { NoticeTexts } from './en';

// Model-written.
export const noticesMy: NoticeTexts = {
  cancelledByOrganiser: 'စီစဉ်သူက ဖျက်သိမ်းသည်',
  now: 'ယခု',
  before: 'အရင်က',
  newReply: 'ပြန်စာအသစ်',
  noticeChanged: 'ပြောင်းလဲထားသည်',
  noticeFee: 'ကြေး ပြောင်းလဲထားသည်',
  free: 'အခမဲ့',
  sessionCancelled: 'အတန်းတစ်ကြိမ် ဖျက်သိမ်းသည်',
  placeCancelledActivity: 'သင့်စာရင်းကိုသာ ဖျက်ထားသည်။ ပွဲ မပျက်ပါ။',
  placeCancelledCourse: 'သင့်နေရာကိုသာ ဖျက်ထားသည်။ သင်တန်း မပျက်ပါ။',
  noticeSeat: 'သင် နေရာရပါပြီ',
  noticeApproved: 'အသင်းဝင်ခွင့် ရပါပြီ',
  noticeRejected: 'သင့်လျှောက်လွှာကို ဝန်ထမ်းက အကြောင်းပြန်ထားသည်',
  noticeMembershipChanged: 'သင့်အသင်းဝင်မှုကို ဝန်ထမ်းက ပြောင်းလဲထားသည်',
  noticeRenewal: 'အသင်းဝင် သက်တမ်း တိုးနိုင်ပါပြီ',
  noticeReminder: 'သတိပေးချက်',
  noticeMessage: 'ဝန်ထမ်းထံမှ စာ',
  noticeNews: 'သတင်း',
  somethingNew: 'အက်ပ်ထဲတွင် အသစ် ရှိပါသည်။',
  moreInUpdates: 'အသိပေးချက်များတွင် နောက်ထပ် %{count} ခု ရှိသည်။',
  reasonWeather: 'ရာသီဥတုကြောင့် ဖြစ်သည်။',
  reasonTooFew: 'ပါဝင်သူ နည်းလွန်းသည်။',
  reasonTrainerAway: 'သင်တန်းဆရာ မအားပါ။',
  reasonHoliday: 'အားလပ်ရက်ဖြစ်၍ ပိတ်ထားပါသည်။',
};
