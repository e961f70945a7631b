import type { CommandName } from '@domain/commands';
import { accounts } from './accounts';
import { bookings } from './bookings';
import type { CommandHandler, Subject } from './core/subject';
import { operator } from './operator';
import { rentals } from './rentals';
import { rides } from './rides';

export const subjects: readonly Subject[] = [operator, bookings, rides, rentals, accounts];

export const commandHandlers = subjects.flatMap(
  ({ commands }) => Object.entries(commands) as [CommandName, CommandHandler<CommandName>][],
);

export const triggers = subjects.flatMap(subject => Object.entries(subject.triggers ?? {}));
