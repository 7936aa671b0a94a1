import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { sha256 } from '../../platform/secrets';
import { withoutZeros } from '../membership/numbers';

// So that an old spreadsheet does not bring back someone who was erased. Only hashes are kept.

/** Of her member number, and of each imported row that was about her. */
export function erasedHashes(memberNo: string | null | undefined, importKeys: string[]): string[] {
  const marks = [...(memberNo ? [`number ${withoutZeros(memberNo)}`] : []), ...importKeys];
  return marks.map((mark) => sha256(`erased ${mark}`));
}

export async function rememberErasure(
  trx: Trx,
  profileId: string,
  memberNo: string | null,
): Promise<void> {
  const rows = await trx
    .selectFrom('importedRows')
    .select('key')
    .where('profileId', '=', profileId)
    .execute();
  for (const hash of erasedHashes(
    memberNo,
    rows.map(({ key }) => key),
  )) {
    await trx
      .insertInto('erasedPeople')
      .values({ hash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Those of `hashes` that are an erased person's. */
export async function listErased(db: Reader, hashes: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('erasedPeople')
    .select('hash')
    .where(isIn('hash', hashes))
    .orderBy('hash')
    .execute();
  return rows.map(({ hash }) => hash);
}
