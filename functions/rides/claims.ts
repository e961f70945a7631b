import type { Firestore } from 'firebase-admin/firestore';
import { SECOND } from '@domain/shared/time';
import type { Services } from '../core/services';

/** Longer than the card vendor's timeout, during which Confirm holds a claim. */
const CLAIM_TIMEOUT_MS = 15 * SECOND;

type ClaimTable = Map<string, { bookingId: string; expiresAt: number }>;

const claimTables = new WeakMap<Firestore, ClaimTable>();

/**
 * Marks, in this instance's memory, the one driver whom a booking is about to ask. Concurrent
 * searches then pick different drivers instead of contending for the nearest one's lock. It is only
 * an optimisation: `driverLocks` decides, also between instances.
 */
export class DriverClaim {
  private readonly claims: ClaimTable;
  private driverId: string | null = null;

  constructor(
    private readonly services: Pick<Services, 'db' | 'clock'>,
    readonly bookingId: string,
  ) {
    this.claims = claimTables.get(services.db) ?? new Map();
    claimTables.set(services.db, this.claims);
  }

  isClaimedByOther(driverId: string): boolean {
    const claim = this.claims.get(driverId);
    if (!claim || claim.bookingId === this.bookingId) return false;
    return claim.expiresAt > this.services.clock.now();
  }

  /** Moves this claim to `driverId`, unless another booking has claimed that driver. */
  tryAcquire(driverId: string): boolean {
    if (this.isClaimedByOther(driverId)) return false;
    this.release();
    this.driverId = driverId;
    const expiresAt = this.services.clock.now() + CLAIM_TIMEOUT_MS;
    this.claims.set(driverId, { bookingId: this.bookingId, expiresAt });
    return true;
  }

  release(): void {
    if (this.driverId && !this.isClaimedByOther(this.driverId)) this.claims.delete(this.driverId);
    this.driverId = null;
  }
}
