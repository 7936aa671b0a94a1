import type { Language } from '@contract/languages';
import { phrasesEn, type PhraseTexts } from '@contract/phrase-texts/en';
import { phrasesId } from '@contract/phrase-texts/id';
import { phrasesMy } from '@contract/phrase-texts/my';
import { phrasesTa } from '@contract/phrase-texts/ta';
import { phrasesTl } from '@contract/phrase-texts/tl';
import type { Phrase } from '@contract/phrases';

export const PHRASE_BOOK: Record<Language, PhraseTexts> = {
  en: phrasesEn,
  id: phrasesId,
  tl: phrasesTl,
  my: phrasesMy,
  ta: phrasesTa,
};

/** A message that says it. */
export function saying(phrase: Phrase): { phrase: Phrase; body: string } {
  return { phrase, body: phrasesEn.phrases[phrase] };
}
