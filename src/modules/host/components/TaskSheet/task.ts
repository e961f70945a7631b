import type { Rental } from '@domain/booking/booking';
import type { CommandName } from '@domain/commands';
import { showToast } from '@/components';
import { useCommand } from '@/services/useCommand';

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
): ReturnType<typeof useCommand<Name>> {
  return useCommand(name, {
    locksInput: true,
    onSuccess() {
      onClose();
      showToast(doneText);
    },
  });
}
