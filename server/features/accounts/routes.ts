import cookie from '@fastify/cookie';
import type { FastifyReply } from 'fastify';

import {
  claimInput,
  passwordChangeInput,
  profileChangeInput,
  profileRecord,
  refreshInput,
  registrationInput,
  resetPasswordInput,
  resetRequestInput,
  resetTokenInput,
  signedInRecord,
  signInInput,
  signInRecord,
  tokensRecord,
} from '@contract/accounts';

import type { Context } from '../../platform/context';
import { markBrowser, visitorOf } from '../../platform/http/cookies';
import { PUBLIC } from '../../platform/http/route-options';
import type { Api } from '../../platform/http/typed-routes';
import type { Visitor } from '../../platform/known-places';
import { claim } from './codes';
import { mailResetLink } from './jobs';
import { changePassword, checkResetToken, resetPassword } from './passwords';
import { changeProfile, getProfile } from './service';
import { endOtherSessions, endSession, listSessions, refreshSession } from './sessions';
import { register, signIn } from './signing-in';

/** Apart from the rest, so that only these pay for reading a cookie. */
async function signInRoutes(api: Api, ctx: Context): Promise<void> {
  await api.register(cookie);

  async function from<Result>(
    reply: FastifyReply,
    enter: (visitor: Visitor) => Promise<Result>,
  ): Promise<Result> {
    const visitor = visitorOf(reply.request);
    const result = await enter(visitor);
    markBrowser(ctx, reply, '/api/auth', visitor);
    return result;
  }

  api.post(
    '/auth/register',
    { ...PUBLIC, schema: { body: registrationInput, response: { 201: signedInRecord } } },
    async ({ body }, reply) => from(reply.code(201), (visitor) => register(ctx, body, visitor)),
  );

  api.post(
    '/auth/login',
    { ...PUBLIC, schema: { body: signInInput, response: { 200: signedInRecord } } },
    async ({ body }, reply) => from(reply, (visitor) => signIn(ctx, body, visitor)),
  );

  api.post(
    '/auth/claim',
    { ...PUBLIC, schema: { body: claimInput, response: { 200: signedInRecord } } },
    async ({ body }, reply) => from(reply, (visitor) => claim(ctx, body, visitor)),
  );

  api.post(
    '/auth/reset-password',
    { ...PUBLIC, schema: { body: resetPasswordInput } },
    async ({ body }, reply) =>
      from(reply.code(204), (visitor) => resetPassword(ctx, body, visitor)),
  );
}

export function accountRoutes(api: Api, ctx: Context): void {
  void api.register((scope: Api) => signInRoutes(scope, ctx));

  api.post(
    '/auth/refresh',
    { ...PUBLIC, schema: { body: refreshInput, response: { 200: tokensRecord } } },
    async ({ body }) => refreshSession(ctx, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { ...PUBLIC, schema: { body: refreshInput } },
    async ({ body }, reply) => {
      await endSession(ctx, body.refreshToken);
      reply.code(204);
    },
  );

  api.post(
    '/auth/forgot-password',
    { ...PUBLIC, schema: { body: resetRequestInput } },
    async ({ body, ip }, reply) => {
      await ctx.db.write((trx) => mailResetLink(trx, body, ip, ctx.now()));
      reply.code(204);
    },
  );

  api.post(
    '/auth/check-reset',
    { ...PUBLIC, schema: { body: resetTokenInput } },
    async ({ body }, reply) => {
      await checkResetToken(ctx, body.token);
      reply.code(204);
    },
  );

  api.post(
    '/me/password',
    { schema: { body: passwordChangeInput } },
    async ({ profileId, sessionId, body }, reply) => {
      await changePassword(ctx, { profileId, sessionId }, body);
      reply.code(204);
    },
  );

  api.get(
    '/me/sign-ins',
    { schema: { response: { 200: signInRecord.array() } } },
    async (request) => listSessions(ctx.db.read, request, ctx.now()),
  );

  api.delete('/me/sign-ins', async (request, reply) => {
    await ctx.db.write((trx) => endOtherSessions(trx, request));
    reply.code(204);
  });

  api.get('/me/profile', { schema: { response: { 200: profileRecord } } }, async ({ profileId }) =>
    getProfile(ctx.db.read, profileId),
  );

  api.patch(
    '/me/profile',
    { schema: { body: profileChangeInput, response: { 200: profileRecord } } },
    async ({ profileId, body }) => changeProfile(ctx, profileId, body),
  );
}
