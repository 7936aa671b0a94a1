import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Language } from '@contract/languages';

import { useProfileLanguage } from './api/accounts';
import { useCharity } from './api/charity';
import { watchConnection } from './api/connection';
import { refetchInNewLanguage } from './api/listings';
import { keepTicketsBehindLock } from './api/lock-state';
import { watchPicking } from './api/picking';
import { keepPushRegistered } from './api/push';
import { queryClient } from './api/query-client';
import { keepSavedCopy, restoreSavedCopy } from './api/saved-copy';
import { keepTally } from './api/unsent';
import { CrashScreen } from './components/frames/crash-screen';
import { CurrentCharity } from './components/frames/current-charity';
import { DEFAULT_LANGUAGE } from './constants/languages';
import { endLinkPreview } from './device/opening-link';
import { declareLanguage } from './device/platform';
import {
  LanguageIsMissing,
  LanguageWish,
  restoreLanguage,
  useLoadedLanguage,
  useWantedLanguage,
  type WantedLanguage,
} from './i18n/chosen-language';
import { CurrentLanguage, loadLanguage } from './i18n/translate';
import { Navigation } from './navigation/navigation';
import { restoreSession } from './session/store';

interface Languages {
  wanted: WantedLanguage;
  /** English, if hers could not be fetched. */
  shown: Language;
}

async function restoreLanguages(): Promise<Languages> {
  const wanted = await restoreLanguage();
  return {
    wanted,
    shown: (await loadLanguage(wanted.language)) ? wanted.language : DEFAULT_LANGUAGE,
  };
}

/** Reads only what is on the phone: the first screen never waits for the API. */
async function restore(): Promise<Languages> {
  const [languages] = await Promise.all([
    restoreLanguages(),
    restoreSession().then(restoreSavedCopy),
  ]);
  return languages;
}

function Started({ first }: { first: Languages }): ReactElement {
  useEffect(() => keepSavedCopy(), []);
  useEffect(() => keepTicketsBehindLock(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => keepPushRegistered(), []);
  useEffect(() => keepTally(), []);
  useEffect(() => watchPicking(), []);
  // Fetched at every start, so that the emergency number is there when the signal is not.
  const charity = useCharity();

  const wish = useWantedLanguage(first.wanted, useProfileLanguage());
  const { language, isMissing } = useLoadedLanguage(wish.wanted.language, first.shown);
  useEffect(() => declareLanguage(language), [language]);
  const fetchedIn = useRef(language);
  useEffect(() => {
    if (fetchedIn.current !== language) void refetchInNewLanguage();
    fetchedIn.current = language;
  }, [language]);

  return (
    <CurrentLanguage value={language}>
      <LanguageWish value={wish}>
        <LanguageIsMissing value={isMissing}>
          <View role="main" style={{ flex: 1 }}>
            <ErrorBoundary
              fallback={<CrashScreen emergencyNumber={charity?.emergencyNumber} />}
              onError={endLinkPreview}
            >
              <CurrentCharity value={charity}>
                <Navigation />
              </CurrentCharity>
            </ErrorBoundary>
          </View>
        </LanguageIsMissing>
      </LanguageWish>
    </CurrentLanguage>
  );
}

export function App(): ReactElement {
  const [first, setFirst] = useState<Languages>();
  useEffect(() => void restore().then(setFirst), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        {first && <Started first={first} />}
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
