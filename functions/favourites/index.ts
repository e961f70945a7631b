import type { ServerModule } from '../core/module';
import { editFavourite } from './editFavourite';

export const favourites: ServerModule = {
  commands: { editFavourite: { run: editFavourite } },
};
