import type { Rental } from '@domain/booking/booking';
import type { CommandInput, CommandName } from '@domain/commands';
import { showToast } from '@/components';
import { useRentalCommand } from '@/modules/rental';
import type { CommandMutation } from '@/services/useCommand';

export interface TaskProps {
  rental: Rental;
  now: number;
  onClose: () => void;
}

/** The command behind one of the host's sheets, which closes with a toast when it has gone through. */
export function useTask<Name extends CommandName>(
  name: Name,
  doneText: string,
  onClose: () => void,
  hasTakenEffect: (input: CommandInput<Name>) => boolean,
): CommandMutation<Name> {
  return useRentalCommand(name, {
    hasTakenEffect,
    onDone() {
      onClose();
      showToast(doneText);
    },
  });
}
