import { I18n } from 'i18n-js';
import { createContext, use } from 'react';

import { DEFAULT_LANGUAGE } from '@/constants/languages';
import type { Language } from '@contract/languages';
import type { PhraseTexts } from '@contract/phrase-texts/en';

import { en, type Texts } from './en';

export type TextKey = Exclude<
  keyof Texts,
  'weekdays' | 'everyWeekday' | 'months' | keyof PhraseTexts
>;

export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

// The library's English plural rule suits all five: each gives a form for one and for the rest.
const i18n = new I18n({ en });

const loaded: Partial<Record<Language, Texts>> = { en };

// On the web each is a file of its own, so she pays only for hers.
const LOADERS: Record<Language, () => Promise<Texts>> = {
  en: async () => en,
  id: async () => (await import('./id')).id,
  tl: async () => (await import('./tl')).tl,
  my: async () => (await import('./my')).my,
  ta: async () => (await import('./ta')).ta,
};

/** False if it could not be fetched. */
export async function loadLanguage(language: Language): Promise<boolean> {
  try {
    i18n.store({ [language]: (loaded[language] ??= await LOADERS[language]()) });
    return true;
  } catch {
    return false;
  }
}

export function textsIn(language: Language): Texts {
  return loaded[language] ?? en;
}

export const CurrentLanguage = createContext<Language>(DEFAULT_LANGUAGE);

export function translator(locale: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}

export function useLanguage(): Language {
  return use(CurrentLanguage);
}

export function useT(): Translate {
  return translator(useLanguage());
}

export function usePhraseBook(): PhraseTexts {
  return textsIn(useLanguage());
}
