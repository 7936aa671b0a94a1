import { z } from 'zod';

import { type TypedDetails, typedDetails } from './accounts';
import { type Language, LANGUAGES } from './languages';

/**
 * What a mailed link says of itself, so that its page needs no request and even a dead one is in
 * her language. The server keeps a hash of the whole token, so none of this can be altered.
 */
export interface ResetLink {
  language: Language;
  /** True of someone whom staff added. */
  needsConsent: boolean;
  /** What was typed into Create account, if that is what sent the link. */
  typed?: TypedDetails;
}

const FIRST = 'first-';
const BEFORE_TYPED = '.';

function pack(typed: TypedDetails): string {
  const { fullName, phone, nationality } = typed;
  const json = JSON.stringify([fullName, phone, nationality]);
  return z.util.uint8ArrayToBase64url(new TextEncoder().encode(json));
}

/** Undefined for a link that was cut short. */
function unpack(packed: string): TypedDetails | undefined {
  try {
    const json = new TextDecoder().decode(z.util.base64urlToUint8Array(packed));
    const [fullName, phone, nationality] = JSON.parse(json) as unknown[];
    return typedDetails.parse({ fullName, phone, nationality });
  } catch {
    return undefined;
  }
}

export function resetTokenFor(link: ResetLink, secret: string): string {
  const typed = link.typed ? BEFORE_TYPED + pack(link.typed) : '';
  return `${link.language}-${link.needsConsent ? FIRST : ''}${secret}${typed}`;
}

export function readResetToken(token: string): Partial<ResetLink> {
  const language = LANGUAGES.find((each) => token.startsWith(`${each}-`));
  const [, packed] = token.split(BEFORE_TYPED);
  return {
    language,
    needsConsent: token.startsWith(`${language}-${FIRST}`),
    typed: packed ? unpack(packed) : undefined,
  };
}
