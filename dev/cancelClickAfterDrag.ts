const DRAG_DISTANCE = 10;

/** On a phone a drag cancels the press that it started on. A browser still sends the click. */
export function cancelClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isMouseClick = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isMouseClick && distance > DRAG_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
