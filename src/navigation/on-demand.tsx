import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ComponentType, createElement, use, useCallback, useEffect, useState } from 'react';

import { Loaded } from '@/components/basics/loaded';
import { Screen } from '@/components/frames/screen';
import { TopAction } from '@/components/frames/top-action';
import { Helplines } from '@/components/support/helplines';
import { reloadIfOutdated } from '@/device/releases';
import { useOnline } from '@/device/status';

type RareScreens = typeof import('./rare-screens');

let loaded: RareScreens | undefined;

/** False if they could not be fetched. */
export async function loadRareScreens(): Promise<boolean> {
  loaded ??= await import('./rare-screens').catch(() => undefined);
  return loaded !== undefined;
}

export function onDemand<Props extends object>(name: keyof RareScreens): ComponentType<Props> {
  return function OnDemand(props) {
    const isInSupport = use(TopAction) !== null;
    const isTab = use(BottomTabBarHeightContext) !== undefined;
    const isOnline = useOnline();
    const [screens, setScreens] = useState(loaded);
    const [hasFailed, setFailed] = useState(false);
    const load = useCallback(
      () =>
        loadRareScreens().then((isLoaded) => {
          setScreens(loaded);
          setFailed(!isLoaded);
        }),
      [],
    );
    useEffect(() => void load(), [load, isOnline]);
    if (screens) return createElement(screens[name] as ComponentType<object>, props);

    const tryAgain = (): Promise<void> => {
      reloadIfOutdated();
      return load();
    };
    return (
      <Screen hasBack={!isTab}>
        {isInSupport && <Helplines />}
        <Loaded
          remote={{
            data: undefined,
            error: hasFailed ? { code: 'NO_CONNECTION' } : null,
            refetch: tryAgain,
          }}
        />
      </Screen>
    );
  };
}
