import { z } from 'zod';

import {
  agreement,
  anyText,
  email,
  newPassword,
  oneOf,
  phone,
  problem,
  requiredText,
  text,
  withoutPhoneSeparators,
} from './fields';
import { type Language, LANGUAGES } from './languages';
import { LENGTHS } from './limits';

export const profileRecord = z.object({
  id: z.string(),
  authUserId: z.string(),
  fullName: z.string(),
  email: z.string(),
  phone: z.string(),
  nationality: z.string(),
  language: z.enum(LANGUAGES),
  createdAt: z.string(),
  hasPin: z.boolean(),
});
export type Profile = z.infer<typeof profileRecord>;

export const tokensRecord = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensRecord>;

export const signedInRecord = tokensRecord.extend({ profile: profileRecord });
export type SignedIn = z.infer<typeof signedInRecord>;

export const profileDetails = z.object({
  fullName: text(LENGTHS.fullName),
  email,
  phone,
  nationality: text(LENGTHS.nationality),
  language: oneOf(LANGUAGES),
});

export const registrationInput = profileDetails.extend({
  password: newPassword,
  consent: agreement,
});
export type Registration = z.infer<typeof registrationInput>;

export const claimInput = registrationInput
  .pick({ email: true, password: true, consent: true })
  .extend({
    code: requiredText.overwrite(withoutPhoneSeparators),
    language: oneOf(LANGUAGES).optional(),
  });
export type Claim = z.infer<typeof claimInput>;

export const profileChangeInput = profileDetails.extend({ currentPassword: anyText }).partial();
export type ProfileChange = z.infer<typeof profileChangeInput>;

export const credentialsInput = z.object({ email, password: requiredText });
export type Credentials = z.infer<typeof credentialsInput>;

export const refreshInput = z.object({ refreshToken: requiredText });

export const forgotPasswordInput = z.object({ email });

export const resetPasswordInput = z.object({
  token: requiredText,
  password: newPassword,
  consent: agreement.optional(),
});
export type PasswordReset = z.infer<typeof resetPasswordInput>;

export const resetTokenInput = resetPasswordInput.pick({ token: true });

export const passwordChangeInput = z.object({
  currentPassword: requiredText,
  password: newPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeInput>;

const FIRST = 'first-';

/**
 * A reset token starts with her language, so that even a dead link can say so in it. It also says
 * whether she has yet to consent, as someone whom staff added has.
 */
export function resetTokenFor(language: Language, needsConsent: boolean, secret: string): string {
  return `${language}-${needsConsent ? FIRST : ''}${secret}`;
}

export function readResetToken(token: string): { language?: Language; needsConsent: boolean } {
  const language = LANGUAGES.find((each) => token.startsWith(`${each}-`));
  return { language, needsConsent: token.startsWith(`${language}-${FIRST}`) };
}

/** For a form that asks for a new password twice. */
export const passwordsMatch = z.refine<{ password: string; repeated: string }>(
  ({ password, repeated }) => password === repeated,
  { path: ['repeated'], ...problem('PASSWORDS_DIFFER') },
);
