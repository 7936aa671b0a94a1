import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { type Charity, FALLBACK_ID, type Helpline, helplineLink } from '@contract/charity';
import { type Language, LANGUAGES } from '@contract/languages';

import type { Context } from '../platform/context';
import type { Fallback } from '../platform/http/web-app';

// What she sees where the web app cannot start. It must suit any browser, and cannot know her language.

export const FALLBACK_TEXTS: Record<Language, { emergency: string; why: string }> = {
  en: {
    emergency: 'Emergency',
    why: 'The app cannot open here. Check your connection, or use a newer Chrome or Safari, with JavaScript on.',
  },
  id: {
    emergency: 'Darurat',
    why: 'Aplikasi tidak bisa dibuka di sini. Periksa koneksi, atau pakai Chrome atau Safari yang lebih baru, dengan JavaScript aktif.',
  },
  tl: {
    emergency: 'Emerhensiya',
    why: 'Hindi mabuksan dito ang app. Tingnan ang koneksyon, o gumamit ng mas bagong Chrome o Safari na naka-on ang JavaScript.',
  },
  my: {
    emergency: 'အရေးပေါ်',
    why: 'အက်ပ်ကို ဤနေရာတွင် ဖွင့်၍မရပါ။ အင်တာနက်ကို စစ်ပါ၊ သို့မဟုတ် JavaScript ဖွင့်ထားသော Chrome သို့မဟုတ် Safari အသစ်ကို သုံးပါ။',
  },
  ta: {
    emergency: 'அவசரம்',
    why: 'செயலியை இங்கே திறக்க முடியவில்லை. இணைப்பைச் சரிபாருங்கள், அல்லது JavaScript இயங்கும் புதிய Chrome அல்லது Safari-ஐப் பயன்படுத்துங்கள்.',
  },
};

const WAYS: Record<Helpline['kind'], string> = { call: '', sms: 'SMS ', whatsapp: 'WhatsApp ' };

const STYLE = `
#${FALLBACK_ID} { position: absolute; top: 0; right: 0; bottom: 0; left: 0; overflow: auto; max-width: 608px; margin: auto; padding: 0 16px;
  background: #faf6f1; color: #27202a; font: 1rem/1.5 sans-serif, 'Noto Sans Tamil'; word-wrap: break-word }
#${FALLBACK_ID} h1 { margin: 16px 0 0; font-size: 1.375rem }
#${FALLBACK_ID} a { display: block; margin: 8px 0; padding: 8px 12px; border-radius: 10px; background: #f1e7f4; color: #5b2a6b; text-decoration: none }
#${FALLBACK_ID} a.emergency { background: #fce7e4; color: #a3201a }
#${FALLBACK_ID} strong { display: block; font-size: 1.375rem; text-decoration: underline }
#${FALLBACK_ID} span { font-size: 0.875rem }
#${FALLBACK_ID} [lang=my] { line-height: 1.8 }`;

// Shown unless this runs, so it needs no script. The app removes it before the page has loaded.
const SCRIPT = `(function (part) {
  part.hidden = true;
  addEventListener('load', function () { part.hidden = false; });
})(document.getElementById('${FALLBACK_ID}'));`;

function Line({ name, kind, number, className }: Helpline & { className?: string }): ReactElement {
  const languages = LANGUAGES.filter((language) => name[language]);
  return (
    <a href={helplineLink({ kind, number })} className={className}>
      <strong>{WAYS[kind] + number}</strong>
      {languages.map((language, index) => (
        <span key={language} lang={language}>
          {index > 0 && '\u00a0· '}
          {name[language]}
        </span>
      ))}
    </a>
  );
}

function Numbers(charity: Pick<Charity, 'emergencyNumber' | 'helplines'>): ReactElement {
  const emergency = Object.fromEntries(
    LANGUAGES.map((each) => [each, FALLBACK_TEXTS[each].emergency]),
  );
  return (
    <div id={FALLBACK_ID} role="main">
      {/* First, so that a slow connection never shows the rest before it is hidden. */}
      <script dangerouslySetInnerHTML={{ __html: SCRIPT }} />
      <style dangerouslySetInnerHTML={{ __html: STYLE }} />
      <h1>Community Hub</h1>
      <p>{FALLBACK_TEXTS.en.why}</p>
      <Line
        className="emergency"
        name={emergency as Helpline['name']}
        kind="call"
        number={charity.emergencyNumber}
      />
      {charity.helplines?.map((line, index) => (
        <Line key={index} {...line} />
      ))}
      {LANGUAGES.filter((language) => language !== 'en').map((language) => (
        <p key={language} lang={language}>
          {FALLBACK_TEXTS[language].why}
        </p>
      ))}
    </div>
  );
}

export function helplinesFallback(ctx: Context): Fallback {
  return { script: SCRIPT, draw: () => renderToStaticMarkup(<Numbers {...ctx.charity} />) };
}
