import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapPinProps } from '@/services/mapPort';
import type { MapVehicle } from '../types';
import { glideTo, poseAt, type Glide, type Pose } from './glide';
import { useStyles } from './styles';
import { VehicleFromAbove } from './VehicleFromAbove';

/** A vehicle crosses a few points of the screen a second, so 20 steps a second look continuous. */
const STEP_MS = 50;

interface Props extends MapVehicle {
  Pin: ComponentType<MapPinProps>;
}

export function VehicleMarker({ kind, label, subscribe, Pin }: Props): ReactElement | null {
  const styles = useStyles();
  const pose = useGlidingPose(subscribe);
  if (!pose) return null;

  return (
    <Pin point={pose}>
      <View testID="vehicle-marker" accessible role="img" aria-label={label} style={styles.marker}>
        <View style={{ transform: [{ rotate: `${pose.heading}deg` }] }}>
          <VehicleFromAbove kind={kind} />
        </View>
      </View>
    </Pin>
  );
}

function useGlidingPose(subscribe: MapVehicle['subscribe']): Pose | null {
  const reducedMotion = useReducedMotion();
  const [pose, setPose] = useState<Pose | null>(null);
  const latest = useRef<Glide | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function draw(glide: Glide): void {
      const now = reducedMotion ? glide.endsAt : performance.now();
      setPose(poseAt(glide, now));
      clearTimeout(timer);
      if (now < glide.endsAt) timer = setTimeout(() => draw(glide), STEP_MS);
    }

    const unsubscribe = subscribe(position => {
      latest.current = glideTo(latest.current, position, performance.now());
      draw(latest.current);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [subscribe, reducedMotion]);

  return pose;
}
