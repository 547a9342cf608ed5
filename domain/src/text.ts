const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;
// Controls other than tab and line feed, and halves of surrogate pairs: databases mangle both.
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

/** The form in which free text is counted and stored. Text with nothing to see is empty. */
export function cleanText(text: string): string {
  const cleaned = text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').normalize('NFC').trim();
  return VISIBLE.test(cleaned) ? cleaned : '';
}

/** A character is a Unicode code point of the cleaned text. */
export function countCharacters(text: string): number {
  return Array.from(cleanText(text)).length;
}

/** Folds full-width and half-width forms and trims, for names, addresses and codes. */
export function foldWidth(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Two account names, or two e-mail addresses, are the same when their keys are. */
export function identityKey(text: string): string {
  return foldWidth(text).toLowerCase();
}
