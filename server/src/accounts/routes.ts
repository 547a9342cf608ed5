import { logInBody, profile, renameBody, session, signUpBody } from '@kochi/domain';
import { EVEN_SUSPENDED, PUBLIC } from '../http/access';
import { type Api, noContent } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { deleteAccount } from './deletion';
import { logIn } from './logIn';
import { hashSecret } from './passwords';
import { findAccount, insertAccount, profileOf, renameAccount } from './queries';
import { endSession, startSession } from './sessions';

export function accountRoutes(api: Api, services: Services): void {
  const { database, limits } = services;

  api.post(
    '/auth/signup',
    {
      config: PUBLIC,
      preHandler: limits.count('signUp'),
      schema: { summary: 'Create an account', body: signUpBody, response: { 201: session } },
    },
    async ({ body: { account_name, email, password } }, reply) => {
      const password_hash = await hashSecret(password);
      reply.code(201);
      return database.write(async tx =>
        startSession(tx, await insertAccount(tx, { account_name, email, password_hash })),
      );
    },
  );

  api.post(
    '/auth/login',
    {
      config: PUBLIC,
      preHandler: limits.count('logIn'),
      schema: { summary: 'Log in', body: logInBody, response: { 200: session } },
    },
    async request => {
      const started = await logIn(database, request.body);
      await limits.refund('logIn', request);
      return started;
    },
  );

  api.post(
    '/auth/logout',
    { config: EVEN_SUSPENDED, schema: { summary: 'End this session', response: noContent } },
    async ({ caller }, reply) => {
      await database.write(tx => endSession(tx, caller));
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/me',
    { config: EVEN_SUSPENDED, schema: { summary: 'Your profile', response: { 200: profile } } },
    async ({ caller }) => {
      const account = await findAccount(database.read, caller.id);
      if (!account) throw new Refusal('unauthenticated');
      return profileOf(account);
    },
  );

  api.patch(
    '/me',
    {
      preHandler: limits.count('rename'),
      schema: { summary: 'Change your account name', body: renameBody, response: { 200: profile } },
    },
    async ({ caller, body }) =>
      profileOf(await database.write(tx => renameAccount(tx, caller.id, body.account_name))),
  );

  api.delete(
    '/me',
    {
      config: EVEN_SUSPENDED,
      schema: { summary: 'Delete your account and all that it made', response: noContent },
    },
    async ({ caller }, reply) => {
      await services.files.purge(await database.write(tx => deleteAccount(tx, caller.id)));
      return reply.code(204).send(null);
    },
  );
}
