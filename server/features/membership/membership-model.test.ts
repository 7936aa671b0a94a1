import fc from 'fast-check';

import { addDays } from '@contract/dates';

import { today } from '../../platform/context';
import { APPLICATION, DAY, MINUTE } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';
import { countMembers } from '../reports/members';

// Three women and the staff act at random. The model holds each woman's last day, and a copy of
// how things stood before each decision. It knows nothing of terms.

const server = serverForEachTest({ charity: { callingCode: '+65' } });
const STEPS = 60;

let women;
/** What has happened at least once, so that no check passes for want of cases. */
let seen;

const day = (days) => addDays(today(server.ctx), days);
const cardOf = async (her) => (await her.get('/me/membership')).body;

/** All that is stored of her membership, less the emergency contact, which Undo leaves alone. */
async function stored({ id }) {
  const hers = async (table) => (await server.rows(table)).filter((row) => row.profileId === id);
  const [own = {}] = await hers('memberships');
  const names = ['memberNo', 'appliedAt', 'termsAgreedAt', 'dateOfBirth', 'employerDistrict'];
  return {
    own: names.map((name) => own[name] ?? null),
    terms: (await hers('terms')).sort((a, b) => a.sequence - b.sequence),
    application: await hers('applications'),
  };
}

const copyOf = async (her) => ({ stored: await stored(her), lastDay: her.lastDay });

/** `lastDay` is what she must have afterwards, if staff's form is taken. */
async function decide(her, action, fields, lastDay) {
  const before = await copyOf(her);
  const { status } = await server.staff.postBare(`/people/${her.id}/${action}`, fields);
  expect([303, 409, 422]).toContain(status);
  const isChanged = JSON.stringify(await stored(her)) !== JSON.stringify(before.stored);
  if (status !== 303) expect(isChanged).toBe(false);
  if (!isChanged) return;
  seen.add(action);
  her.undos.push(before);
  her.lastDay = lastDay;
  her.given.add(lastDay);
}

async function apply(her, pick) {
  const employerDistrict = pick(['Bedok', 'Jurong', 'Yishun']);
  await her.post('/me/membership', { ...APPLICATION, employerDistrict });
}

function startTerm(her, pick) {
  const expiresAt = day(pick([10, 45, 365]));
  return decide(her, pick(['approve', 'approve', 'admit']), { expiresAt }, expiresAt);
}

async function undo(her) {
  const before = her.undos.pop();
  const { status } = await server.staff.postBare(`/people/${her.id}/undo`);
  expect(status).toBe(before ? 303 : 409);
  if (!before) return;
  seen.add('undo');
  expect(await stored(her)).toEqual(before.stored);
  her.lastDay = before.lastDay;
}

const ACTIONS = [
  ...Array(3).fill(apply),
  ...Array(3).fill(startTerm),
  ...Array(3).fill(undo),
  (her) => decide(her, 'reject', { rejectReason: 'Sample' }, her.lastDay),
  (her) => decide(her, 'end-membership', { reason: 'Sample' }, day(-1)),
  (her) => decide(her, 'member-no', { memberNo: `N${Date.parse(server.ctx.now())}` }, her.lastDay),
  function correct(her, pick) {
    const expiresAt = day(pick([-3, 0, 20, 200]));
    return decide(her, 'last-day', { expiresAt, startsAt: pick(['', '', day(-4)]) }, expiresAt);
  },
  async function importRow(her, pick) {
    const before = await copyOf(her);
    const lastDay = day(pick([-10, 15, 100, 400]));
    await server.staff.import(`Name,Email,Expiry\n${her.fullName},${her.email},${lastDay}`);
    const isChanged = JSON.stringify(await stored(her)) !== JSON.stringify(before.stored);
    const wasEnded = Boolean(before.stored.terms.at(-1)?.endReason);
    // A day that staff may have taken back is left to the tests of the import.
    if (lastDay <= her.lastDay || (!wasEnded && !her.given.has(lastDay)))
      expect(isChanged).toBe(lastDay > her.lastDay);
    her.given.add(lastDay);
    if (!isChanged) return;
    seen.add('import');
    her.undos.push(before);
    her.lastDay = lastDay;
  },
  async function joinOlderRecord(her, pick) {
    if (pick([true, true, false])) return;
    const [startsAt, lastDay] = [day(pick([-400, -30])), day(pick([-20, 25, 300]))];
    const memberNo = `J${Date.parse(server.ctx.now())}`;
    await server.staff.import(
      `Name,Member no,From,Through\nOlder,${memberNo},${startsAt},${lastDay}`,
    );
    const { profileId } = (await server.rows('memberships')).find(
      (row) => row.memberNo === memberNo,
    );
    await server.staff.must(`/people/${her.id}/join`, { recordId: profileId });
    seen.add('join');
    expect((await cardOf(her)).memberNo).toBe(memberNo);
    her.undos = [];
    her.given.add(lastDay);
    const wasEnded = (await stored(her)).terms.at(-1).endReason;
    if (lastDay > her.lastDay && !wasEnded) her.lastDay = lastDay;
  },
  ...Array(2).fill((_her, pick) =>
    server.travelTo(Date.parse(server.ctx.now()) + pick([1, 12, 25]) * DAY, ...women),
  ),
];

async function expectAllToAgree() {
  const listed = async (view) => {
    const { text } = await server.staff.get(`/people?view=${view}`);
    return women.map(({ id }) => text.includes(id));
  };
  const cards = await Promise.all(women.map(cardOf));
  const areMembers = women.map(({ lastDay }) => lastDay >= day(0));
  expect(cards.map(({ expiresAt }) => expiresAt ?? '')).toEqual(women.map((her) => her.lastDay));
  expect(cards.map(({ status }) => status === 'Active')).toEqual(areMembers);
  expect(await listed('members')).toEqual(areMembers);
  expect(await listed('lapsed')).toEqual(
    women.map(({ lastDay }) => lastDay !== '' && lastDay < day(0)),
  );
  expect(await listed('applicants')).toEqual(
    cards.map(({ status, renewalPending }) => status === 'Pending' || renewalPending),
  );
  const { active } = await countMembers(server.ctx, { from: day(0), to: day(0) });
  expect(active).toBe(areMembers.filter(Boolean).length);
  for (const her of women) {
    const { terms } = await stored(her);
    expect(
      terms.filter((term, at) => at > 0 && !(term.startsAt > terms[at - 1].expiresAt)),
    ).toEqual([]);
  }
}

test.each([3, 7])(
  'her card, People and the report agree after every action, and Undo restores all (seed %d)',
  async (seed) => {
    const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10 * STEPS });
    const pick = (options) => options[dice.pop() % options.length];
    [seen, women] = [new Set(), []];
    for (const fullName of ['Sample Ann', 'Sample Bea', 'Sample Cora']) {
      const model = { undos: [], lastDay: '', given: new Set() };
      women.push(Object.assign(await server.worker({ fullName }), model));
    }
    for (let step = 0; step < STEPS; step++) {
      server.tick(MINUTE);
      await pick(ACTIONS)(pick(women), pick);
      await expectAllToAgree();
    }
    expect([...seen]).toEqual(expect.arrayContaining(['undo', 'import']));
  },
);
