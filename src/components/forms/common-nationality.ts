import { NATIONALITIES } from '@/constants/app';

export type Common = keyof typeof NATIONALITIES;

export const COMMON = Object.keys(NATIONALITIES) as Common[];

/** The key of its text, if it is one of those offered. */
export function commonNationality(stored: string): Common | undefined {
  return COMMON.find((key) => NATIONALITIES[key] === stored);
}
