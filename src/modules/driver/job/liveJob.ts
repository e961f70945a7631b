import { useMemo } from 'react';
import type { Ride } from '@domain/booking/booking';
import { useOutbox, type OutboxEntry } from '@/services/outbox';
import { liveJob } from '../shift/choices';
import { useDriver } from '../store';
import { applySteps, parseSteps, type JobStep, type LiveJob } from './steps';

function buildLiveJob(
  ride: Ride | null,
  sentSteps: readonly JobStep[],
  outboxEntries: readonly OutboxEntry[],
): LiveJob | null {
  return ride && applySteps(ride, [...sentSteps, ...parseSteps(outboxEntries)]);
}

export function getLiveJob(): LiveJob | null {
  const driver = useDriver.getState();
  return buildLiveJob(liveJob(driver), driver.sentSteps, useOutbox.getState().entries);
}

export function useLiveJob(): LiveJob | null {
  const ride = useDriver(liveJob);
  const sentSteps = useDriver(driver => driver.sentSteps);
  const entries = useOutbox(outbox => outbox.entries);
  return useMemo(() => buildLiveJob(ride, sentSteps, entries), [ride, sentSteps, entries]);
}
