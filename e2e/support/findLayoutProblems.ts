/** Runs in the page. Returns a description of each defect in the screen that is on top. */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const problems: string[] = [];

  function selectVisibleElements(selector: string): HTMLElement[] {
    return [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  }

  function reportProblem(problem: string, element: HTMLElement): void {
    problems.push(`${problem}: ${(element.ariaLabel ?? element.textContent ?? '').slice(0, 60)}`);
  }

  /** Whether an ancestor that cannot scroll to `element` cuts it off. */
  function isClipped(element: HTMLElement): boolean {
    const box = element.getBoundingClientRect();
    let canScrollVertically = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      if (overflowX === 'auto') return false;
      canScrollVertically ||= overflowY === 'auto';
      const exceedsX = box.left < frame.left - TOLERANCE || box.right > frame.right + TOLERANCE;
      const exceedsY = box.top < frame.top - TOLERANCE || box.bottom > frame.bottom + TOLERANCE;
      if (overflowX === 'hidden' && exceedsX) return true;
      if (overflowY === 'hidden' && exceedsY && !canScrollVertically) return true;
    }
    return box.left < -TOLERANCE || box.right > innerWidth + TOLERANCE;
  }

  /** Whether a word is too wide for its line and breaks in the middle. Addresses may. */
  function hasBrokenWord(element: HTMLElement): boolean {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.replace(/http\S+/g, (url) => ' '.repeat(url.length)).matchAll(/[a-z]+/gi)].some(
        ({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        },
      ),
    );
  }

  /** Whether another element is on top of `control` at each position that it scrolls to. */
  function isCovered(control: HTMLElement): boolean {
    return (['center', 'start'] as const).every((block) => {
      control.scrollIntoView({ block, inline: 'center' });
      const { x, y, width, height } = control.getBoundingClientRect();
      return !control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
  }

  if (document.documentElement.scrollWidth > innerWidth) problems.push('The page overflows');

  for (const text of selectVisibleElements('[dir=auto]:not(input)')) {
    if (isClipped(text) || text.scrollWidth > text.clientWidth + TOLERANCE)
      reportProblem('Cut off', text);
    if (hasBrokenWord(text)) reportProblem('Word broken across lines', text);
  }

  for (const control of selectVisibleElements('[role=button], [role=radio], [role=tab], input')) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE - 0.5)
      reportProblem('Target under 44 pt', control);
    if (!control.ariaLabel) reportProblem('No accessible name', control);
    if (control.ariaDisabled !== 'true' && isCovered(control))
      reportProblem('Unreachable', control);
  }

  return problems;
}
