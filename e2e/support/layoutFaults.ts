/** Runs in the page. Describes each control or text that a user could not fully see or tap. */
export function findLayoutFaults(): string[] {
  const TARGET = 44;
  const SLACK = 1.5;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio]';

  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = [...top.querySelectorAll('*')].filter(
    element => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const controls = shown.filter(element => element.matches(CONTROLS));
  const texts = shown.filter(
    element =>
      !element.closest('textarea, script') &&
      [...element.childNodes].some(node => node instanceof Text && node.data.trim()),
  );
  const parts = [...new Set([...controls, ...texts])];

  const name = element => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const box = element => element.getBoundingClientRect();
  const ancestors = ({ parentElement: parent }) => (parent ? [parent, ...ancestors(parent)] : []);
  const scrolls = element => getComputedStyle(element).overflowY === 'auto';
  const clips = element => getComputedStyle(element).overflowY !== 'visible';
  const isInline = element => getComputedStyle(element).display === 'inline';
  const scroller = element => ancestors(element).find(scrolls);
  const spills = (inner, outer, from, to) =>
    box(inner)[from] < box(outer)[from] - SLACK || box(inner)[to] > box(outer)[to] + SLACK;

  function isCutOff(element) {
    const frame = ancestors(element).find(parent => clips(parent) || parent.matches(CONTROLS));
    const overflows =
      !element.matches('input') && element.scrollWidth > element.clientWidth + SLACK;
    return (
      (texts.includes(element) && element.clientWidth > 0 && overflows) ||
      spills(element, document.body, 'left', 'right') ||
      (frame && spills(element, frame, 'left', 'right')) ||
      (frame && !scrolls(frame) && spills(element, frame, 'top', 'bottom'))
    );
  }

  /** What can be scrolled out from under a header or a floating button is not overlapped by it. */
  function overlap(a, b) {
    if (a.contains(b) || b.contains(a) || scroller(a) !== scroller(b)) return false;
    if ([a, b].every(isInline)) return false;
    const boxes = [a, b].map(box);
    const shared = (from, to) =>
      Math.min(...boxes.map(it => it[to])) - Math.max(...boxes.map(it => it[from]));
    return shared('left', 'right') > SLACK && shared('top', 'bottom') > SLACK;
  }

  const isSqueezed = area =>
    area.scrollHeight > area.clientHeight && area.clientHeight < 3 * TARGET;
  const isSmall = control => Math.min(box(control).width, box(control).height) < TARGET - 0.5;

  return [
    ...controls.filter(isSmall).map(control => `${name(control)} is too small to tap`),
    ...parts.filter(isCutOff).map(part => `${name(part)} is cut off`),
    ...parts.flatMap((a, index) =>
      parts.slice(index + 1).flatMap(b => (overlap(a, b) ? `${name(a)} overlaps ${name(b)}` : [])),
    ),
    ...[...new Set(parts.map(scroller))]
      .filter(area => area && isSqueezed(area))
      .map(area => `${name(area)} has too little room to scroll in`),
  ];
}
