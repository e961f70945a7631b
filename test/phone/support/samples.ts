import { RIDE_TARIFFS } from '../../../dev/sample/tariffs';
import { sampleVehicle } from '../../../dev/sample/vehicles';
import { bookingSchema } from '@domain/booking/booking';
import { calculateRideFare } from '@domain/booking/fare';
import { encodePath } from '@domain/shared/geometry';
import { EMAIL, UID } from './backend';

export const settings = {
  FIREBASE_API_KEY: 'sample',
  FIREBASE_PROJECT_ID: 'demo-fjordvei',
  FIREBASE_APP_ID: 'sample',
  OPERATOR_NAME: 'Sample AS',
  OPERATOR_PHONE: '+47 20 00 00 00',
  OPERATOR_EMAIL: 'help@fjordvei.test',
};

export const user = {
  authSubject: UID,
  name: 'Kari Sample',
  phone: '+4740000000',
  email: EMAIL,
  receiptEmail: EMAIL,
  roles: ['rider', 'driver'],
  textScale: 1,
  language: 'en',
  createdAt: 1,
};

export const pickup = { label: 'Aker Brygge', lat: 59.9106, lng: 10.7277 };
const dropoff = { label: 'Grünerløkka', lat: 59.923, lng: 10.757 };
const trip = {
  serviceCode: 'taxi',
  pickup,
  dropoff,
  path: encodePath([pickup, dropoff]),
  estimated: true,
};
const measures = { distanceM: 8_000, durationS: 780 };
const fare = calculateRideFare(RIDE_TARIFFS.taxi, measures);

export const taxiOption = { ...trip, ...measures, fare, available: true, capacity: 4, etaS: 180 };

/** Every field that is not named here has its default, or else is null. */
export function ride({ state, riderId = UID, driverId = 'ola' }) {
  const [rideSchema] = bookingSchema.options;
  const requiredFields = Object.entries(rideSchema.shape).filter(
    ([, schema]) => !schema.safeParse(undefined).success,
  );
  const now = Date.now();
  const vehicle = sampleVehicle(driverId, 'taxi', 1);
  return rideSchema.parse({
    ...Object.fromEntries(requiredFields.map(([name]) => [name, null])),
    ...trip,
    id: 'ride',
    kind: 'ride',
    state,
    riderId,
    driverId,
    visibleToDriver: driverId,
    isRated: false,
    rider: user,
    driver: { name: 'Ola Sample', phone: '+4740000001', photoUrl: '', rating: 4.8 },
    vehicle,
    vehicleId: vehicle.id,
    search: { startedAt: now, askedDriverIds: [] },
    approach: { acceptedAt: now, etaAt: now + 180_000, path: trip.path, estimated: true },
    estDistanceM: measures.distanceM,
    estDurationS: measures.durationS,
    tariff: RIDE_TARIFFS.taxi,
    quoteOre: fare.totalOre,
    fareLines: fare.lines,
    paymentMethodId: 'card',
    paymentIntentId: 'hold',
    paymentStatus: 'held',
    dueOre: 0,
    note: '',
    createdAt: now,
    updatedAt: now,
    ...(state === 'completed' && { finalOre: fare.totalOre, endedAt: now, paymentStatus: 'paid' }),
  });
}
