import type { Reader, Trx } from './database';

/** `backupKey` is the recovery key's public half. The others are times. */
export type HubFacts = Partial<
  Record<'backupKey' | 'backupKeyAt' | 'backupAt' | 'backupWarnedAt' | 'testMailAt', string>
>;

export async function readHubFacts(db: Reader): Promise<HubFacts> {
  const rows = await db.selectFrom('hubFacts').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function saveHubFacts(trx: Trx, facts: HubFacts): Promise<void> {
  await trx
    .insertInto('hubFacts')
    .values(Object.entries(facts).map(([name, value]) => ({ name, value })))
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb.ref('excluded.value') })),
    )
    .execute();
}
