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
  // She was changing her phone, on a form where she cannot choose a password.
  if (name === 'currentPassword' && code === 'PASSWORD_TAKEN') return t('changePasswordFirst');
  return t(isFieldCode(code) ? `field${code}` : 'fieldINVALID', { ...limits[name] });
}
