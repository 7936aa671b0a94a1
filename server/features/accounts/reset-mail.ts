import type { Language } from '@contract/languages';
import type { ResetLink } from '@contract/reset-token';

import type { Mail } from '../../platform/mail';

// Model-written apart from English. They do not name the charity: others may see her inbox.

type Texts = Record<Language, { subject: string; before: string; after: string }>;

const NEW_PASSWORD: Texts = {
  en: {
    subject: 'Set a new password',
    before: 'Open this link to set a new password. It works once, for one hour.',
    after: 'If you did not ask for this, do nothing. Your password stays the same.',
  },
  id: {
    subject: 'Buat kata sandi baru',
    before: 'Buka tautan ini untuk membuat kata sandi baru. Berlaku satu kali, selama satu jam.',
    after: 'Jika Anda tidak memintanya, abaikan saja. Kata sandi Anda tidak berubah.',
  },
  tl: {
    subject: 'Gumawa ng bagong password',
    before:
      'Buksan ang link na ito para gumawa ng bagong password. Isang beses lang ito magagamit, sa loob ng isang oras.',
    after: 'Kung hindi ikaw ang humiling nito, huwag pansinin. Hindi magbabago ang password mo.',
  },
  my: {
    subject: 'စကားဝှက်အသစ် သတ်မှတ်ပါ',
    before: 'စကားဝှက်အသစ် သတ်မှတ်ရန် ဤလင့်ခ်ကို ဖွင့်ပါ။ တစ်နာရီအတွင်း တစ်ကြိမ်သာ သုံးနိုင်ပါသည်။',
    after: 'သင် မတောင်းဆိုထားပါက ဘာမှလုပ်ရန် မလိုပါ။ သင့်စကားဝှက် မပြောင်းပါ။',
  },
  ta: {
    subject: 'புதிய கடவுச்சொல்லை அமைக்கவும்',
    before:
      'புதிய கடவுச்சொல்லை அமைக்க இந்த இணைப்பைத் திறக்கவும். இது ஒரு மணி நேரத்திற்குள், ஒரு முறை மட்டுமே வேலை செய்யும்.',
    after: 'நீங்கள் இதைக் கேட்கவில்லை என்றால், எதுவும் செய்ய வேண்டாம். உங்கள் கடவுச்சொல் மாறாது.',
  },
};

/** Worded apart, so that she does not take a stranger's try for the reset that she asked for. */
const NEW_ACCOUNT: Texts = {
  en: {
    subject: 'Finish creating your account',
    before: 'Open this link to finish creating your account. It works once, for one hour.',
    after: 'If you did not just create an account, do not open it. Nothing changes.',
  },
  id: {
    subject: 'Selesaikan pembuatan akun Anda',
    before:
      'Buka tautan ini untuk menyelesaikan pembuatan akun Anda. Berlaku satu kali, selama satu jam.',
    after: 'Jika Anda tidak baru saja membuat akun, jangan dibuka. Tidak ada yang berubah.',
  },
  tl: {
    subject: 'Tapusin ang paggawa ng account mo',
    before:
      'Buksan ang link na ito para tapusin ang paggawa ng account mo. Isang beses lang ito magagamit, sa loob ng isang oras.',
    after: 'Kung hindi ikaw ang gumawa ng account, huwag itong buksan. Walang magbabago.',
  },
  my: {
    subject: 'အကောင့်ဖွင့်ခြင်းကို အပြီးသတ်ပါ',
    before: 'အကောင့်ဖွင့်ခြင်းကို အပြီးသတ်ရန် ဤလင့်ခ်ကို ဖွင့်ပါ။ တစ်နာရီအတွင်း တစ်ကြိမ်သာ သုံးနိုင်ပါသည်။',
    after: 'သင် အကောင့်မဖွင့်ခဲ့ပါက ဤလင့်ခ်ကို မဖွင့်ပါနှင့်။ ဘာမှ မပြောင်းပါ။',
  },
  ta: {
    subject: 'உங்கள் கணக்கை உருவாக்கி முடிக்கவும்',
    before:
      'உங்கள் கணக்கை உருவாக்கி முடிக்க இந்த இணைப்பைத் திறக்கவும். இது ஒரு மணி நேரத்திற்குள், ஒரு முறை மட்டுமே வேலை செய்யும்.',
    after: 'நீங்கள் இப்போது கணக்கை உருவாக்கவில்லை என்றால், இதைத் திறக்க வேண்டாம். எதுவும் மாறாது.',
  },
};

export function resetMail({ language, typed }: ResetLink, url: string): Omit<Mail, 'to'> {
  const { subject, before, after } = (typed ? NEW_ACCOUNT : NEW_PASSWORD)[language];
  return { subject, text: `${before}\n\n${url}\n\n${after}\n` };
}
