import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createContext, useEffect, useState } from 'react';

import { DEFAULT_LANGUAGE, LANGUAGE_ALIASES } from '@/constants/languages';
import { STORAGE_KEYS } from '@/constants/storage';
import { RECONNECT_MS } from '@/constants/timing';
import { ifStorageWorks } from '@/device/stored-json';
import { type Language, LANGUAGES } from '@contract/languages';

import { loadLanguage } from './translate';

/** Sets the language that is used while nobody is signed in. */
export const ChooseLanguage = createContext<(language: Language) => void>(saveLanguage);

function firstKnownLanguage(codes: (string | null | undefined)[]): Language {
  const known = codes.map(
    (code) => LANGUAGES.find((language) => language === code) ?? LANGUAGE_ALIASES[code ?? ''],
  );
  return known.find(Boolean) ?? DEFAULT_LANGUAGE;
}

export async function restoreLanguage(): Promise<Language> {
  const chosen = await ifStorageWorks(AsyncStorage.getItem(STORAGE_KEYS.language));
  return firstKnownLanguage([chosen, ...getLocales().map(({ languageCode }) => languageCode)]);
}

export function saveLanguage(language: Language): void {
  void ifStorageWorks(AsyncStorage.setItem(STORAGE_KEYS.language, language));
}

/** True while the language that she chose could not be fetched. */
export const LanguageIsMissing = createContext(false);

/** Gives `wanted` once its texts are here, and until then the language that was showing. */
export function useLoadedLanguage(
  wanted: Language,
  first: Language,
): { language: Language; isMissing: boolean } {
  const [language, setLanguage] = useState(first);
  const [missing, setMissing] = useState<Language>();
  useEffect(() => {
    let isWanted = true;
    async function load(): Promise<void> {
      const isLoaded = await loadLanguage(wanted);
      if (!isWanted) return;
      if (isLoaded) setLanguage(wanted);
      else setTimeout(() => isWanted && void load(), RECONNECT_MS);
      setMissing(isLoaded ? undefined : wanted);
    }
    void load();
    return () => void (isWanted = false);
  }, [wanted]);
  return { language, isMissing: missing === wanted };
}
