import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent } from 'react';
import type { CommandInput } from '@domain/commands';
import type { CommandError } from '@domain/errors';
import { useCommand } from '@/services/useCommand';
import { useBookings } from '@/modules/booking';

type Order = Omit<CommandInput<'confirmRide'>, 'bookingId'>;

interface Outcomes {
  onBooked: (bookingId: string) => void;
  onRefused: (refusal: CommandError) => void;
}

interface ConfirmRide {
  confirm: () => void;
  busy: boolean;
  /** Why this very order was last turned down. */
  refusal: CommandError | null;
}

function sameRide(a: Order, b: Order): boolean {
  const identity = ({ pickup, dropoff, serviceCode, scheduledFor }: Order): string =>
    JSON.stringify([pickup, dropoff, serviceCode, scheduledFor]);
  return identity(a) === identity(b);
}

/** Another try at the same ride reuses the booking's id, so a lost answer never books twice. */
export function useConfirmRide(
  order: Order | null,
  { onBooked, onRefused }: Outcomes,
): ConfirmRide {
  const {
    mutate,
    variables: sent,
    isPending,
    isSuccess,
    error,
  } = useCommand('confirmRide', { onError: onRefused });
  const earlier = sent && order && sameRide(sent, order) ? sent : null;

  // The booking can reach the listener although the command's answer never comes.
  const heard = useBookings(state => sent !== undefined && sent.bookingId in state.byId);
  const bookedId = isSuccess || heard ? sent?.bookingId : undefined;
  const report = useEffectEvent(onBooked);
  useEffect(() => {
    if (bookedId) report(bookedId);
  }, [bookedId]);

  return {
    confirm: () => order && mutate({ ...order, bookingId: earlier?.bookingId ?? nanoid() }),
    busy: isPending || isSuccess,
    refusal: earlier && earlier.paymentMethodId === order?.paymentMethodId ? error : null,
  };
}
