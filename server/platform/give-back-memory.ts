import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const SETTLING_MS = 5000;

let timer: NodeJS.Timeout | undefined;

/** For after work that held far more than usual. A quiet server would keep that garbage for minutes. */
export function giveBackMemorySoon(): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    setFlagsFromString('--expose-gc');
    const collect = runInNewContext('gc') as () => void;
    // The second moves what is left together, so that whole pages can go.
    collect();
    collect();
  }, SETTLING_MS).unref();
}
