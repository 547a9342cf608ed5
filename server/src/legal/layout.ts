import {
  DELETION_TEXT,
  type Language,
  LANGUAGES,
  LEGAL_PAGE_NAMES,
  LEGAL_PAGES,
  type Localised,
} from '@kochi/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { languageOf } from '../http/language';
import { type Html, html } from './html';

const LANGUAGE_NAMES: Localised = { en: 'English', ja: '日本語' };

const NAVIGATION = [
  ...LEGAL_PAGE_NAMES.map(name => ({ name, title: LEGAL_PAGES[name].title })),
  { name: 'delete-account', title: DELETION_TEXT.deleteAccount },
];

const STYLE = html`<style>
  :root {
    color-scheme: light dark;
  }
  body {
    max-width: 40rem;
    margin: 0 auto;
    padding: 1.25rem;
    font:
      1rem/1.6 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h2 {
    margin-top: 2rem;
    font-size: 1.125rem;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    column-gap: 1.25rem;
    margin-top: 2rem;
    border-top: 1px solid #8886;
  }
  nav a {
    padding: 0.6rem 0;
    color: inherit;
  }
  label,
  input,
  button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    font: inherit;
  }
  input,
  button {
    min-height: 3rem;
    margin: 0.25rem 0 1rem;
    padding: 0 0.75rem;
    border: 1px solid #888;
    border-radius: 0.75rem;
  }
  button,
  [role='alert'] {
    padding: 0.75rem;
    border-radius: 0.75rem;
    background: #fff1f1;
    color: #b02e2e;
    font-weight: 600;
  }
</style>`;

/** `?lang=` outranks the browser's own preference. */
export function pageLanguage(request: FastifyRequest): Language {
  const { lang } = request.query as { lang?: unknown };
  const asked = String(lang).toLowerCase().split('-')[0];
  return LANGUAGES.find(language => language === asked) ?? languageOf(request);
}

/** Sends a whole page. Its links are relative, so they hold behind a proxy's path prefix too. */
export function sendPage(reply: FastifyReply, title: Localised, content: Html): FastifyReply {
  const language = pageLanguage(reply.request);
  const pageLinks = NAVIGATION.map(
    page => html`<a href="${page.name}?lang=${language}">${page.title[language]}</a>`,
  );
  const languageLinks = LANGUAGES.filter(other => other !== language).map(
    other => html`<a href="?lang=${other}" lang="${other}">${LANGUAGE_NAMES[other]}</a>`,
  );
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title[language]} · Kochi</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>${title[language]}</h1>
          ${content}
        </main>
        <nav>${pageLinks}${languageLinks}</nav>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('vary', 'accept-language').send(page.source);
}
