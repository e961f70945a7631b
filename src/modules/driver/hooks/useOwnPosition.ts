import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Point } from '@domain/shared/geometry';
import { followPosition, usePosition } from '@/modules/booking';
import { useServices } from '@/services/services';

/** The device's position, followed while the screen is focused, online or not. */
export function useOwnPosition(): Point | null {
  const { location } = useServices();
  useFocusEffect(useCallback(() => followPosition(location), [location]));
  return usePosition(({ point }) => point);
}
