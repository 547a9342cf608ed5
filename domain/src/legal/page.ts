import type { Localised } from '../language';

export interface LegalSection {
  heading: Localised;
  paragraphs: Localised[];
}

/** A legal page is plain text, so the app and the web can each lay it out in their own way. */
export interface LegalPage {
  title: Localised;
  sections: LegalSection[];
  /** Whether the page ends with the operator's name and contact, which are server settings. */
  namesOperator: boolean;
}
