import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RotateCw } from '@/constants/icons';
import { COLORS, SPACE } from '@/constants/theme';
import { restartApp } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Heading, Text } from '../basics/text';
import { DangerCallout } from '../support/danger-callout';

/** It uses no navigation, which may be what has failed. */
export function CrashScreen({
  emergencyNumber,
}: {
  emergencyNumber: string | undefined;
}): ReactElement {
  const t = useT();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Heading level={1} type="title" centered>
          {t('crashTitle')}
        </Heading>
        <Text centered>{t('crashBody')}</Text>
        <Button icon={RotateCw} label={t('restart')} onPress={restartApp} />
        <DangerCallout number={emergencyNumber} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg, padding: SPACE.lg },
});
