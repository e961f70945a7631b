import { z } from 'zod';
import { idSchema } from '../shared/fields';
import { serviceCodeSchema } from '../booking/fleet';
import { norwegianClock } from '../shared/time';
import { localizedTextSchema } from './details';
import { seasonSchema } from './season';

const MINUTES_A_DAY = 24 * 60;

/** "8:00", "08.00" and "08:00" all become "08:00". */
const clockTimeSchema = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3])[:.][0-5]\d|24[:.]00)$/, 'Expected a time such as 08:00')
  .overwrite(time => time.replace('.', ':').padStart(5, '0'));

/** Norwegian time, every day. A closing time before the opening time is on the next day. */
const openingHoursSchema = z.object({ opens: clockTimeSchema, closes: clockTimeSchema });
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** One axis of Norway's bounding box, which rejects a swapped latitude and longitude. */
function createDegreesSchema(min: number, max: number): z.ZodNumber {
  const message = `Expected ${min} to ${max} degrees, as in Norway`;
  return z.number().min(min, message).max(max, message);
}

/** `rentalStations/{id}`, typed by the operator. Without opening hours or a season it never closes. */
export const stationSchema = z.object({
  id: idSchema,
  lat: createDegreesSchema(57, 72),
  lng: createDegreesSchema(4, 32),
  name: z.string().trim().min(1).max(160),
  town: z.string().trim().default(''),
  serviceCodes: z.array(serviceCodeSchema),
  openingHours: openingHoursSchema.nullable().default(null),
  season: seasonSchema.nullable().default(null),
  /** The way to the meeting point. */
  directions: localizedTextSchema,
  /** Local rules, such as permitted waters and the weather policy. */
  rules: localizedTextSchema,
  active: z.boolean().default(true),
});
export type Station = z.infer<typeof stationSchema>;

export type OpeningTimes = Pick<Station, 'openingHours' | 'season'>;
export const ALWAYS_OPEN: OpeningTimes = { openingHours: null, season: null };

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Negative once the station has closed, and zero at closing time. */
function minutesToClosing(hours: OpeningHours | null, instant: number): number {
  if (!hours) return Infinity;
  const sinceOpening = (minutes: number): number =>
    (minutes - minutesOf(hours.opens) + MINUTES_A_DAY) % MINUTES_A_DAY;
  const openFor = sinceOpening(minutesOf(hours.closes)) || MINUTES_A_DAY;
  const clock = norwegianClock(instant);
  return openFor - sinceOpening(clock.hour() * 60 + clock.minute());
}

export function handsOutAt(hours: OpeningHours | null, instant: number): boolean {
  return minutesToClosing(hours, instant) > 0;
}

/** A vehicle may come back at closing time, though none goes out then. */
export function takesBackAt(hours: OpeningHours | null, instant: number): boolean {
  return minutesToClosing(hours, instant) >= 0;
}
