import type { Language } from '@contract/languages';

// Model-written apart from English.

/** `%{...}` stands for the app's address, and the slip's last day. */
export const SLIP_TEXTS: Record<Language, { scan: string; orType: string; keep: string }> = {
  en: {
    scan: 'Scan this with your phone’s camera, and choose a password.',
    orType: 'Or open %{address} and type:',
    keep: 'Only for you. It works once, until %{day}.',
  },
  id: {
    scan: 'Pindai dengan kamera ponsel Anda, lalu buat kata sandi.',
    orType: 'Atau buka %{address} dan ketik:',
    keep: 'Hanya untuk Anda. Berlaku satu kali, sampai %{day}.',
  },
  tl: {
    scan: 'I-scan ito gamit ang camera ng phone mo, at pumili ng password.',
    orType: 'O buksan ang %{address} at i-type ito:',
    keep: 'Para sa iyo lang. Isang beses magagamit, hanggang %{day}.',
  },
  my: {
    scan: 'ဖုန်းကင်မရာဖြင့် စကင်ဖတ်ပြီး စကားဝှက် ရွေးပါ။',
    orType: 'သို့မဟုတ် %{address} ကို ဖွင့်ပြီး ရိုက်ထည့်ပါ။',
    keep: 'သင့်အတွက်သာ။ %{day} အထိ တစ်ကြိမ်သာ သုံးနိုင်သည်။',
  },
  ta: {
    scan: 'போன் கேமராவால் இதை ஸ்கேன் செய்து, கடவுச்சொல்லைத் தேர்ந்தெடுங்கள்.',
    orType: 'அல்லது %{address} திறந்து இதை உள்ளிடுங்கள்:',
    keep: 'உங்களுக்கு மட்டும். %{day} வரை, ஒரு முறை மட்டுமே.',
  },
};
