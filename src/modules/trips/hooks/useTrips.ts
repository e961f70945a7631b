import { useInfiniteQuery } from '@tanstack/react-query';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { useServices } from '@/services/services';
import { fetchTripsBefore, TRIPS_PER_PAGE } from '../queries';
import { useBookings } from '@/modules/booking';
import { useRecentTrips } from '../store';
import { tripTime } from '../screens/status';

interface Trips {
  loaded: boolean;
  /** Soonest first. */
  upcoming: Booking[];
  /** Latest first. */
  past: Booking[];
  /** Null when the past has no further page. */
  more: { load: () => void; busy: boolean; error: Error | null } | null;
}

/** Where the next page starts. A page that is not full is the last. */
function cursorAfter(page: Booking[]): Booking | undefined {
  return page[TRIPS_PER_PAGE - 1];
}

export function useTrips(): Trips {
  const { firebase } = useServices();
  const known = useBookings(state => state.byId);
  const recent = useRecentTrips(state => state.recent);
  const cursor = cursorAfter(recent ?? []);

  const older = useInfiniteQuery({
    queryKey: ['olderTrips', cursor?.id],
    queryFn: ({ pageParam }) => (pageParam ? fetchTripsBefore(firebase, pageParam) : []),
    initialPageParam: cursor,
    getNextPageParam: cursorAfter,
    enabled: false,
  });
  // Older pages are fetched once, so a trip that was opened since may be known better.
  const olderTrips = older.data?.pages.flat().map(trip => known[trip.id] ?? trip) ?? [];
  const hasMore = older.data ? older.hasNextPage : cursor !== undefined;

  return {
    loaded: recent !== null,
    upcoming: Object.values(known)
      .filter(booking => !hasEnded(booking) && booking.state !== 'requested')
      .sort((a, b) => tripTime(a) - tripTime(b)),
    past: [...(recent ?? []), ...olderTrips],
    more: hasMore
      ? { load: older.fetchNextPage, busy: older.isFetching, error: older.error }
      : null,
  };
}
