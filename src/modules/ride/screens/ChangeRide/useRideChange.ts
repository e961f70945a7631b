import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { applyChange, validateChange, type RidePlan } from '@domain/ride/change';
import type { PricedOption } from '@domain/ride/quote';
import type { Itinerary } from '@domain/ride/stops';
import { toStop, type Stop } from '@domain/shared/places';
import { SECOND } from '@domain/shared/time';
import { errorText, refusalText } from '@/i18n/errors';
import { useOnline } from '@/services/connectionStore';
import { useServices } from '@/services/services';
import { useCommand } from '@/services/useCommand';
import { useNow } from '@/services/useNow';
import { useNamedRoute } from '../../hooks/useNamedPoint';
import { buildItinerary, findOfferedQuays } from '../../planning/serviceRows';
import { mapRoute, type Route } from '../../planning/waypoint';
import { buildChangeQuoteQuery, isPlaceError } from '../../queries';

interface RideChange {
  /** The ride's ends and stops after the change. */
  itinerary: Itinerary;
  /** Undefined while the change is being priced, or has an `obstacle`. */
  option: PricedOption | undefined;
  /** Why the change cannot be made, in words. */
  obstacle: string | undefined;
  /** A quay near a new dropoff that no vessel can reach. */
  offeredQuay: Stop | undefined;
  /** Given when asking again may remove the `obstacle`. */
  retryQuote: (() => void) | undefined;
  confirm(): void;
  isBusy: boolean;
  /** Why the last `confirm` failed. */
  errorMessage: string | undefined;
}

/** Prices a new `route` or `scheduledFor` for `ride`, and makes the change at that price. */
export function useRideChange(
  ride: Ride,
  { route, scheduledFor }: { route?: Route; scheduledFor?: number },
  onChanged: () => void,
): RideChange {
  const { t } = useTranslation('ride');
  const { firebase } = useServices();
  const isOnline = useOnline();
  const now = useNow(10 * SECOND);
  const { stops, dropoff } = mapRoute(useNamedRoute(route ?? ride), toStop);
  const change: Partial<RidePlan> = route ? { stops, dropoff } : { scheduledFor };
  const plan = applyChange(ride, change);
  const errorCode = validateChange(ride, plan, now);

  const quote = useQuery({ ...buildChangeQuoteQuery(firebase, ride, plan), enabled: !errorCode });
  const [row] = quote.data ?? [];
  const command = useCommand('changeRide', {
    locksInput: true,
    onError: ({ code }) => (code === 'price_changed' ? quote.refetch() : undefined),
  });

  // The change can reach the listener although the command's reply never comes.
  const [initialChangeCount] = useState(ride.changeCount);
  const isChanged = command.isSuccess || (!command.isIdle && ride.changeCount > initialChangeCount);
  const reportChanged = useEffectEvent(onChanged);
  useEffect(() => {
    if (isChanged) reportChanged();
  }, [isChanged]);

  function getObstacle(): string | undefined {
    if (errorCode) return refusalText(errorCode);
    if (!isOnline) return t('offline.title');
    if (quote.error) return errorText(quote.error);
    return row && !row.available ? refusalText(row.reason) : undefined;
  }

  function getErrorMessage(): string | undefined {
    if (command.error?.code === 'price_changed') return t('change.priceChanged');
    if (command.error?.code === 'card_declined') return t('change.declined');
    return command.error ? errorText(command.error) : undefined;
  }

  const obstacle = getObstacle();
  const option = !obstacle && row?.available ? row : undefined;
  return {
    itinerary: buildItinerary({ ...plan, pickup: ride.pickup }, option),
    option,
    obstacle,
    offeredQuay: findOfferedQuays(quote.data)?.dropoff?.quay,
    retryQuote: quote.error && !isPlaceError(quote.error) ? () => void quote.refetch() : undefined,
    confirm: () =>
      option &&
      command.mutate({ ...change, bookingId: ride.id, seenPriceOre: option.fare.totalOre }),
    isBusy: command.isPending || isChanged,
    errorMessage: getErrorMessage(),
  };
}
