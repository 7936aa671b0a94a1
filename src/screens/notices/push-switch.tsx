import type { ReactElement } from 'react';

import { useChangeProfile } from '@/api/accounts';
import { isPushOn, type PushState, turnPushOff, turnPushOn, usePush } from '@/api/push';
import { ErrorCallout } from '@/components/basics/callout';
import { SwitchRow } from '@/components/basics/switch-row';
import { Bell, Megaphone } from '@/constants/icons';
import { adviceWithoutPush } from '@/device/push';
import { type TextKey, useT } from '@/i18n/translate';
import type { Profile } from '@contract/accounts';

function noteOn(push: PushState): TextKey {
  if (push.permission === 'unavailable') return adviceWithoutPush();
  if (push.permission === 'blocked') return 'pushBlocked';
  return isPushOn(push) && push.hasFailed ? 'pushNotReady' : 'pushBody';
}

export function PushSwitch(): ReactElement {
  const t = useT();
  const push = usePush();
  return (
    <SwitchRow
      icon={Bell}
      label={t('notifications')}
      note={t(noteOn(push))}
      isOn={isPushOn(push)}
      disabled={push.permission === 'unavailable'}
      onChange={(isOn) => (isOn ? void turnPushOn(t('updates')) : turnPushOff())}
    />
  );
}

/** Offered where pushes are on. It holds for all her phones. */
export function NewsPushSwitch({ profile }: { profile: Profile }): ReactElement | null {
  const t = useT();
  const change = useChangeProfile();
  const stored = profile.newsPushes !== false;
  const wanted = change.variables?.newsPushes ?? stored;
  if (!isPushOn(usePush())) return null;
  return (
    <>
      <SwitchRow
        icon={Megaphone}
        label={t('newsPushes')}
        note={t('newsPushesBody')}
        isOn={change.isPending ? wanted : stored}
        disabled={change.isPending}
        onChange={(newsPushes) => change.mutate({ newsPushes })}
      />
      {wanted !== stored && <ErrorCallout error={change.error} />}
    </>
  );
}
