import type { ServerModule } from '../core/module';
import { rateTrip } from './rateTrip';

export const ratings: ServerModule = {
  commands: { rateTrip: { run: rateTrip } },
};
