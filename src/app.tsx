import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Language } from '@contract/languages';

import { useProfileLanguage } from './api/accounts';
import { useCharity } from './api/charity';
import { watchConnection } from './api/connection';
import { queryClient } from './api/query-client';
import { keepSavedCopy, restoreSavedCopy } from './api/saved-copy';
import { declareLanguage } from './device/platform';
import { ChooseLanguage, restoreLanguage, saveLanguage } from './i18n/chosen-language';
import { CurrentLanguage } from './i18n/translate';
import { Navigation } from './navigation/navigation';
import { restoreSession } from './session/store';

/** Reads only the phone's storage: the first screen never waits for the network. */
async function restore(): Promise<Language> {
  const [language] = await Promise.all([
    restoreLanguage(),
    restoreSession().then(restoreSavedCopy),
  ]);
  return language;
}

function Started({ firstLanguage }: { firstLanguage: Language }): ReactElement {
  useEffect(() => keepSavedCopy(), []);
  useEffect(() => watchConnection(), []);
  // Fetched at every start, so that the emergency number is there when the signal is not.
  useCharity();

  const [language, setLanguage] = useState(firstLanguage);
  const profileLanguage = useProfileLanguage();
  if (profileLanguage && profileLanguage !== language) setLanguage(profileLanguage);
  useEffect(() => declareLanguage(language), [language]);
  useEffect(() => profileLanguage && saveLanguage(profileLanguage), [profileLanguage]);
  const choose = (chosen: Language): void => {
    setLanguage(chosen);
    saveLanguage(chosen);
  };

  return (
    <CurrentLanguage value={language}>
      <ChooseLanguage value={choose}>
        <View role="main" style={{ flex: 1 }}>
          <Navigation />
        </View>
      </ChooseLanguage>
    </CurrentLanguage>
  );
}

export function App(): ReactElement {
  const [firstLanguage, setFirstLanguage] = useState<Language>();
  useEffect(() => void restore().then(setFirstLanguage), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        {firstLanguage && <Started firstLanguage={firstLanguage} />}
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
