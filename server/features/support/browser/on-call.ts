// Runs in a caseworker's browser, and signs it up for her alerts.

import { registerWorker, WORKER_SCOPE } from '../../../backoffice/browser/worker';

const NOT_ALLOWED =
  'This browser does not allow notifications from here. Allow them in its settings for this site, and try again.';
const NOT_REACHED =
  'This browser could not reach its maker’s push service. Check the connection, and try again.';

const canTakeAlerts = 'serviceWorker' in navigator && 'PushManager' in window;

async function subscribe(applicationServerKey: string): Promise<PushSubscriptionJSON> {
  const { pushManager, active, installing, waiting } = await registerWorker();
  const starting = active ? undefined : (installing ?? waiting);
  while (starting && !/^(activat|redundant)/.test(starting.state))
    await new Promise((resolve) =>
      starting.addEventListener('statechange', resolve, { once: true }),
    );
  // One that it has may be dead, or for the key of a hub that was here before.
  await (await pushManager.getSubscription())?.unsubscribe();
  return (await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey })).toJSON();
}

async function turnOn(form: HTMLFormElement, box: HTMLElement): Promise<string | undefined> {
  if ((await Notification.requestPermission()) !== 'granted') return NOT_ALLOWED;
  const { endpoint, keys } = await subscribe(box.dataset.pushKey ?? '');
  for (const [name, value] of Object.entries({ token: endpoint, ...keys }))
    (form.elements.namedItem(name) as HTMLInputElement).value = value ?? '';
  form.submit();
  return undefined;
}

async function showThisPhone(): Promise<void> {
  const box = document.querySelector<HTMLElement>('[data-push-key]');
  if (!box || !canTakeAlerts) return;
  const registration = await navigator.serviceWorker.getRegistration(WORKER_SCOPE);
  const isOurs =
    registration?.scope.endsWith(WORKER_SCOPE) && Notification.permission === 'granted';
  const endpoint = isOurs && (await registration?.pushManager.getSubscription())?.endpoint;
  const listed = [...document.querySelectorAll<HTMLElement>('[data-token]')].find(
    ({ dataset }) => dataset.token === endpoint,
  );
  listed?.removeAttribute('hidden');
  box.hidden = listed !== undefined;
  document.querySelector('[data-no-push]')?.setAttribute('hidden', '');
}

let isTurningOn = false;

addEventListener(
  'submit',
  (event) => {
    const form = event.target as HTMLFormElement;
    const box = form.closest<HTMLElement>('[data-push-key]');
    if (!box) return;
    event.preventDefault();
    event.stopPropagation();
    if (isTurningOn) return;
    isTurningOn = true;
    void turnOn(form, box)
      .catch(() => NOT_REACHED)
      .then((problem) => {
        isTurningOn = problem === undefined;
        const notice = box.querySelector('[role=alert]') as HTMLElement;
        Object.assign(notice, { textContent: problem, hidden: !problem });
      });
  },
  true,
);

void showThisPhone();
// The answer to a form may take this page's place without loading it again.
new MutationObserver(() => void showThisPhone()).observe(document.documentElement, {
  childList: true,
});
