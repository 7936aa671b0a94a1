import { type ComponentType, useEffect, useState } from 'react';

import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { reloadIfOutdated } from '@/device/releases';
import { useOnline } from '@/device/status';
import type { Failure } from '@/types/remote';

/** A screen that is rarely used. On the web it is fetched when first opened, and then kept. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function OnDemand(props) {
    const isOnline = useOnline();
    const [{ Component, error }, setResult] = useState<{
      Component?: ComponentType<Props>;
      error?: Failure;
    }>({ Component: loaded });
    const [tries, setTries] = useState(0);
    useEffect(() => {
      if (Component) return;
      load().then(
        (screen) => setResult({ Component: (loaded = screen) }),
        () => setResult({ error: { code: 'NO_CONNECTION' } }),
      );
    }, [Component, isOnline, tries]);
    if (Component) return <Component {...props} />;

    const tryAgain = async (): Promise<void> => {
      reloadIfOutdated();
      setTries(tries + 1);
    };
    return (
      <Screen hasBack>
        <Loaded remote={{ data: undefined, error: error ?? null, refetch: tryAgain }} />
      </Screen>
    );
  };
}
