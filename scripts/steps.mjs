// Uses Node alone, because it runs before anything is installed.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
/** No build holds any of it, so a change to it needs no new one. */
const TEST_CODE = /\.test\.tsx?$|[\\/]testing[\\/]/;

/** Runs a command line, and stops the script if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    // Standard output is left to the command that called us: npm pack prints its result there.
    stdio: ['inherit', process.stderr, process.stderr],
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}

/**
 * Runs a command line beside others, and gives whether it passed. Unless it `isLive`, its output
 * waits for its end. One that `givesWay` takes the cores that others leave.
 */
export async function runAside(command, { isLive = false, givesWay = false } = {}) {
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...QUIET_EXPO },
  });
  if (givesWay) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  const output = [];
  const take = (data) => (isLive ? process.stderr.write(data) : output.push(data));
  for (const stream of [child.stdout, child.stderr]) stream.on('data', take);
  const [status] = await once(child, 'close');
  for (const data of output) process.stderr.write(data);
  if (status !== 0) console.error(`Failed: ${command}`);
  return status === 0;
}

export function filesIn(path) {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Does `work` unless `output` is there and `stamp` shows it was made from exactly these inputs. */
export async function whenChanged({ stamp, inputs, output, message }, work) {
  const hash = createHash('sha256').update(process.versions.modules);
  const files = inputs.flatMap(filesIn).filter((file) => !TEST_CODE.test(file));
  for (const file of files) hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.error(message);
  rmSync(stamp, { force: true });
  await work();
  writeFileSync(stamp, digest);
}
