import escapeHtml from 'escape-html';

/** Markup that is safe to send as it is. */
export class Html {
  constructor(readonly source: string) {}
}

type Part = string | Html | Part[] | false | undefined;

/** A template in which every string is text. Only the result of another `html` is markup. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({ raw: literals }, ...parts.map(render)));
}

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  return part instanceof Html ? part.source : escapeHtml(part || '');
}
