import type { z } from 'zod';
import { accountCommands } from './account';
import { bookingCommands } from './booking';
import { historyCommands } from './history';
import { rentalCommands } from './rental';
import { rideCommands } from './ride';

export const commands = {
  ...bookingCommands,
  ...rideCommands,
  ...rentalCommands,
  ...accountCommands,
  ...historyCommands,
};

type Commands = typeof commands;
export type CommandName = keyof Commands;
/** What the app sends. */
export type CommandInput<Name extends CommandName> = z.input<Commands[Name]['input']>;
/** What the server's handler gets. */
export type CommandRequest<Name extends CommandName> = z.output<Commands[Name]['input']>;
export type CommandResult<Name extends CommandName> = Exclude<Commands[Name]['result'], undefined>;

/** The payload of the `api` callable. */
export interface ApiRequest<Name extends CommandName> {
  name: Name;
  input: CommandInput<Name>;
}

/** Every reply carries the server's time, by which the app corrects a wrong device clock. */
export interface Reply<Result> {
  result: Result;
  now: number;
}
