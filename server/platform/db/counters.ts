import type { Trx } from './database';
import type { Tables } from './tables';

export async function increment(
  trx: Trx,
  name: Tables['counters']['name'],
  by = 1,
): Promise<number> {
  const { value } = await trx
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', by) }))
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
