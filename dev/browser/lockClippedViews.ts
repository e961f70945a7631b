/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused child, which would displace
 * the whole bottom sheet. A native view never does, so this resets such scrolling.
 */
export function lockClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
}
