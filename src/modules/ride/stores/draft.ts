import { create } from 'zustand';
import type { RideCode } from '@domain/booking/fleet';
import type { LocatedPoint, Stop } from '@domain/shared/places';

export type End = 'pickup' | 'dropoff';
export type ChosenPlace = Stop & Partial<LocatedPoint>;

export interface Draft {
  /** Null follows the rider's position. */
  pickup: ChosenPlace | null;
  dropoff: ChosenPlace | null;
  /** The pickup is the rider's position, held still so that the price does not move as they walk. */
  pickupIsHeld: boolean;
  serviceCode: RideCode | null;
  scheduledFor: number | null;
  note: string;
}

/** The ride being put together. */
export const useDraft = create<Draft>(() => ({
  pickup: null,
  dropoff: null,
  pickupIsHeld: false,
  serviceCode: null,
  scheduledFor: null,
  note: '',
}));

export function setEnd(end: End, place: ChosenPlace | null): void {
  useDraft.setState(end === 'pickup' ? { pickup: place, pickupIsHeld: false } : { dropoff: place });
}

/** A new trip keeps only what the rider typed: their own pickup and their note. */
export function startDraft(): void {
  useDraft.setState(({ pickup, pickupIsHeld, note }) => ({
    ...useDraft.getInitialState(),
    pickup: pickupIsHeld ? null : pickup,
    note,
  }));
}

export function clearDraft(): void {
  useDraft.setState(useDraft.getInitialState());
}
