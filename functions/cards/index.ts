import type { ServerModule } from '../core/module';
import { addCard, removeCard, removeVendorCards, setDefaultCard } from './cards';

export const cards: ServerModule = {
  commands: {
    addCard: { run: addCard, checkRevoked: true },
    setDefaultCard: { run: setDefaultCard },
    removeCard: { run: removeCard },
  },
  jobs: { removeVendorCards: { run: removeVendorCards } },
};
