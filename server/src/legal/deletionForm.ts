import formBody from '@fastify/formbody';
import {
  DELETION_TEXT,
  deletionConfirmation,
  type ErrorCode,
  ERRORS,
  type Localised,
  logInBody,
} from '@kochi/domain';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import { deleteAccount } from '../accounts/deletion';
import { logIn } from '../accounts/logIn';
import { PUBLIC } from '../http/access';
import type { Api } from '../http/api';
import { refusalToSend } from '../http/errors';
import { protectPages } from '../http/headers';
import type { Services } from '../services';
import { html } from './html';
import { pageLanguage, sendPage } from './layout';

const PATH = '/legal/delete-account';

const TEXT = {
  ...DELETION_TEXT,
  email: { en: 'E-mail', ja: 'メールアドレス' },
  password: { en: 'Password', ja: 'パスワード' },
  forgotPassword: {
    en: 'If you have forgotten your password, reset it in the app or contact the operator.',
    ja: 'パスワードをお忘れの場合は、アプリで再設定するか、運営者にご連絡ください。',
  },
} satisfies Record<string, Localised>;

/** What a refused form is given back. The password is never among it. */
const typedValues = z
  .object({ email: z.string(), confirmation: z.string() })
  .catch({ email: '', confirmation: '' });

/** Lets someone who no longer has the app delete their account, with no script in the page. */
export async function deletionFormRoutes(api: Api, services: Services): Promise<void> {
  const { database, files, limits } = services;
  await protectPages(api);
  await api.register(formBody);
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const { code } = refusalToSend(error, request);
    return sendForm(reply.code(ERRORS[code].status), code);
  });

  api.get(
    PATH,
    {
      config: PUBLIC,
      schema: { summary: 'A web form that deletes an account', produces: ['text/html'] },
    },
    async (_request, reply) => sendForm(reply),
  );

  api.post(
    PATH,
    {
      config: PUBLIC,
      // The same tally as logging in, or this page would double a guesser's tries.
      preHandler: limits.count('logIn'),
      schema: {
        summary: 'Delete an account from the web form',
        consumes: ['application/x-www-form-urlencoded'],
        produces: ['text/html'],
        body: logInBody.extend(deletionConfirmation.shape),
      },
    },
    async (request, reply) => {
      const { profile } = await logIn(database, request.body);
      await files.purge(await database.write(tx => deleteAccount(tx, profile.id)));
      const done = html`<p role="status">${TEXT.accountDeleted[pageLanguage(request)]}</p>`;
      return sendPage(reply, TEXT.deleteAccount, done);
    },
  );
}

function sendForm(reply: FastifyReply, refusal?: ErrorCode): FastifyReply {
  const language = pageLanguage(reply.request);
  const { email, confirmation } = typedValues.parse(reply.request.body);
  const form = html`<h2>${TEXT.cannotBeUndone[language]}</h2>
    <p>${TEXT.whatIsErased[language]}</p>
    <form method="post">
      <label>
        ${TEXT.email[language]}
        <input name="email" value="${email}" inputmode="email" autocomplete="email" required />
      </label>
      <label>
        ${TEXT.password[language]}
        <input name="password" type="password" autocomplete="current-password" required />
      </label>
      <label>
        ${TEXT.typeToConfirm[language]}
        <input name="confirmation" value="${confirmation}" autocomplete="off" required />
      </label>
      ${refusal && html`<p role="alert">${ERRORS[refusal][language]}</p>`}
      <button>${TEXT.deleteAccount[language]}</button>
    </form>
    <p>${TEXT.forgotPassword[language]}</p>`;
  return sendPage(reply.header('cache-control', 'no-store'), TEXT.deleteAccount, form);
}
