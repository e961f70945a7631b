import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useState } from 'react';
import type { CommandInput } from '@domain/commands';
import type { CommandError } from '@domain/errors';
import { useCommand, type CommandOptions } from '@/services/useCommand';
import { useBookings } from '../store';

type ConfirmCommand = 'confirmRide' | 'confirmRental';
export type BookingRequest<Name extends ConfirmCommand> = Omit<CommandInput<Name>, 'bookingId'>;

interface Options<Name extends ConfirmCommand> extends CommandOptions<Name> {
  onBooked(bookingId: string): void;
}

interface ConfirmBooking<Name extends ConfirmCommand> {
  confirm(request: BookingRequest<Name>): void;
  /** Forgets `error`. */
  reset(): void;
  isBusy: boolean;
  error: CommandError | null;
  /** The request that `error` is about. */
  lastRequest: BookingRequest<Name> | undefined;
}

/**
 * Makes at most one booking for as long as it is mounted. Every try has the same booking id, so if a
 * reply is lost the server refuses a changed request, and the first booking reaches `onBooked`.
 */
export function useConfirmBooking<Name extends ConfirmCommand>(
  name: Name,
  { onBooked, ...options }: Options<Name>,
): ConfirmBooking<Name> {
  const [bookingId] = useState(() => nanoid());
  const command = useCommand(name, { ...options, locksInput: true });

  const isListed = useBookings(({ byId }) => bookingId in byId);
  const isBooked = command.isSuccess || isListed;
  const reportBooked = useEffectEvent(onBooked);
  useEffect(() => {
    if (isBooked) reportBooked(bookingId);
  }, [isBooked, bookingId]);

  return {
    confirm: request => command.mutate({ ...request, bookingId } as CommandInput<Name>),
    reset: command.reset,
    isBusy: command.isPending || isBooked,
    error: isBooked ? null : command.error,
    lastRequest: command.variables,
  };
}
