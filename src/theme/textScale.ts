import { createContext, useContext } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The narrowest screen, in unscaled points, on which two pieces of text share a line. */
const SIDE_BY_SIDE_WIDTH = 280;

export const TextScaleContext = createContext(1);

export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** True when text is so large for this screen that rows should become columns. */
export function useStacked(): boolean {
  return useSafeAreaFrame().width / useTextScale() < SIDE_BY_SIDE_WIDTH;
}
