export const WORKER_SCOPE = '/staff';

export function registerWorker(): Promise<ServiceWorkerRegistration> {
  return navigator.serviceWorker.register('/back-office-worker.js', { scope: WORKER_SCOPE });
}
