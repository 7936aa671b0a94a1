const { execFileSync } = require('node:child_process');
const { chownSync, existsSync, readdirSync, rmSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const { scratchFolder } = require('./scratch');

const DEBIAN = '/usr/lib/postgresql';

/** The folder with PostgreSQL's server programs: on PATH, or where Debian puts them. */
function findPostgres() {
  const debian = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin'))
    : [];
  return [...(process.env.PATH ?? '').split(delimiter), ...debian.reverse()].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

/** PostgreSQL will not run as root. */
function owner() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

/** A throwaway server on loopback. Unless it is `durable`, it never waits for the disk. */
function startPostgres(port, { durable = false } = {}) {
  const [folder, user] = [scratchFolder('charity-postgres-'), owner()];
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });
  run('initdb', '--no-sync', '--auth=trust', '--username=hub', '--encoding=UTF8', '--locale=C');
  const settings = `-p ${port} -h 127.0.0.1 -k "" -N 300 ${durable ? '' : '-F'}`;
  const control = (...args) => run('pg_ctl', '-l', join(folder, 'log'), '-o', settings, ...args);
  control('start');
  return {
    url: `postgres://hub@127.0.0.1:${port}`,
    folder,
    crash: () => control('stop', '-m', 'immediate'),
    start: () => control('start'),
    remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

module.exports = { findPostgres, startPostgres };
