// The app's way into geo. Nothing imported from here may use a Node module.
import pack from './pack/app/places.json';
import type { Border } from './places/border';
import { createDirectory } from './places/directory';
import type { Place } from './places/place';

const { border, places } = pack as { border: Border; places: Place[] };

export const {
  search: searchOnDevice,
  locate: locateOnDevice,
  sightsNear,
  translatePlace,
} = createDirectory({ border: () => border, places: () => places });
