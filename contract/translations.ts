import { z } from 'zod';

import type { Language } from './languages';
import { CATEGORY_PICTURES } from './pictures';

export const TRANSLATED = ['id', 'tl', 'my', 'ta'] as const satisfies Language[];

/** An activity or course has a description, and a post a body. */
const wordsRecord = z
  .object({ title: z.string(), description: z.string(), body: z.string() })
  .partial();

/** A value for any of the languages other than English. */
export function byLanguage<Value extends z.ZodType>(
  value: Value,
): z.ZodObject<Record<(typeof TRANSLATED)[number], z.ZodOptional<Value>>> {
  const each = value.optional();
  return z.object({ id: each, tl: each, my: each, ta: each });
}

export const translationsRecord = byLanguage(wordsRecord);
export type Translations = z.infer<typeof translationsRecord>;

interface Translatable {
  title: string;
  translations?: Translations;
}

/** English stands in for whatever staff did not translate. */
export function translated<Listing extends Translatable>(
  listing: Listing,
  language: Language,
): Listing {
  return language === 'en' ? listing : { ...listing, ...listing.translations?.[language] };
}

/** Leaves out the languages that she does not read, and would pay for. */
export function onlyIn<Listing extends Translatable>(
  listings: Listing[],
  language: Language | undefined,
): Listing[] {
  if (!language) return listings;
  return listings.map((listing) => {
    if (!listing.translations) return listing;
    const words = language !== 'en' && listing.translations[language];
    return { ...listing, translations: words ? { [language]: words } : undefined };
  });
}

/** What an activity, a course and a post may have. */
export const presentationFields = {
  translations: translationsRecord.optional(),
  pictureId: z.string().optional(),
};

/** An activity or course may also have a drawing that staff chose. */
export const listingLookFields = {
  ...presentationFields,
  drawing: z.enum(CATEGORY_PICTURES).optional(),
};
