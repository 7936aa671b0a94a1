import type { ReactElement } from 'react';

import { isPushOn, type PushState, turnPushOff, turnPushOn, usePush } from '@/api/push';
import { SwitchRow } from '@/components/basics/switch-row';
import { Bell } from '@/constants/icons';
import { adviceWithoutPush } from '@/device/push';
import { type TextKey, useT } from '@/i18n/translate';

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
