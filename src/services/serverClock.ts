import { MINUTE } from '@domain/shared/time';

let best = { offsetMs: 0, uncertaintyMs: Infinity, at: 0 };
const listeners = new Set<() => void>();

/** The server's time. Use it for every limit and countdown, as the device's clock may be wrong. */
export function serverNow(): number {
  return toServerTime(Date.now());
}

export function toServerTime(deviceTime: number): number {
  return deviceTime + best.offsetMs;
}

/**
 * Learns from a reply that the server stamped between `sentAt` and now. A slow reply says little,
 * so it replaces a sharper reading only when that one is old or cannot be true any more.
 */
export function noteServerTime(now: number, sentAt: number): void {
  const at = Date.now();
  const uncertaintyMs = (at - sentAt) / 2;
  const offsetMs = Math.round(now - at + Math.min(uncertaintyMs, 250));
  const contradicted = serverNow() < now - 1000 || sentAt + best.offsetMs > now + 1000;
  if (contradicted || uncertaintyMs <= best.uncertaintyMs || at - best.at > 10 * MINUTE) {
    best = { offsetMs, uncertaintyMs, at };
  }
  if (contradicted) listeners.forEach(listener => listener());
}

/** Uses an offset from an earlier run until the server has replied. */
export function restoreClockOffset(offsetMs: number): void {
  if (best.uncertaintyMs === Infinity) best = { ...best, offsetMs };
}

/** Calls the listener when the server's time turns out to be other than was thought. */
export function onClockCorrected(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
