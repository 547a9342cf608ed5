const EMAIL = /\S{1,64}[@＠]\S+/g;
/** Tokens, image ids and signatures: long runs that no word or identifier of ours reaches. */
const SECRET = /[\w-]{32,}/g;
const COORDINATE = /\d+\.\d{2,}/g;

/** An error's message without what could be an e-mail address, a token or a position. */
export function redact(message: string): string {
  return message
    .replace(EMAIL, '[address]')
    .replace(SECRET, '[secret]')
    .replace(COORDINATE, '[number]');
}
