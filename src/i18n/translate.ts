import { I18n } from 'i18n-js';
import { createContext, use } from 'react';

import { DEFAULT_LANGUAGE } from '@/constants/languages';
import type { Language } from '@contract/languages';

import { en, type Texts } from './en';
import { id } from './id';
import { my } from './my';
import { ta } from './ta';
import { tl } from './tl';

export const TEXTS: Record<Language, Texts> = { en, id, tl, my, ta };

export type TextKey = Exclude<keyof Texts, 'weekdays' | 'months'>;

export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

// The library's English plural rule suits all five: each gives a form for one and for the rest.
const i18n = new I18n(TEXTS);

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
