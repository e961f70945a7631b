import { createHash } from 'node:crypto';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { CommandError } from '@domain/errors';
import { MINUTE } from '@domain/shared/time';
import type { Services } from './services';
import { transact, type WriteContext } from './transact';

/** `limits/{key}`: the time of each recent use. */
const counterSchema = z.object({ turns: z.array(z.number()).default([]) });

export interface RateLimit {
  max: number;
  windowMs: number;
}

/**
 * Counts calls by the minute in this instance's memory, so that a flood is refused without a read.
 * What costs money or sends mail also has a stored limit, which all instances share.
 */
export function createBurstLimiter(): (key: string, perMinute: number, now: number) => void {
  const calls = new Map<string, number>();
  let countingSince = 0;
  return (key, perMinute, now) => {
    if (Math.abs(now - countingSince) >= MINUTE) {
      calls.clear();
      countingSince = now;
    }
    const count = (calls.get(key) ?? 0) + 1;
    if (count > perMinute) throw new CommandError('rate_limited');
    calls.set(key, count);
  };
}

/** The key is hashed, since it may hold an email address. */
export function limitRef(db: Firestore, key: string): DocumentReference {
  return db.doc(`limits/${createHash('sha256').update(key).digest('hex')}`);
}

/** Counts one use against a stored limit, whose document the transaction has read. */
export function recordRateLimitUse(
  { tx, now }: WriteContext,
  counter: DocumentSnapshot,
  limit: RateLimit,
): void {
  const earlier = counterSchema.parse(counter.data() ?? {}).turns;
  const recent = earlier.filter(at => now - at < limit.windowMs);
  if (recent.length >= limit.max) throw new CommandError('rate_limited');
  tx.set(counter.ref, { turns: [...recent, now], deleteAt: new Date(now + limit.windowMs) });
}

/** Counts one use against a stored limit, or refuses with `rate_limited`. */
export function consumeRateLimit(services: Services, key: string, limit: RateLimit): Promise<void> {
  return transact(services, async context =>
    recordRateLimitUse(context, await context.tx.get(limitRef(context.db, key)), limit),
  );
}
