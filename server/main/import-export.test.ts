import { truncateSync, writeFileSync } from 'node:fs';

import { command, newHub } from '../testing/command';
import { removeFolders } from '../testing/machine';

afterEach(removeFolders);

async function hubWith(text) {
  const env = await newHub();
  const file = `${env.DATA_DIR}/members.csv`;
  writeFileSync(file, text);
  return {
    file,
    run: (...args) => command(args, env),
    exported: async () => (await command(['export'], env)).output,
  };
}

const HEADINGS =
  '\ufefffullName,phone,email,nationality,language,memberNo,startsAt,expiresAt,dateOfBirth,employerDistrict,permitLast4,emergencyName,emergencyPhone\r\n';

test('import asks for the order of dates, has a dry run, and takes its own export back', async () => {
  const { file, run, exported } = await hubWith(
    'Name,Phone,Member ID,Expiry\nSample A,+6580000001,007,03/04/2040',
  );
  expect(await run('import', file)).toEqual({
    code: 1,
    output: expect.stringContaining('--dates day-first'),
  });
  expect(await run('import', file, '--dates', 'month-first', '--dry-run')).toEqual({
    code: 0,
    output: expect.stringMatching(/Row 2 adds Sample A.*4 Mar 2040.*nothing was saved: 1 added/s),
  });
  expect(await exported()).toBe(HEADINGS);

  expect((await run('import', file, '--dates', 'day-first')).output).toContain('Imported: 1 added');
  const csv = await exported();
  expect(csv).toBe(`${HEADINGS}Sample A,'+6580000001,,,en,007,,2040-04-03,,,,,\r\n`);
  writeFileSync(file, csv);
  expect((await run('import', file)).output).toContain('0 added, 0 updated, 1 unchanged');
});

test('with a bad row or too large a file, import changes nothing and says why', async () => {
  const { file, run, exported } = await hubWith(
    'Name,Phone\nSample A,+6580000001\n,+6580000002\nSample C,80000003',
  );
  expect(await run('import', file)).toEqual({
    code: 1,
    output: expect.stringMatching(
      /^Row 3: It has no name.\nRow 4: .*callingCode.*Nothing was imported/s,
    ),
  });
  truncateSync(file, 2 ** 32);
  expect(await run('import', file)).toEqual({
    code: 1,
    output: expect.stringMatching(/^The limit is .*\n$/),
  });
  expect(await run('import', `${file}.gone`)).toEqual({
    code: 1,
    output: expect.stringMatching(/no such file.*\n$/),
  });
  expect(await exported()).toBe(HEADINGS);
});
