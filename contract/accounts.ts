import { z } from 'zod';

import {
  agreement,
  anyText,
  email,
  emailOrNone,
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
  /** Empty if she has none. She then signs in with her phone. */
  email: z.string(),
  phone: z.string(),
  nationality: z.string(),
  language: z.enum(LANGUAGES),
  createdAt: z.string(),
  hasPin: z.boolean(),
  /** False once she has turned off pushes for the charity's news. */
  newsPushes: z.boolean().optional(),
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

export const typedDetails = profileDetails.pick({ fullName: true, phone: true, nationality: true });
export type TypedDetails = z.infer<typeof typedDetails>;

const languageInUse = z.object({
  language: oneOf(LANGUAGES).optional(),
  /** She did not pick it: the app only started in it. */
  languageIsDefault: z.boolean(problem('INVALID')).optional(),
});
export type LanguageInUse = z.infer<typeof languageInUse>;

export const registrationInput = profileDetails.extend({
  email: email.optional(),
  password: newPassword,
  consent: agreement,
  languageIsDefault: languageInUse.shape.languageIsDefault,
});
export type Registration = z.infer<typeof registrationInput>;

export const claimInput = registrationInput
  .pick({ email: true, password: true, consent: true })
  .extend({ code: requiredText.overwrite(withoutPhoneSeparators), ...languageInUse.shape });
export type Claim = z.infer<typeof claimInput>;

export const profileChangeInput = profileDetails
  .extend({
    email: emailOrNone,
    newsPushes: z.boolean(problem('INVALID')),
    currentPassword: anyText,
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeInput>;

export const credentialsInput = z.object({ email, password: requiredText });
export type Credentials = z.infer<typeof credentialsInput>;

export const signInInput = credentialsInput
  .extend({ email: email.optional(), phone: phone.optional() })
  .refine((given) => given.email ?? given.phone, { path: ['email'], ...problem('REQUIRED') });
export type SignIn = z.infer<typeof signInInput>;

const DEVICES = ['Android', 'iPhone', 'Computer'] as const;

/** A phone or browser where she is signed in. What is not known of it is left out. */
export const signInRecord = z.object({
  id: z.string(),
  isThisOne: z.boolean(),
  device: z.enum(DEVICES).optional(),
  signedInAt: z.string().optional(),
  /** To within an hour. */
  lastUsedAt: z.string(),
});
export type SignInRecord = z.infer<typeof signInRecord>;

/** What a QR code holds. A browser sends nothing after the #, so no proxy can log the code. */
export function codeLink(publicUrl: string, code: string, language: Language): string {
  return `${publicUrl}/code#code=${code}&language=${language}`;
}

export const refreshInput = z.object({ refreshToken: requiredText });

export const forgotPasswordInput = z.object({ email });

export const resetRequestInput = forgotPasswordInput.extend(languageInUse.shape);
export type ResetRequest = z.infer<typeof resetRequestInput>;

export const resetPasswordInput = z.object({
  token: requiredText,
  password: newPassword,
  consent: agreement.optional(),
  /** She did not type the details that the link carries. */
  notMyDetails: z.boolean(problem('INVALID')).optional(),
});
export type PasswordReset = z.infer<typeof resetPasswordInput>;

export const resetTokenInput = resetPasswordInput.pick({ token: true });

export const passwordChangeInput = z.object({
  currentPassword: requiredText,
  password: newPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeInput>;

/** For a form that asks for a new password twice. */
export const passwordsMatch = z.refine<{ password: string; repeated: string }>(
  ({ password, repeated }) => password === repeated,
  { path: ['repeated'], ...problem('PASSWORDS_DIFFER') },
);
