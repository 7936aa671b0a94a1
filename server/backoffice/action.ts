import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { MINUTE_MS } from '@contract/dates';

import type { Context } from '../platform/context';
import type { Reader, Trx, WriteOptions } from '../platform/db/database';
import type { StaffRole } from '../platform/db/tables';
import { Refusal } from '../platform/errors';
import { cookieOptions } from '../platform/http/cookies';
import { turnDidNotCome } from '../platform/http/upload-turns';
import { seal, sha256, unseal } from '../platform/secrets';
import {
  firstValue,
  type FormValues,
  HIDDEN,
  ifStaffPage,
  readForm,
  returnedForm,
} from './form-state';
import { findLogged, log, type LogLine } from './log';
import { sendBack, show } from './render';
import { refuseIfStale, type Shown } from './shown';
import type { Upload } from './uploads';
import { getStaffRow, requireRole, type StaffSession } from './viewer';

const DONE_COOKIE = 'staff_done';

declare module 'fastify' {
  interface FastifyContextConfig {
    isStaffAction?: true;
  }
}

export interface Outcome {
  /** For the log, such as `activity.edit`. */
  name: string;
  /** For the next page. Empty where that shows the change by itself. */
  says: string;
}

export interface Posted {
  /** The `:id` of the path, if it has one. */
  id: string;
  /** Its `:part`, for a form about one part of that record. */
  part?: string;
  values: FormValues;
  staff: StaffSession;
}

/** For the log. The record is the path's unless it is given; `profileId` is whom it is about. */
type Touched = Pick<LogLine, 'recordId' | 'profileId' | 'summary'> & {
  /** For the next page, where the work knows more than `outcome` does. */
  says?: string;
};

type Next = string | ReactElement;

export interface StaffAction<Prepared = void> extends WriteOptions {
  /** The lowest role that may do it. Left out, coordinator. */
  access?: StaffRole;
  outcome: Outcome | ((values: FormValues) => Outcome);
  /** The record as it is now. Its form passes the same facts to `Form`, as `shown`. */
  shown?(db: Reader, id: string, values: FormValues): Promise<Shown>;
  /** True for a button that only draws the form again, such as one that adds rows. */
  isRedraw?(values: FormValues): boolean;
  /** Deals with each of the form's files, outside any write. Gives the values that take its place. */
  upload?(file: Upload, id: string, field: string): Promise<FormValues>;
  /** Left out, that of a photo. */
  maxUploadBytes?: number;
  /** Slow work that must not hold up other writes, such as hashing. `run` gets what it gives. */
  prepare?(posted: Posted): Promise<Prepared>;
  /** Splits long work into lots. Each is a form of its own to `run`, with its write and its line in the log. */
  lots?(values: FormValues): FormValues[];
  run(trx: Trx, posted: Posted, prepared: Prepared): Promise<Touched | void>;
  /** Where success leads. A page is shown at once, for what no address may show again. */
  next(recordId: string, posted: Posted, prepared: Prepared): Next | Promise<Next>;
  /** The page that holds the form. */
  page(id: string, request: FastifyRequest): ReactElement | Promise<ReactElement>;
}

/** In one write: ignores a repeat, refuses a stale form, does the work and logs it. */
function carryOut<Prepared>(
  ctx: Context,
  action: StaffAction<Prepared>,
  posted: Posted,
  prepared: Prepared,
): Promise<{ recordId: string; says: string }> {
  const { id, values, staff } = posted;
  const { name, ...outcome } =
    typeof action.outcome === 'function' ? action.outcome(values) : action.outcome;
  const isFromOurPage = HIDDEN.key in values;
  // The page's key is random and is not stored, so the log gives away nothing that was typed.
  const secret = sha256(JSON.stringify([name, id, values]));
  const requestHash = isFromOurPage ? sha256(secret) : null;
  return ctx.db.write(async (trx) => {
    // Her role was checked when the request began, and an upload can take minutes.
    const me = await getStaffRow(trx, staff.id);
    if (me.removed) throw new Refusal('UNAUTHORIZED');
    requireRole(me, action.access ?? 'coordinator');
    const earlier = requestHash && (await findLogged(trx, requestHash));
    if (earlier) {
      const says = earlier.sealedMessage ? unseal(earlier.sealedMessage, secret) : outcome.says;
      return { recordId: earlier.recordId ?? id, says };
    }
    if (isFromOurPage && action.shown) refuseIfStale(values, await action.shown(trx, id, values));

    const { says = outcome.says, ...touched }: Touched = {
      recordId: id,
      ...(await action.run(trx, posted, prepared)),
    };
    const sealedMessage = isFromOurPage && says !== outcome.says ? seal(says, secret) : null;
    const line = { staffId: staff.id, action: name, at: ctx.now(), requestHash, sealedMessage };
    await log(trx, { ...touched, ...line });
    return { recordId: touched.recordId ?? id, says };
  }, action);
}

/** The only way for a staff form to change anything. */
export function staffAction<Prepared = void>(
  scope: FastifyInstance,
  ctx: Context,
  path: string,
  action: StaffAction<Prepared>,
): void {
  const { access, maxUploadBytes } = action;
  const config = { access, maxUploadBytes, isStaffAction: true } as const;
  scope.post<{ Params: { id?: string; part?: string } }>(
    path,
    { config },
    async (request, reply) => {
      const {
        staff,
        params: { id = '', part },
      } = request;
      if (!staff) throw new Refusal('UNAUTHORIZED');
      let done: { says: string; leadsTo(): Next | Promise<Next> };
      try {
        for (const [field, file] of request.uploads ?? []) {
          if (file === 'noTurn') throw turnDidNotCome();
          request.body = {
            ...(request.body as object),
            ...(await action.upload?.(file, id, field)),
          };
        }
        const values = readForm(request.body);
        if (action.isRedraw?.(values)) {
          request.returned = returnedForm(request);
          return show(reply, await action.page(id, request));
        }
        const posted = { id, part, values, staff };
        const prepared = (await action.prepare?.(posted)) as Prepared;
        const lots = action.lots?.(values) ?? [];
        const last = lots.pop() ?? values;
        for (const lot of lots) await carryOut(ctx, action, { ...posted, values: lot }, prepared);
        const { recordId, says } = await carryOut(
          ctx,
          action,
          { ...posted, values: last },
          prepared,
        );
        done = { says, leadsTo: () => action.next(recordId, posted, prepared) };
      } catch (error) {
        return sendBack(reply, error, () => action.page(id, request));
      }
      const leadsTo = await done.leadsTo();
      if (typeof leadsTo !== 'string') return show(reply, leadsTo);
      const [next = '', anchor] = leadsTo.split(/(?=#)/);
      // Back to the same page of a long list, if that is where she was.
      const from = ifStaffPage(firstValue(readForm(request.body), HIDDEN.page));
      // The space keeps an empty message from deleting the cookie.
      reply.setCookie(DONE_COOKIE, `${done.says} `, cookieOptions(ctx, '/staff', MINUTE_MS));
      return reply.redirect((from?.startsWith(`${next}?`) ? from : next) + (anchor ?? ''), 303);
    },
  );
}

/** Lets the page after an action say what was done, once. */
export function reportOutcomes(scope: FastifyInstance, ctx: Context): void {
  scope.addHook('preHandler', async (request, reply) => {
    const done = request.cookies[DONE_COOKIE];
    if (request.method !== 'GET' || !done) return;
    request.done = done.trim();
    reply.clearCookie(DONE_COOKIE, cookieOptions(ctx, '/staff'));
  });
}
