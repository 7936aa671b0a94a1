import { startPostgres } from '../../scripts/postgres.js';
import { freePort } from './machine';

/** Jest runs this once, before the tests on PostgreSQL. */
export default async function start() {
  const postgres = startPostgres(await freePort());
  process.env.TEST_POSTGRES = JSON.stringify(postgres);
  process.once('exit', postgres.remove);
}
