import type { Registry, ServerModule } from './core/module';
import { accounts } from './accounts';
import { bookings } from './bookings';
import { cards } from './cards';
import { favourites } from './favourites';
import { history } from './history';
import { notifications } from './notifications';
import { operator } from './operator';
import { payments } from './payments';
import { places } from './places';
import { ratings } from './ratings';
import { receipts } from './receipts';
import { rentals } from './rentals';
import { rides } from './rides';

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

export const registry: Registry = {
  commands: Object.assign({}, ...modules.map(({ commands }) => commands)),
  jobs: Object.assign({}, ...modules.map(({ jobs }) => jobs)),
  triggers: Object.assign({}, ...modules.map(({ triggers }) => triggers)),
  periodicTasks: modules.flatMap(({ periodicTasks = [] }) => periodicTasks),
  effects: modules.flatMap(({ effects = [] }) => effects),
  rollbacks: modules.flatMap(({ rollbacks = [] }) => rollbacks),
};
