import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { requiredText } from '@contract/fields';

import { staffAction, type StaffAction } from '../../backoffice/action';
import { firstValue, HIDDEN } from '../../backoffice/form-state';
import { show } from '../../backoffice/render';
import { requireRole } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import type { ById } from '../../platform/http/route-options';
import { newToken } from '../../platform/secrets';
import { codeFrom, storeCodes } from '../accounts/codes';
import { getProfile, refuseTakenEmail } from '../accounts/service';
import { renumber } from '../membership/decisions';
import { membershipFacts } from '../membership/facts';
import { getMembershipFile } from '../membership/history';
import { storePin } from '../support/pin';
import { listTickets } from '../support/service';
import { addingPages } from './adding';
import { casePages } from './case-pages';
import { erasureFacts } from './casework-sections';
import { codePage } from './code-page';
import { detailFacts, readChanges } from './details-form';
import { confirmErasure, erase } from './erasure';
import { exportPages } from './exports';
import { requireField } from './fields';
import { joiningPages } from './joining-pages';
import { peopleList } from './list-page';
import { personPage } from './person-page';
import { getRecord, waysIn } from './records';
import { correctApplication, savePerson } from './saving';
import { slipPages } from './slips';

const erasureForm = z.object({ confirmEmail: requiredText });

export function peoplePages(staff: FastifyInstance, ctx: Context): void {
  peopleList(staff, ctx);
  addingPages(staff, ctx);
  joiningPages(staff, ctx);
  casePages(staff, ctx);
  slipPages(staff, ctx);
  exportPages(staff, ctx);

  staff.get<ById>('/people/:id', async (request, reply) =>
    show(reply, await personPage(ctx, request.params.id, request)),
  );

  const page: StaffAction['page'] = (id, request) => personPage(ctx, id, request);
  const asCaseworker = { access: 'caseworker', page } as const;

  staffAction(staff, ctx, '/people/:id', {
    outcome: { name: 'person.edit', says: 'Her details are saved.' },
    shown: async (db, id) => detailFacts(await getRecord(db, id)),
    async run(trx, { id: profileId, values, staff: me }) {
      const before = await getRecord(trx, profileId);
      const changes = readChanges(ctx, values, before);
      if (waysIn(before).some((field) => field in changes)) requireRole(me, 'caseworker');
      if (changes.email) await refuseTakenEmail(trx, changes.email, profileId);
      await savePerson(ctx, trx, { before, changes });
      await correctApplication(trx, profileId, changes);
      return { profileId };
    },
    next: (id) => `/staff/people/${id}`,
    page,
  });

  staffAction(staff, ctx, '/people/:id/member-no', {
    outcome: { name: 'membership.renumber', says: 'Her member number is saved.' },
    shown: async (db, id) =>
      membershipFacts(await getMembershipFile(ctx, db, id), ctx.charity.timeZone),
    async run(trx, { id: profileId, values, staff: { id: staffId } }) {
      await getProfile(trx, profileId);
      const memberNo = requireField('memberNo', firstValue(values, 'memberNo'));
      await renumber(ctx, trx, { profileId, staffId }, memberNo);
      return { profileId };
    },
    next: (id) => `/staff/people/${id}`,
    page,
  });

  staffAction(staff, ctx, '/people/:id/code', {
    outcome: { name: 'person.code', says: '' },
    // From the page's random key, so that a double click or a reload shows the same code.
    prepare: async ({ id, values }) =>
      codeFrom(`${id} ${firstValue(values, HIDDEN.key) || newToken()}`),
    async run(trx, { id: profileId, staff: me }, code) {
      if ((await getRecord(trx, profileId)).usesApp) requireRole(me, 'caseworker');
      await storeCodes(trx, [{ profileId, code }], me.id, ctx.now());
      return { profileId };
    },
    next: (id, _posted, code) => codePage(ctx, id, code),
    page,
  });

  staffAction(staff, ctx, '/people/:id/clear-pin', {
    ...asCaseworker,
    outcome: { name: 'pin.clear', says: 'Her PIN is cleared. Ask her to set a new one.' },
    async run(trx, { id: profileId }) {
      await getProfile(trx, profileId);
      await storePin(trx, profileId, null);
      return { profileId };
    },
    next: (id) => `/staff/people/${id}`,
  });

  staffAction(staff, ctx, '/people/:id/erase', {
    ...asCaseworker,
    outcome: { name: 'person.erase', says: 'She is erased.' },
    shown: async (db, id) => erasureFacts(await listTickets(db, id, ctx.now())),
    async run(trx, { id, values }) {
      await confirmErasure(trx, id, parseInput(erasureForm, values).confirmEmail);
      await erase(ctx, trx, id);
      return { recordId: null };
    },
    next: () => '/staff/people',
  });
}
