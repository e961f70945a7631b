import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useState } from 'react';
import type { CommandInput } from '@domain/commands';
import type { ErrorCode } from '@domain/errors';
import { useBookings } from '@/modules/booking';
import { useRentalCommand } from '../../hooks/useRentalCommand';
import type { Choice } from './choice';

type Request = Omit<CommandInput<'confirmRental'>, 'bookingId'>;

interface Confirming {
  confirm(request: Request): void;
  /** Sends the last request again, exactly as it was. */
  retry(): void;
  dismiss(): void;
  busy: boolean;
  /** Why this choice was refused. Null once the rider has changed it. */
  refusal: ErrorCode | null;
}

/**
 * Gives each choice one booking id, so that a second Confirm is the same booking. `onBooked` is
 * also called when the reply is lost and the booking turns up in the rider's list.
 */
export function useConfirmRental(
  { group, vehicle, period }: Choice,
  onBooked: (bookingId: string) => void,
): Confirming {
  const choiceKey = [vehicle.stationId, group.key, period.start, period.hours].join('/');
  const [ids, setIds] = useState<Record<string, string>>({});
  const {
    mutate,
    reset,
    variables: sent,
    error,
    isPending,
    isSuccess,
  } = useRentalCommand('confirmRental');

  const arrivedId = useBookings(({ byId }) => Object.values(ids).find(id => id in byId));
  const bookedId = isSuccess ? sent.bookingId : arrivedId;
  const announce = useEffectEvent(onBooked);
  useEffect(() => {
    if (bookedId) announce(bookedId);
  }, [bookedId]);

  return {
    confirm(request) {
      const bookingId = ids[choiceKey] ?? nanoid();
      setIds({ ...ids, [choiceKey]: bookingId });
      mutate({ ...request, bookingId });
    },
    retry: () => sent && mutate(sent),
    dismiss: reset,
    busy: isPending || bookedId !== undefined,
    refusal: error && sent.bookingId === ids[choiceKey] ? error.code : null,
  };
}
