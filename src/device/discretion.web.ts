import { STORAGE_KEYS } from '@/constants/storage';
import { EXIT_PATH, SUPPORT_PATHS } from '@/constants/support';

/** Until the result is called. A browser has no such switch, so the page blanks itself as it is hidden. */
export function hideFromAppSwitcher(): () => void {
  const follow = (): void => void (document.body.style.opacity = document.hidden ? '0' : '');
  document.addEventListener('visibilitychange', follow);
  return () => {
    document.removeEventListener('visibilitychange', follow);
    document.body.style.opacity = '';
  };
}

/** Stands in for the tab's storage where site data is blocked, and any use of it throws. */
let exitInMemory = false;

/** From a quick exit until she opens Support again herself. */
export function setHasExited(hasExited: boolean): void {
  try {
    if (hasExited) sessionStorage.setItem(STORAGE_KEYS.hasExited, '1');
    else sessionStorage.removeItem(STORAGE_KEYS.hasExited);
  } catch {
    exitInMemory = hasExited;
  }
}

function readHasExited(): boolean {
  try {
    return sessionStorage.getItem(STORAGE_KEYS.hasExited) !== null;
  } catch {
    return exitInMemory;
  }
}

/** A browser's history cannot be erased, so its entries in Support lead elsewhere. Call it before the navigator listens. */
export function guardHistory(): void {
  const isBarred = (): boolean => SUPPORT_PATHS.test(location.pathname) && readHasExited();
  const divert = (): void => {
    if (isBarred()) history.replaceState(null, '', EXIT_PATH);
  };
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (load?.type === 'back_forward') divert();
  addEventListener('popstate', divert);
  addEventListener(
    'pageshow',
    ({ persisted }) => persisted && isBarred() && location.replace(EXIT_PATH),
  );
}
