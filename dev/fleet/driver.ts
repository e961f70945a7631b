import { setTimeout as pause } from 'node:timers/promises';
import { doc, getDoc } from 'firebase/firestore';
import { isLiveRide, type Ride } from '@domain/booking/booking';
import { errorCodeOf } from '@domain/errors';
import { decodePath } from '@domain/shared/geometry';
import type { Offer } from '@domain/ride/offer';
import { SECOND } from '@domain/shared/time';
import { listenToJobs, listenToOffers, writeDriverStatus } from '@/modules/driver/queries';
import { serverNow } from '@/services/serverClock';
import type { FleetDriver } from '../sample/fleet';
import { openSession, type Session } from '../session';
import { stepsAlong, stepsLeft, type Pose } from './route';

/** A driver does one thing a beat: take an offer, move a step or press a button. */
const BEAT = 2 * SECOND;
const IDLE_REPORT = 10 * SECOND;
const BOARDING_BEATS = 4;
const SPEED_UP = 10;
/** However near or far, a leg is long enough to watch and short enough to wait for. */
const LEG_BEATS = { least: 8, approach: 15, trip: 60 };

/** The poses that are left before the driver takes the ride out of its present state. */
function planFor(ride: Ride, pose: Pose): Pose[] {
  function leg(path: string, realMs: number, mostBeats: number): Pose[] {
    const beats = Math.min(Math.max(realMs / SPEED_UP / BEAT, LEG_BEATS.least), mostBeats);
    return stepsLeft(stepsAlong(decodePath(path), Math.round(beats)), pose);
  }
  const { state, approach } = ride;
  if (state === 'driver_arriving' && approach) {
    return leg(approach.path, approach.etaAt - approach.acceptedAt, LEG_BEATS.approach);
  }
  if (state === 'in_progress') return leg(ride.path, ride.estDurationS * SECOND, LEG_BEATS.trip);
  return state === 'arrived' ? Array<Pose>(BOARDING_BEATS).fill(pose) : [];
}

function pressNextButton({ call }: Session, ride: Ride, { lat, lng }: Pose): Promise<unknown> {
  const bookingId = ride.id;
  const atPickup = { bookingId, position: { lat, lng }, confirmedFar: true };
  if (ride.state === 'accepted') return call('markOnTheWay', { bookingId });
  if (ride.state === 'driver_arriving') return call('markArrived', atPickup);
  if (ride.state === 'arrived') return call('startTrip', atPickup);
  // A sped-up drive is no believable track, and without a track the fare is the quote.
  return call('completeTrip', { bookingId, track: [] });
}

async function lastPose({ firebase }: Session, { uid, rank }: FleetDriver): Promise<Pose> {
  const status = await getDoc(doc(firebase.db, 'driverStatus', uid));
  const { lat, lng, heading } = (status.data() as Pose | undefined) ?? { ...rank, heading: 0 };
  return { lat, lng, heading };
}

/** Works until `signal` aborts. Every step follows from the booking, so a restart loses nothing. */
export async function workShift(driver: FleetDriver, signal: AbortSignal): Promise<void> {
  const { uid, vehicle, rank } = driver;
  const session = await openSession(driver);
  let pose = await lastPose(session, driver);
  let reportedAt = 0;
  let plan = { stage: '', poses: [] as Pose[] };
  let offer: Offer | undefined;
  /** Undefined until the server has been heard. */
  let job: Ride | null | undefined;

  const stopOffers = listenToOffers(session.firebase, uid, {
    onData: offers => ([offer] = offers),
  });
  const stopJobs = listenToJobs(session.firebase, uid, {
    onData: jobs => (job = jobs.find(isLiveRide) ?? null),
  });

  function report(next: Pose, online = true): Promise<void> {
    pose = next;
    reportedAt = serverNow();
    const shift = {
      driverId: uid,
      online,
      vehicleId: vehicle.id,
      serviceCode: vehicle.serviceCode,
    };
    return writeDriverStatus(session.firebase, { ...shift, ...pose, updatedAt: reportedAt });
  }

  function drive(ride: Ride): Promise<unknown> {
    const stage = `${ride.id} ${ride.state}`;
    if (plan.stage !== stage) plan = { stage, poses: planFor(ride, pose) };
    const next = plan.poses.shift();
    return next ? report(next) : pressNextButton(session, ride, pose);
  }

  async function act(): Promise<void> {
    const reportIsDue = Math.abs(serverNow() - reportedAt) >= IDLE_REPORT;
    if (job) await drive(job);
    else if (offer) await session.call('acceptOffer', { offerId: offer.id });
    else if (job === null && reportIsDue) await report({ ...rank, heading: 0 });
  }

  while (!signal.aborted) {
    await act().catch((error: unknown) => {
      const overtaken = ['offer_gone', 'wrong_state'].includes(errorCodeOf(error));
      if (!overtaken) console.warn(`The simulated driver ${uid} will try again. ${String(error)}`);
    });
    await pause(BEAT);
  }
  stopOffers();
  stopJobs();
  await report(pose, false);
  await session.close();
}
