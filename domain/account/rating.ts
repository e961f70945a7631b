import { z } from 'zod';
import type { Booking } from '../booking/booking';
import type { ErrorCode } from '../errors';
import { idSchema } from '../shared/fields';
import { DAY, instantSchema } from '../shared/time';

export const RATING_TAGS = ['clean', 'on_time', 'friendly', 'scenic'] as const;
export const MAX_COMMENT_LENGTH = 500;
export const RATING_PERIOD_DAYS = 7;
const RATINGS_COUNTED = 100;
const RATINGS_BEFORE_SHOWN = 5;

/** `ratings/{bookingId}` */
export const ratingSchema = z.object({
  bookingId: idSchema,
  riderId: idSchema,
  driverId: idSchema,
  stars: z.int().min(1).max(5),
  tags: z
    .array(z.enum(RATING_TAGS))
    .max(RATING_TAGS.length)
    .overwrite(tags => [...new Set(tags)]),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
  createdAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

type RatingContent = Pick<Rating, 'stars' | 'tags' | 'comment'>;

/** The order of the tags does not matter. */
export function isSameRating(a: RatingContent, b: RatingContent): boolean {
  const hasSameTags = RATING_TAGS.every(tag => a.tags.includes(tag) === b.tags.includes(tag));
  return a.stars === b.stars && a.comment === b.comment && hasSameTags;
}

/** Why the rider cannot rate a booking now, or null if they can. */
export function refusalOfRating(
  booking: Pick<Booking, 'state' | 'isRated' | 'endedAt'>,
  now: number,
): ErrorCode | null {
  if (booking.state !== 'completed' || booking.endedAt === null) return 'wrong_state';
  if (booking.isRated) return 'already_rated';
  return now > booking.endedAt + RATING_PERIOD_DAYS * DAY ? 'rating_closed' : null;
}

/** The stars that count towards a driver's rating, oldest first, after one more is given. */
export function withStars(counted: readonly number[], stars: number): number[] {
  return [...counted, stars].slice(-RATINGS_COUNTED);
}

/** The mean to one decimal, or null for a driver who is "New". */
export function shownRating(counted: readonly number[]): number | null {
  if (counted.length < RATINGS_BEFORE_SHOWN) return null;
  const sum = counted.reduce((total, stars) => total + stars, 0);
  return Math.round((sum * 10) / counted.length) / 10;
}
