import type { LanguageInUse } from '@contract/accounts';
import type { Language } from '@contract/languages';

import type { ProfileRow } from '../../platform/db/tables';

/** What staff's records hold when nobody has said which language she reads. */
const UNSAID: Language = 'en';

/** Her choice wins. A language that her app only started in fills a gap, and replaces nothing. */
export function languageFor(
  record: ProfileRow,
  { language, languageIsDefault }: LanguageInUse,
): Language {
  const isGap = record.passwordHash === null && record.language === UNSAID;
  return language && (!languageIsDefault || isGap) ? language : record.language;
}
