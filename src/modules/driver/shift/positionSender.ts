import { SECOND } from '@domain/shared/time';

export const SEND_EVERY_MS = { onJob: 2 * SECOND, idle: 10 * SECOND };

/** How soon to look again while there is nothing new to send. */
const LOOK_AGAIN_MS = 250;

interface Setup<Position> {
  everyMs: number;
  latest(): Position | null;
  write(position: Position): Promise<void>;
  onAnswer(accepted: boolean): void;
}

// Shared by all senders, since a write outlives the sender that started it.
let inFlight = false;

/**
 * Sends the newest position at a steady pace, until the returned function is called. Only one write
 * is in flight: Firestore would queue the rest while offline, and replay a trail of old positions.
 */
export function sendPositions<Position extends { at: number }>({
  everyMs,
  latest,
  write,
  onAnswer,
}: Setup<Position>): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let sentAt: number | undefined;
  let stopped = false;

  function answered(accepted: boolean): void {
    inFlight = false;
    if (!stopped) onAnswer(accepted);
  }

  function tick(): void {
    const position = latest();
    const ready = position !== null && position.at !== sentAt && !inFlight;
    timer = setTimeout(tick, ready ? everyMs : LOOK_AGAIN_MS);
    if (!ready) return;
    inFlight = true;
    sentAt = position.at;
    write(position).then(
      () => answered(true),
      () => answered(false),
    );
  }

  tick();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
