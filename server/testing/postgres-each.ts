import { dropDatabases, storeOnPostgres } from './storage';

storeOnPostgres(JSON.parse(process.env.TEST_POSTGRES));
afterAll(dropDatabases);
