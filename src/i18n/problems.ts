import { isFieldCode } from '@contract/errors';
import { LENGTHS, type LengthLimit } from '@contract/limits';

import { en } from './en';
import type { TextKey, Translate } from './translate';

// A newer server may send codes that this version has never heard of.

export function errorText(t: Translate, code: string): string {
  const key = `error${code}`;
  return t(key in en ? (key as TextKey) : 'errorINTERNAL');
}

export function fieldText(t: Translate, name: string, code: string | undefined): string {
  const limits: Record<string, LengthLimit> = LENGTHS;
  return t(isFieldCode(code) ? `field${code}` : 'fieldINVALID', { ...limits[name] });
}
