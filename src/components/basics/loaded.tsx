import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { CircleAlert, WifiOff } from '@/constants/icons';
import { COLORS, SPACE } from '@/constants/theme';
import { useOnline } from '@/device/status';
import { errorText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';
import type { Remote } from '@/types/remote';

import { Button } from './button';
import { ErrorCallout } from './callout';
import { EmptyState } from './empty-state';

interface Props<Data> {
  remote: Remote<Data>;
  children?(data: Data): ReactNode;
}

/** Shows the data as soon as there is any, and otherwise why there is none. */
export function Loaded<Data>({ remote, children }: Props<Data>): ReactElement {
  const t = useT();
  const isOnline = useOnline();
  const { data } = remote;
  const code = remote.error?.code ?? (isOnline ? undefined : 'NO_CONNECTION');
  const isOffline = code === 'NO_CONNECTION';

  if (data !== undefined) {
    return (
      <>
        {!isOffline && <ErrorCallout error={remote.error} />}
        {children?.(data)}
      </>
    );
  }
  if (!code) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        size="large"
        color={COLORS.accent}
        style={{ padding: SPACE.xxl }}
      />
    );
  }
  return (
    <EmptyState icon={isOffline ? WifiOff : CircleAlert} text={errorText(t, code)}>
      {code !== 'NOT_FOUND' && (
        <Button look="outline" label={t('tryAgain')} onPress={() => void remote.refetch()} />
      )}
    </EmptyState>
  );
}
