import type { Language } from '@contract/languages';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  id: 'Bahasa Indonesia',
  tl: 'Tagalog',
  my: 'မြန်မာ',
  ta: 'தமிழ்',
};

export const DEFAULT_LANGUAGE: Language = 'en';

/** Other codes by which phones report our languages. */
export const LANGUAGE_ALIASES: Record<string, Language> = { fil: 'tl', in: 'id' };

/** Stacked letters are clipped at the Latin line height. */
export const LINE_HEIGHTS = { latin: 1.35, tamil: 1.5, burmese: 1.8 } as const;

export const NO_BREAK_SPACE = '\u00a0';

export const SCRIPTS = { tamil: /[\u0b80-\u0bff]/, burmese: /[\u1000-\u109f]/ } as const;
