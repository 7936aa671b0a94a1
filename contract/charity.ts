import { z } from 'zod';

import type { Language } from './languages';

export const HELPLINE_KINDS = ['call', 'sms', 'whatsapp'] as const;

const textRecord = z.object({ en: z.string() }).catchall(z.string());

const helplineRecord = z.object({
  name: textRecord,
  number: z.string(),
  kind: z.enum(HELPLINE_KINDS),
});
export type Helpline = z.infer<typeof helplineRecord>;

const HELPLINE_LINKS: Record<Helpline['kind'], string> = {
  call: 'tel:',
  sms: 'sms:',
  whatsapp: 'https://wa.me/',
};

export function helplineLink({ kind, number }: Pick<Helpline, 'kind' | 'number'>): string {
  return HELPLINE_LINKS[kind] + number.replace(kind === 'whatsapp' ? /\D/g : /[ -]/g, '');
}

/** Of the part of the web app's page that has the helplines, for a browser where the app cannot start. */
export const FALLBACK_ID = 'fallback';

export function textIn(
  text: { en: string } & Partial<Record<Language, string>>,
  language: Language,
): string {
  return text[language] ?? text.en;
}

export const charityRecord = z.object({
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  emergencyNumber: z.string(),
  accountDeletionUrl: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
  categories: z.array(z.string()),
  helplines: helplineRecord.array().optional(),
  replyHours: textRecord.optional(),
  address: textRecord.optional(),
  openingHours: textRecord.optional(),
  membershipFee: z.number().optional(),
  callingCode: z.string().optional(),
  logo: z.string().optional(),
  logoId: z.string().optional(),
  categoryDetails: z
    .object({})
    .catchall(
      z.object({
        picture: z.string().optional(),
        name: z.object({}).catchall(z.string()).optional(),
      }),
    )
    .optional(),
  benefits: z.object({ en: z.array(z.string()) }).catchall(z.array(z.string())),
});
export type Charity = z.infer<typeof charityRecord>;
