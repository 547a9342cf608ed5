import { type Language, resetBody, resetConfirmBody } from '@kochi/domain';
import { z } from 'zod';
import type { Database } from '../db/database';
import { PUBLIC } from '../http/access';
import { type Api, noContent } from '../http/api';
import { languageOf } from '../http/language';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { type Mailer, resetMail } from './mail';
import { findAccountByEmail } from './queries';
import { issueResetCode, resetPassword } from './resetCodes';

export function resetRoutes(api: Api, { database, limits, mailer }: Services): void {
  const sending = new Set<Promise<unknown>>();
  api.addHook('onClose', () => Promise.all(sending));

  api.post(
    '/auth/reset',
    {
      config: PUBLIC,
      preHandler: limits.count('reset'),
      schema: {
        summary: 'Mail a password reset code, if the address has an account',
        body: resetBody,
        response: { 202: z.object({}) },
      },
    },
    async (request, reply) => {
      if (!mailer) throw new Refusal('mail_unavailable');
      // Not awaited, so that neither the time taken nor a failure tells who has an account.
      const task = mailCode(database, mailer, request.body.email, languageOf(request))
        .catch((err: unknown) => request.log.error({ err }, 'A reset code could not be mailed'))
        .finally(() => sending.delete(task));
      sending.add(task);
      return reply.code(202).send({});
    },
  );

  api.post(
    '/auth/reset/confirm',
    {
      config: PUBLIC,
      preHandler: limits.count('resetConfirm'),
      schema: {
        summary: 'Set a new password with a reset code, ending every session',
        body: resetConfirmBody,
        response: noContent,
      },
    },
    async (request, reply) => {
      await resetPassword(database, request.body);
      return reply.code(204).send(null);
    },
  );
}

async function mailCode(
  database: Database,
  mailer: Mailer,
  email: string,
  language: Language,
): Promise<void> {
  const account = await findAccountByEmail(database.read, email);
  if (!account) return;
  await mailer(resetMail(account.email, await issueResetCode(database, account.id), language));
}
