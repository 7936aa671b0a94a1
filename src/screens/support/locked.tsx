import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfile } from '@/api/accounts';
import { useUnlock } from '@/api/pin';
import { Button } from '@/components/basics/button';
import { Column } from '@/components/basics/layout';
import { Text } from '@/components/basics/text';
import { Screen } from '@/components/frames/screen';
import { BriefHelplines } from '@/components/support/helplines';
import { PicturesLead } from '@/components/support/pictures-lead';
import { PinPad } from '@/components/support/pin-pad';
import { Plus } from '@/constants/rare-icons';
import { COLORS } from '@/constants/theme';
import { errorText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';
import { useLock } from '@/session/support-lock';

import { ForEveryone } from './for-everyone';

/** The same whatever she has, and whichever screen of Support was asked for. */
export function LockedSupport({ hasBack }: { hasBack: boolean }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const unlock = useUnlock();
  const { round } = useLock();
  const { error } = unlock;
  // Also asks whether a caseworker has cleared it.
  useProfile();
  const problem = (): string | undefined => {
    if (error?.code === 'RATE_LIMITED')
      return t('pinWait', { minutes: Math.ceil(error.retryAfterSeconds / 60) });
    return error?.fields.pin ? t('fieldWRONG_PIN') : error ? errorText(t, error.code) : undefined;
  };
  const write = (): void => navigation.dispatch(StackActions.push('NewTicket'));
  return (
    <Screen
      title={t('support')}
      hasBack={hasBack}
      hasSlimFooter
      footer={<Button look="link" icon={Plus} label={t('newTicket')} onPress={write} />}
    >
      <Column gap="xs">
        <PicturesLead />
        <BriefHelplines />
      </Column>
      <PinPad
        key={round}
        title={t('enterPin')}
        problem={problem()}
        doneLabel={t('unlock')}
        busy={unlock.isPending}
        onDone={unlock.mutate}
      />
      <Text type="small" color={COLORS.quiet}>
        {t('forgotPin')}
      </Text>
      <ForEveryone />
    </Screen>
  );
}
