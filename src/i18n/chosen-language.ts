import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createContext, useEffect, useState } from 'react';

import { DEFAULT_LANGUAGE, LANGUAGE_ALIASES } from '@/constants/languages';
import { STORAGE_KEYS } from '@/constants/storage';
import { useOnline } from '@/device/status';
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

/** True while the language that she chose is still to be fetched. */
export const LanguageIsMissing = createContext(false);

/** Gives `wanted` once its texts are here, and until then the language that was showing. */
export function useLoadedLanguage(wanted: Language, first: Language): Language {
  const [language, setLanguage] = useState(first);
  const isOnline = useOnline();
  useEffect(() => {
    let isWanted = true;
    void loadLanguage(wanted).then((isLoaded) => {
      if (isLoaded && isWanted) setLanguage(wanted);
    });
    return () => void (isWanted = false);
  }, [wanted, isOnline]);
  return language;
}
