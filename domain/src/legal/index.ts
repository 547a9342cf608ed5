import { CONTACT } from './contact';
import { CREDITS } from './credits';
import type { LegalPage } from './page';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

export { operatorSection } from './contact';
export * from './deletion';
export type * from './page';

export const LEGAL_PAGE_NAMES = ['terms', 'privacy', 'contact', 'credits'] as const;
export type LegalPageName = (typeof LEGAL_PAGE_NAMES)[number];

export const LEGAL_PAGES: Record<LegalPageName, LegalPage> = {
  terms: TERMS,
  privacy: PRIVACY,
  contact: CONTACT,
  credits: CREDITS,
};
