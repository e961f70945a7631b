import { formatStopLabel, type Stop } from '@domain/shared/places';
import { usePosition } from '@/modules/booking';

/** Returns a function that labels a stop, with its town if that is far from the rider. */
export function useStopLabel(): (stop: Stop) => string {
  const position = usePosition(state => state.point);
  return stop => formatStopLabel(stop, position);
}
