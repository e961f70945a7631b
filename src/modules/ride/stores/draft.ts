import { create } from 'zustand';
import type { Draft } from '../planning/draft';
import type { Waypoint } from '../planning/waypoint';

interface DraftState {
  /** What the Service Picker shows. */
  draft: Draft | null;
  /** The pickup that Home shows, if the rider has chosen one. Null follows their position. */
  homePickup: Waypoint | null;
}

export const useDraft = create<DraftState>(() => ({ draft: null, homePickup: null }));

export function updateDraft(change: Partial<Draft>): void {
  useDraft.setState(({ draft }) => ({ draft: draft && { ...draft, ...change } }));
}

export function setHomePickup(homePickup: Waypoint | null): void {
  useDraft.setState({ homePickup });
}

export function clearDraft(): void {
  useDraft.setState(useDraft.getInitialState());
}
