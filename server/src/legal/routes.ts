import {
  type Language,
  LEGAL_PAGE_NAMES,
  LEGAL_PAGES,
  type LegalSection,
  operator,
  operatorSection,
} from '@kochi/domain';
import { z } from 'zod';
import { PUBLIC } from '../http/access';
import type { Api } from '../http/api';
import { protectPages } from '../http/headers';
import type { Services } from '../services';
import { type Html, html } from './html';
import { pageLanguage, sendPage } from './layout';

export async function legalRoutes(api: Api, { settings }: Services): Promise<void> {
  await protectPages(api);
  const runBy = {
    name: settings.OPERATOR_NAME ?? null,
    contact: settings.OPERATOR_CONTACT ?? null,
  };

  api.get(
    '/legal/operator',
    { config: PUBLIC, schema: { summary: 'Who runs this server', response: { 200: operator } } },
    async () => runBy,
  );

  api.get(
    '/legal/:page',
    {
      config: PUBLIC,
      schema: {
        summary: 'A legal page as HTML, in the language of ?lang= or Accept-Language',
        produces: ['text/html'],
        params: z.object({ page: z.enum(LEGAL_PAGE_NAMES) }),
      },
    },
    async (request, reply) => {
      const { title, sections, namesOperator } = LEGAL_PAGES[request.params.page];
      const shown = namesOperator ? [...sections, operatorSection(runBy)] : sections;
      const language = pageLanguage(request);
      return sendPage(reply, title, html`${shown.map(part => section(part, language))}`);
    },
  );
}

function section({ heading, paragraphs }: LegalSection, language: Language): Html {
  return html`<h2>${heading[language]}</h2>
    ${paragraphs.map(paragraph => html`<p>${paragraph[language]}</p>`)}`;
}
