/**
 * Runs in the page. Multiplies the size of every text by `scale` as it appears, as a phone's text
 * setting does, and honours the limits that `AppText` declares.
 */
export function scaleText(scale: number): void {
  const limits: Record<string, number> = {
    'text-scaling-moderate': 1.7,
    'text-scaling-limited': 1.3,
    'text-scaling-none': 1,
  };
  const scaledElements = new WeakSet<Element>();

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);

      const factor = Math.min(scale, limits[element.dataset.testid ?? ''] ?? scale);
      if (factor === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
