import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { CommandError } from '@domain/errors';
import { shifted } from '@domain/shared/geometry';
import { MINUTE } from '@domain/shared/time';
import { startOutbox, useOutbox } from '@/services/outbox';
import { useDriver, useDriverSignals } from '../store';
import { captureTripEnd, completeTrip, passStop, recordFix, takePickupStep } from './actions';
import { getLiveJob } from './liveJob';
import { driverOutboxHandlers } from './outboxHandlers';
import { getNextWaypoint } from './steps';
import { getTrack, storedTracks } from './storedTracks';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getAllKeys: async () => [], getItem: async () => null, setItem: async () => {} },
}));

const pickup = { lat: 60, lng: 10 };
const stops = [shifted(pickup, 1000, 0), shifted(pickup, 2000, 0)];
const dropoff = shifted(pickup, 3000, 0);
const RIDE = {
  id: 'ride',
  kind: 'ride',
  state: 'driver_arriving',
  pickup,
  stops,
  dropoff,
  passedStopCount: 0,
  reachedPickupAt: null,
  startedAt: null,
};

beforeEach(async () => {
  vi.useFakeTimers({ now: 0 });
  [useOutbox, useDriver, storedTracks].forEach(store => store.close());
  await storedTracks.open('');
  useDriver.setState({ job: RIDE });
});
afterEach(() => void vi.useRealTimers());

const getQueuedNames = () => useOutbox.getState().entries.map(({ name }) => name);

function startTrip() {
  takePickupStep('markArrived', pickup);
  takePickupStep('startTrip', pickup);
}

/** Reports a fix at `point`, one minute later. */
function moveTo(point) {
  vi.advanceTimersByTime(MINUTE);
  const fix = { ...point, heading: 0, accuracyM: 5, at: Date.now() };
  useDriverSignals.setState({ position: fix });
  recordFix(fix);
}

async function drainOutbox(sendCommand = async () => null) {
  onTestFinished(startOutbox(sendCommand, driverOutboxHandlers));
  await vi.advanceTimersByTimeAsync(0);
  expect(getQueuedNames()).toEqual([]);
}

it('queues the steps in order, each with its own time and position', () => {
  const doorstep = shifted(pickup, 40, 0);
  takePickupStep('markArrived', pickup);
  moveTo(doorstep);
  takePickupStep('startTrip', doorstep);
  moveTo(dropoff);
  completeTrip(captureTripEnd('ride'), 'diversion');

  expect(useOutbox.getState().entries).toMatchObject([
    { queue: 'ride', name: 'markArrived', input: { at: 0, position: pickup } },
    { queue: 'ride', name: 'startTrip', input: { at: MINUTE, position: doorstep } },
    {
      queue: 'ride',
      name: 'completeTrip',
      input: { at: 2 * MINUTE, position: dropoff, detourReason: 'diversion' },
    },
  ]);
});

it('queues each step once after a double tap', () => {
  const taps = [
    () => takePickupStep('markArrived', pickup),
    () => takePickupStep('startTrip', pickup),
    () => passStop(0),
    () => completeTrip(captureTripEnd('ride'), null),
  ];
  for (const tap of taps.flatMap(action => [action, action])) tap();
  expect(getQueuedNames()).toEqual(['markArrived', 'startTrip', 'passStop', 'completeTrip']);
});

it('records the track from an unsent Started to an unsent Completed', () => {
  moveTo(pickup);
  startTrip();
  moveTo(stops[0]);
  completeTrip(captureTripEnd('ride'), null);
  moveTo(stops[1]);
  expect(getTrack('ride')).toMatchObject([stops[0]]);
});

it('ends the trip with no position when the last fix is old', () => {
  moveTo(stops[0]);
  vi.advanceTimersByTime(MINUTE);
  expect(captureTripEnd('ride').position).toBeNull();
});

it('starts no wait for an Arrived that is far from the pickup', () => {
  takePickupStep('markArrived', shifted(pickup, 301, 0));
  expect(getLiveJob()).toMatchObject({ state: 'arrived', reachedPickupAt: null });
});

it('leads from stop to stop, and then to the destination', () => {
  startTrip();
  expect(getNextWaypoint(getLiveJob())).toBe(stops[0]);
  passStop(0);
  expect(getNextWaypoint(getLiveJob())).toBe(stops[1]);
  passStop(1);
  expect(getNextWaypoint(getLiveJob())).toBe(dropoff);
});

it('does not count a stop as passed once the rider has replaced it', () => {
  const newStop = shifted(pickup, 0, 1000);
  startTrip();
  passStop(0);
  useDriver.setState({ job: { ...RIDE, stops: [newStop] } });
  expect(getNextWaypoint(getLiveJob())).toBe(newStop);
});

it('keeps a sent step when an older snapshot follows its reply', async () => {
  startTrip();
  await drainOutbox();
  useDriver.setState({ job: { ...RIDE, state: 'arrived' } });
  expect(getLiveJob().state).toBe('in_progress');
});

it('undoes a refused step, and keeps it to be shown', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  takePickupStep('markArrived', pickup);
  await drainOutbox(() => Promise.reject(new CommandError('wrong_state')));

  expect(getLiveJob().state).toBe('driver_arriving');
  expect(useDriver.getState().refusedSteps).toEqual([
    { name: 'markArrived', errorCode: 'wrong_state' },
  ]);
});
