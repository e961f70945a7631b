/** A countdown never stops changing, and a slow machine draws few frames between its ticks. */
const TIMEOUT_MS = 5000;

/** react-native-web calls `onLayout` from a timer set during the frame, so this waits for two. */
function waitForFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(() => setTimeout(resolve))));
}

/** Resolves after `frameCount` consecutive frames without a DOM mutation, or at the timeout. */
export async function waitForStableLayout(frameCount: number): Promise<void> {
  let hasMutated = false;
  const observer = new MutationObserver(() => {
    hasMutated = true;
  });
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });

  const deadline = performance.now() + TIMEOUT_MS;
  let stableFrameCount = 0;
  while (stableFrameCount < frameCount && performance.now() < deadline) {
    hasMutated = false;
    await waitForFrame();
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled([
      document.fonts.ready,
      ...finiteAnimations.map(animation => animation.finished),
    ]);
    stableFrameCount = hasMutated ? 0 : stableFrameCount + 1;
  }
  observer.disconnect();
}
