import type { FastifyRequest } from 'fastify';

import {
  credentialsInput,
  forgotPasswordInput,
  profileChangeInput,
  profileRecord,
  refreshInput,
  registrationInput,
  resetPasswordInput,
  signedInRecord,
  tokensRecord,
} from '@contract/accounts';

import type { Context } from '../../platform/context';
import { PUBLIC } from '../../platform/http/route-options';
import type { Api } from '../../platform/http/typed-routes';
import { countSignInFrom } from '../../platform/rate-limits';
import { requestPasswordReset, resetPassword } from './password-reset';
import { changeProfile, getProfile, register, signIn } from './service';
import { endSession, refreshSession } from './sessions';

export function accountRoutes(api: Api, ctx: Context): void {
  const limited = {
    ...PUBLIC,
    preValidation: (request: FastifyRequest) => countSignInFrom(ctx, request.ip),
  };

  api.post(
    '/auth/register',
    { ...limited, schema: { body: registrationInput, response: { 201: signedInRecord } } },
    async ({ body }, reply) => {
      reply.code(201);
      return register(ctx, body);
    },
  );

  api.post(
    '/auth/login',
    { ...limited, schema: { body: credentialsInput, response: { 200: signedInRecord } } },
    async ({ body }) => signIn(ctx, body),
  );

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
    { ...PUBLIC, schema: { body: forgotPasswordInput } },
    async ({ body }, reply) => {
      await requestPasswordReset(ctx, body.email);
      reply.code(204);
    },
  );

  api.post(
    '/auth/reset-password',
    { ...PUBLIC, schema: { body: resetPasswordInput } },
    async ({ body }, reply) => {
      await resetPassword(ctx, body);
      reply.code(204);
    },
  );

  api.get('/me/profile', { schema: { response: { 200: profileRecord } } }, async ({ profileId }) =>
    getProfile(ctx.db.read, profileId),
  );

  api.patch(
    '/me/profile',
    { schema: { body: profileChangeInput, response: { 200: profileRecord } } },
    async ({ profileId, body }) => changeProfile(ctx, profileId, body),
  );
}
