import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useIsLocked } from '@/api/pin';
import { StandIn } from '@/components/frames/screen-frame';
import { TopAction } from '@/components/frames/top-action';
import { QuickExit } from '@/components/support/quick-exit';
import { hideFromAppSwitcher, setHasExited } from '@/device/discretion';
import { GuestSupport } from '@/screens/support/guest';
import { useSession } from '@/session/store';
import { lockSupport, noteUse, useLock } from '@/session/support-lock';

import { navigator } from './moves';
import { onDemand } from './on-demand';

const LockedSupport = onDemand<{ hasBack: boolean }>('LockedSupport');

function exit(): void {
  lockSupport();
  setHasExited(true);
  navigator.resetRoot({ routes: [{ name: 'Tabs', state: { routes: [{ name: 'Activities' }] } }] });
}

const QUICK_EXIT = <QuickExit onPress={exit} />;

function notice(): boolean {
  noteUse();
  return false;
}

function Discreet({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    setHasExited(false);
    noteUse();
    return hideFromAppSwitcher();
  }, [isFocused]);
  return (
    <View style={{ flex: 1 }} onStartShouldSetResponderCapture={notice}>
      <TopAction value={QUICK_EXIT}>{children}</TopAction>
    </View>
  );
}

interface Props {
  hasBack: boolean;
  /** A blank form needs no PIN, until she leaves it with her words in it. */
  startsBlank: boolean;
  children: ReactNode;
}

function SupportGate({ hasBack, startsBlank, children }: Props): ReactElement {
  const { status, accountId } = useSession();
  const { round } = useLock();
  const [openRound] = useState(startsBlank ? round : undefined);
  const isShut = useIsLocked() && round !== openRound;
  const standIn =
    status !== 'signedIn' ? (
      <GuestSupport hasBack={hasBack} />
    ) : isShut ? (
      <LockedSupport hasBack={hasBack} />
    ) : null;
  return (
    <Discreet>
      <StandIn key={accountId} value={standIn}>
        {children}
      </StandIn>
    </Discreet>
  );
}

/** The `layout` of every screen of Support: its lock, its quick exit, and its blank in the app switcher. */
export function inSupport({
  route,
  children,
}: {
  route: { name: string; params?: object };
  children: ReactNode;
}): ReactElement {
  const startsBlank =
    ['NewTicket', 'PictureTicket'].includes(route.name) &&
    !(route.params && 'draft' in route.params);
  return (
    <SupportGate hasBack={route.name !== 'Support'} startsBlank={startsBlank}>
      {children}
    </SupportGate>
  );
}

/** The same with no lock, for a screen that holds nothing of hers and needs no account. */
export function inOpenSupport({ children }: { children: ReactNode }): ReactElement {
  return <Discreet>{children}</Discreet>;
}
