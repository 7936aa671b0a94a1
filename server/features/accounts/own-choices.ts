import type { LanguageInUse, TypedDetails } from '@contract/accounts';
import type { Language } from '@contract/languages';

import type { Trx } from '../../platform/db/database';
import type { ProfileRow } from '../../platform/db/tables';
import { searchable } from './search-name';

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

export async function saveOwnDetails(
  trx: Trx,
  id: string,
  details: Partial<TypedDetails & Pick<ProfileRow, 'language'>>,
): Promise<void> {
  const searchName = details.fullName && searchable(details.fullName);
  await trx
    .updateTable('profiles')
    .set({ ...details, searchName })
    .where('id', '=', id)
    .execute();
}
