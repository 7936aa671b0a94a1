import type { Trx } from './database';
import type { Tables } from './tables';

export async function increment(trx: Trx, name: Tables['counters']['name']): Promise<number> {
  const { value } = await trx
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', 1) }))
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
