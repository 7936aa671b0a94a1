import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createContext, use, useCallback, useEffect, useState } from 'react';

import { DEFAULT_LANGUAGE, LANGUAGE_ALIASES } from '@/constants/languages';
import { STORAGE_KEYS } from '@/constants/storage';
import { RECONNECT_MS } from '@/constants/timing';
import { linkedLanguage } from '@/device/opening-link';
import { ifStorageWorks } from '@/device/stored-json';
import type { LanguageInUse } from '@contract/accounts';
import { type Language, LANGUAGES } from '@contract/languages';

import { loadLanguage } from './translate';

export interface WantedLanguage {
  language: Language;
  /** False if it only came from the phone, a link or the last account. */
  isPicked: boolean;
}

interface Wishing {
  wanted: WantedLanguage;
  /** Sets the language that is used while nobody is signed in. */
  choose(language: Language): void;
  /** The same, unless she has picked one. */
  suggest(language: Language): void;
}

export const LanguageWish = createContext<Wishing>({
  wanted: { language: DEFAULT_LANGUAGE, isPicked: false },
  choose: () => undefined,
  suggest: () => undefined,
});

/** For a request by which a guest may become someone whom staff already know. */
export function useLanguageInUse(): Required<LanguageInUse> {
  const { language, isPicked } = use(LanguageWish).wanted;
  return { language, languageIsDefault: !isPicked };
}

function firstKnownLanguage(codes: (string | null | undefined)[]): Language {
  const known = codes.map(
    (code) => LANGUAGES.find((language) => language === code) ?? LANGUAGE_ALIASES[code ?? ''],
  );
  return known.find(Boolean) ?? DEFAULT_LANGUAGE;
}

export function languageOfLink(): Language | undefined {
  return LANGUAGES.find((language) => language === linkedLanguage());
}

export async function restoreLanguage(): Promise<WantedLanguage> {
  const [saved, picked, account] = await Promise.all(
    [STORAGE_KEYS.language, STORAGE_KEYS.languageIsPicked, STORAGE_KEYS.account].map((key) =>
      ifStorageWorks(AsyncStorage.getItem(key)),
    ),
  );
  const linked = languageOfLink();
  if (linked && !picked && !account) {
    const wanted = { language: linked, isPicked: false };
    saveLanguage(wanted);
    return wanted;
  }
  const ofPhone = getLocales().map(({ languageCode }) => languageCode);
  return { language: firstKnownLanguage([saved, ...ofPhone]), isPicked: Boolean(picked) };
}

function saveLanguage({ language, isPicked }: WantedLanguage): void {
  const key = STORAGE_KEYS.languageIsPicked;
  void ifStorageWorks(AsyncStorage.setItem(STORAGE_KEYS.language, language));
  void ifStorageWorks(isPicked ? AsyncStorage.setItem(key, 'yes') : AsyncStorage.removeItem(key));
}

/** Her profile's language comes first, then one that she picked, and then any other. */
export function useWantedLanguage(first: WantedLanguage, ofProfile: Language | undefined): Wishing {
  const [wanted, setWanted] = useState(first);
  if (ofProfile && (ofProfile !== wanted.language || wanted.isPicked))
    setWanted({ language: ofProfile, isPicked: false });
  useEffect(() => {
    // Unsaved, the app goes on following the phone's own language.
    if (wanted !== first || ofProfile) saveLanguage(wanted);
  }, [wanted, first, ofProfile]);
  return {
    wanted,
    choose: useCallback((language) => setWanted({ language, isPicked: true }), []),
    suggest: useCallback(
      (language) => setWanted((now) => (now.isPicked ? now : { language, isPicked: false })),
      [],
    ),
  };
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
