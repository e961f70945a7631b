import { isPositionDue, type POSITION_INTERVAL_MS } from '@domain/ride/driverStatus';
import type { TrackPoint } from '@domain/ride/track';

export type Activity = keyof typeof POSITION_INTERVAL_MS;

interface SenderOptions<Position> {
  activity: Activity;
  getLatest(): Position | null;
  /** Calls `listener` after each fix, until the returned function is called. */
  subscribe(listener: () => void): () => void;
  write(position: Position): Promise<void>;
  onResult(isAccepted: boolean): void;
}

// Shared by all senders, since a write outlives the sender that started it.
let lastWrite: Promise<unknown> = Promise.resolve();

/**
 * Writes each position that is due, until the returned function is called. Only one write is in
 * flight: Firestore would queue the rest while offline, and replay a trail of old positions.
 */
export function sendPositions<Position extends TrackPoint>({
  activity,
  getLatest,
  subscribe,
  write,
  onResult,
}: SenderOptions<Position>): () => void {
  let written: Position | null = null;
  let isAwaitingWrite = true;
  let isStopped = false;

  function sendIfDue(): void {
    const position = getLatest();
    if (isAwaitingWrite || !position || !isPositionDue(written, position, activity)) return;
    written = position;
    isAwaitingWrite = true;
    lastWrite = write(position).then(
      () => finishWrite(true),
      () => finishWrite(false),
    );
  }

  function finishWrite(isAccepted: boolean): void {
    if (!isStopped) onResult(isAccepted);
    resumeSending();
  }

  function resumeSending(): void {
    isAwaitingWrite = false;
    if (!isStopped) sendIfDue();
  }

  const unsubscribe = subscribe(sendIfDue);
  void lastWrite.then(resumeSending);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
