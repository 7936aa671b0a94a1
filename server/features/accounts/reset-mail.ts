import type { Language } from '@contract/languages';

import type { Mail } from '../../platform/mail';

/** Model-written apart from English. It does not name the charity: others may see her inbox. */
const TEXTS: Record<Language, { subject: string; before: string; after: string }> = {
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

export function resetMail(language: Language, link: string): Omit<Mail, 'to'> {
  const { subject, before, after } = TEXTS[language];
  return { subject, text: `${before}\n\n${link}\n\n${after}\n` };
}
