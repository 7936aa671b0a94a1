import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useHasPin } from '@/api/pin';
import { mayOfferPush, turnPushOff, turnPushOn, usePush } from '@/api/push';
import { useTickets } from '@/api/support';
import { PushOffer } from '@/components/account/push-offer';
import { Button, ButtonRow } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Lock } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import { withoutLocking } from '@/session/support-lock';

/** One at a time, while a ticket waits for its first reply: a PIN if it is her first ticket, and then pushes. */
export function Offers(): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const push = usePush();
  const isFirst = useTickets().data?.length === 1;
  const [hasDeclinedPin, setDeclinedPin] = useState(false);
  if (!useHasPin() && isFirst && !hasDeclinedPin) {
    return (
      <Callout tone="accent" icon={Lock} text={t('pinOffer')}>
        <ButtonRow>
          <Button look="outline" label={t('setPin')} onPress={() => navigation.navigate('Pin')} />
          <Button look="link" label={t('pushNo')} onPress={() => setDeclinedPin(true)} />
        </ButtonRow>
      </Callout>
    );
  }
  if (!mayOfferPush(push)) return null;
  return (
    <PushOffer
      title={t('replyPushTitle')}
      body={t('replyPushBody', { words: t('somethingNew') })}
      onYes={() => void withoutLocking(() => turnPushOn(t('updates')).then(() => true))}
      onNo={turnPushOff}
    />
  );
}
