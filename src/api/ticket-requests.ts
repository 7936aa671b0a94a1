import type { AxiosRequestConfig } from 'axios';

import { IN_SUPPORT } from './client';

export function ticketPath(id: string): string {
  return `/tickets/${encodeURIComponent(id)}`;
}

export function once(requestKey: string): AxiosRequestConfig {
  return { ...IN_SUPPORT, headers: { 'Idempotency-Key': requestKey } };
}
