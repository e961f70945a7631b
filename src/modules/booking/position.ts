import { AppState } from 'react-native';
import { create } from 'zustand';
import { distanceM, type Point } from '@domain/shared/geometry';
import type { Fix, LocationService } from '@/services/ports';

interface Position {
  status: 'finding' | 'found' | 'denied' | 'unavailable';
  point: Point | null;
  /** When a fix last confirmed `point`, by the device's clock. */
  measuredAt: number;
}

/** Smaller moves are GPS noise, and would only make screens redraw. */
const SMALLEST_MOVE_M = 15;

/** Where the rider is. */
export const usePosition = create<Position>(() => ({
  status: 'finding',
  point: null,
  measuredAt: 0,
}));

function onFix({ lat, lng, at }: Fix): void {
  const { point } = usePosition.getState();
  const hasMoved = !point || distanceM(point, { lat, lng }) >= SMALLEST_MOVE_M;
  usePosition.setState({ status: 'found', point: hasMoved ? { lat, lng } : point, measuredAt: at });
}

function onError(status: 'denied' | 'unavailable'): void {
  if (status === 'denied' || !usePosition.getState().point)
    usePosition.setState({ status, point: null });
}

/** Asks for permission once, and picks up a change made in the phone's settings on return. */
export function followPosition(location: LocationService): () => void {
  let stopWatch: (() => void) | undefined;
  const watch = (): void => {
    stopWatch?.();
    stopWatch = location.watch(onFix, onError);
  };
  const asked = location
    .requestPermission()
    .then(answer => (answer === 'granted' ? watch() : onError('denied')));
  const returns = AppState.addEventListener('change', state => {
    const { status } = usePosition.getState();
    if (state === 'active' && (status === 'denied' || status === 'unavailable')) watch();
  });
  return () => {
    returns.remove();
    void asked.then(() => stopWatch?.());
  };
}
