import { setTimeout as pause } from 'node:timers/promises';
import { doc, getDoc } from 'firebase/firestore';
import { isLiveRide, type Ride } from '@domain/booking/booking';
import { errorCodeOf, type ErrorCode } from '@domain/errors';
import { driverStatusSchema } from '@domain/ride/driverStatus';
import { decodePath, type Point } from '@domain/shared/geometry';
import type { Offer } from '@domain/ride/offer';
import { listLegs } from '@domain/ride/stops';
import { SECOND } from '@domain/shared/time';
import {
  listenToJobs,
  listenToOffers,
  writeDriverOffline,
  writeDriverStatus,
} from '@/modules/driver/queries';
import { serverNow } from '@/services/serverClock';
import type { FleetDriver } from '../sample/fleet';
import { openSession, type Session } from '../session';
import { shouldReserve, type PreorderFeed } from './preorders';
import { stepsAlong, stepsLeft, type Pose } from './route';

/** A driver does one thing a beat: take an offer, move a step or press a button. */
const BEAT = 2 * SECOND;
const IDLE_REPORT = 10 * SECOND;
const BOARDING_BEATS = 4;
const SPEED_UP = 10;
/** However near or far, a leg is long enough to watch and short enough to wait for. */
const LEG_BEATS = { least: 8, approach: 15, trip: 60 };
/** The outcomes of a race with the rider, the server or another driver. */
const EXPECTED_ERROR_CODES: ErrorCode[] = [
  'offer_gone',
  'wrong_state',
  'already_reserved',
  'reservation_overlap',
  'too_many_reservations',
];

/** The poses that are left before the driver takes the ride's next step. */
function planPoses(ride: Ride, pose: Pose): Pose[] {
  function planLeg(path: Point[], realMs: number, maxBeats: number): Pose[] {
    const beats = Math.min(Math.max(realMs / SPEED_UP / BEAT, LEG_BEATS.least), maxBeats);
    return stepsLeft(stepsAlong(path, Math.round(beats)), pose);
  }
  const { state, approach } = ride;
  if (state === 'driver_arriving' && approach) {
    return planLeg(
      decodePath(approach.path),
      approach.etaAt - approach.acceptedAt,
      LEG_BEATS.approach,
    );
  }
  const legs = listLegs(ride);
  const leg = legs[ride.passedStopCount];
  if (state === 'in_progress' && leg) {
    return planLeg(leg.path, leg.durationS * SECOND, LEG_BEATS.trip / legs.length);
  }
  return state === 'arrived' ? Array<Pose>(BOARDING_BEATS).fill(pose) : [];
}

function pressNextButton({ call }: Session, ride: Ride, { lat, lng }: Pose): Promise<unknown> {
  const bookingId = ride.id;
  const atPickup = { bookingId, position: { lat, lng }, confirmedFar: true };
  if (ride.state === 'accepted') return call('markOnTheWay', { bookingId });
  if (ride.state === 'driver_arriving') return call('markArrived', atPickup);
  if (ride.state === 'arrived') return call('startTrip', atPickup);
  const stop = ride.stops[ride.passedStopCount];
  if (stop) return call('passStop', { bookingId, stopIndex: ride.passedStopCount, stop });
  // A sped-up drive is no believable track. Without one, reaching the destination costs the quote.
  return call('completeTrip', { bookingId, track: [], position: ride.dropoff });
}

async function fetchLastPose({ firebase }: Session, { uid, rank }: FleetDriver): Promise<Pose> {
  const status = await getDoc(doc(firebase.db, 'driverStatus', uid));
  const { lat, lng, heading } = driverStatusSchema.safeParse(status.data()).data ?? {
    ...rank,
    heading: 0,
  };
  return { lat, lng, heading };
}

/** Works until `signal` aborts. Every step follows from the booking, so a restart loses nothing. */
export async function workShift(
  driver: FleetDriver,
  preorders: PreorderFeed,
  signal: AbortSignal,
): Promise<void> {
  const { uid, vehicle, rank } = driver;
  const session = await openSession(driver);
  let pose = await fetchLastPose(session, driver);
  let reportedAt = 0;
  let plan = { stage: '', poses: [] as Pose[] };
  let offer: Offer | undefined;
  /** For each pre-order, its `updatedAt` when this driver last tried to reserve it. */
  const attemptedVersions = new Map<string, number>();
  /** Undefined until the server has been heard. */
  let job: Ride | null | undefined;

  const stopOffers = listenToOffers(session.firebase, uid, {
    onData: offers => ([offer] = offers),
  });
  const stopJobs = listenToJobs(session.firebase, uid, {
    onData: jobs => (job = jobs.find(isLiveRide) ?? null),
  });

  function reportPose(next: Pose): Promise<void> {
    pose = next;
    reportedAt = serverNow();
    const shift = {
      driverId: uid,
      online: true,
      vehicleId: vehicle.id,
      serviceCode: vehicle.serviceCode,
    };
    return writeDriverStatus(session.firebase, { ...shift, ...pose, updatedAt: reportedAt });
  }

  function drive(ride: Ride): Promise<unknown> {
    const stage = `${ride.id} ${ride.state} ${ride.passedStopCount} ${ride.changeCount}`;
    if (plan.stage !== stage) plan = { stage, poses: planPoses(ride, pose) };
    const next = plan.poses.shift();
    return next ? reportPose(next) : pressNextButton(session, ride, pose);
  }

  async function reserveNextRide(): Promise<void> {
    const ride = preorders
      .getRides()
      .filter(({ id, updatedAt }) => attemptedVersions.get(id) !== updatedAt)
      .find(candidate => shouldReserve(driver, candidate, serverNow()));
    if (!ride) return;
    attemptedVersions.set(ride.id, ride.updatedAt);
    await session.call('reserveRide', { bookingId: ride.id, vehicleId: vehicle.id });
  }

  async function act(): Promise<void> {
    const reportIsDue = Math.abs(serverNow() - reportedAt) >= IDLE_REPORT;
    if (job) await drive(job);
    else if (offer) await session.call('acceptOffer', { offerId: offer.id });
    else if (job === null && reportIsDue) await reportPose({ ...rank, heading: 0 });
    await reserveNextRide();
  }

  while (!signal.aborted) {
    await act().catch((error: unknown) => {
      if (EXPECTED_ERROR_CODES.includes(errorCodeOf(error))) return;
      console.warn(`The simulated driver ${uid} will try again. ${String(error)}`);
    });
    await pause(BEAT);
  }
  stopOffers();
  stopJobs();
  await writeDriverOffline(session.firebase, uid);
  await session.close();
}
