import type { BookingEffect, Registry, ServerModule } from './core/module';
import { accounts } from './accounts';
import { bookings, enqueueRedaction } from './bookings';
import { cards } from './cards';
import { favourites } from './favourites';
import { history } from './history';
import { enqueueNotices, notifications } from './notifications';
import { operator } from './operator';
import { enqueueSettlement, payments } from './payments';
import { places } from './places';
import { ratings } from './ratings';
import { enqueueReceipt, receipts } from './receipts';
import {
  enqueueEndWaiting,
  enqueueReminder,
  enqueueWatch,
  freeSlotsAtEnd,
  rentals,
} from './rentals';
import {
  enqueueOperatorAlerts,
  enqueuePreorderJobs,
  freeLocksAtEnd,
  rides,
  syncDriverSchedule,
  syncPendingOffer,
  updatePositionAccess,
} from './rides';

const modules: ServerModule[] = [
  operator,
  bookings,
  payments,
  places,
  rides,
  rentals,
  receipts,
  notifications,
  cards,
  favourites,
  ratings,
  history,
  accounts,
];

/** What follows each change to a booking, in the same transaction. */
const bookingEffects: BookingEffect[] = [
  syncPendingOffer,
  freeLocksAtEnd,
  updatePositionAccess,
  syncDriverSchedule,
  enqueuePreorderJobs,
  enqueueOperatorAlerts,
  freeSlotsAtEnd,
  enqueueWatch,
  enqueueEndWaiting,
  enqueueReminder,
  enqueueSettlement,
  enqueueReceipt,
  enqueueNotices,
  enqueueRedaction,
];

export const registry: Registry = {
  commands: Object.assign({}, ...modules.map(({ commands }) => commands)),
  jobs: Object.assign({}, ...modules.map(({ jobs }) => jobs)),
  triggers: Object.assign({}, ...modules.map(({ triggers }) => triggers)),
  periodicTasks: modules.flatMap(({ periodicTasks = [] }) => periodicTasks),
  effects: bookingEffects,
  rollbacks: modules.flatMap(({ rollbacks = [] }) => rollbacks),
};
