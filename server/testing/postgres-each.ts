import { dropDatabases, usePostgres } from './storage';

usePostgres(JSON.parse(process.env.TEST_POSTGRES));
afterAll(dropDatabases);
