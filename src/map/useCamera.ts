import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { distanceM, type Point } from '@domain/shared/geometry';
import { boundsOf } from '@geo/mapPack';
import {
  centreOn,
  frame,
  MIN_ZOOM,
  panned,
  visibleCentre,
  zoomedBy,
  zoomLimits,
  type Obstruction,
  type Viewport,
} from './camera';
import { mapDetail } from './mapDetail';
import type { Camera, MapHandle, MapViewProps } from '@/services/mapPort';

const MOVE_MS = 400;
/** How far an arrow button moves the map, in points. */
const STEP = 60;
/** A focus that drifts less than this, as GPS does, leaves the map where the user put it. */
const DRIFT_M = 150;

interface Options {
  map: RefObject<MapHandle | null>;
  focus: readonly Point[];
  viewport: Viewport;
  buttons: readonly Obstruction[];
  onCentreChange?: (point: Point) => void;
}

interface CameraControl {
  viewProps: Pick<MapViewProps, 'initialCamera' | 'maxZoom' | 'onGesture' | 'onRest'>;
  /** Absent at the limit. */
  zoomIn?: () => void;
  zoomOut?: () => void;
  showFocus: () => void;
  pick: (point: Point) => void;
  step: (right: number, down: number) => void;
}

export function useCamera({
  map,
  focus,
  viewport,
  buttons,
  onCentreChange,
}: Options): CameraControl {
  const reducedMotion = useReducedMotion();
  const [initialCamera] = useState(() => frame(focus, viewport, buttons, mapDetail));
  const [resting, setResting] = useState(initialCamera);
  /** Where the camera is or is going, so that quick taps on a zoom button add up. */
  const target = useRef(initialCamera);
  const movedByUser = useRef(false);
  const shown = useRef({ focus, viewport });
  const maxZoom = zoomLimits([visibleCentre(resting, viewport)], mapDetail.areas).closest;

  function moveTo(camera: Camera): void {
    map.current?.moveTo(camera, reducedMotion ? 0 : MOVE_MS);
    target.current = camera;
  }

  function showFocus(): void {
    movedByUser.current = false;
    moveTo(frame(focus, viewport, buttons, mapDetail));
  }

  function moveForUser(camera: Camera): void {
    movedByUser.current = true;
    moveTo(camera);
  }

  function zoomBy(steps: number): void {
    moveForUser(zoomedBy(target.current, steps, viewport, maxZoom));
  }

  const follow = useEffectEvent(() => {
    const before = shown.current;
    if (before.focus === focus && before.viewport === viewport) return;
    shown.current = { focus, viewport };

    if (!movedByUser.current || !onlyDrifted(before.focus, focus)) showFocus();
    // A picked point must stay under the pin when the sheet beside it changes height.
    else if (onCentreChange && insetShift(before.viewport) !== insetShift(viewport)) {
      const picked = visibleCentre(target.current, before.viewport);
      moveTo(centreOn(picked, target.current.zoom, viewport));
    }
  });
  const framedValues = JSON.stringify([boundsOf(focus), viewport]);
  useEffect(() => follow(), [framedValues]);

  return {
    viewProps: {
      initialCamera,
      maxZoom,
      onGesture() {
        movedByUser.current = true;
      },
      onRest(camera) {
        target.current = camera;
        setResting(camera);
        onCentreChange?.(visibleCentre(camera, viewport));
      },
    },
    zoomIn: resting.zoom < maxZoom - 0.01 ? () => zoomBy(1) : undefined,
    zoomOut: resting.zoom > MIN_ZOOM + 0.01 ? () => zoomBy(-1) : undefined,
    showFocus,
    pick: point => moveForUser(centreOn(point, target.current.zoom, viewport)),
    step(right, down) {
      const { centre, zoom } = target.current;
      moveForUser({ centre: panned(centre, zoom, right * STEP, down * STEP), zoom });
    },
  };
}

function insetShift({ top, bottom }: Viewport): number {
  return top - bottom;
}

function onlyDrifted(before: readonly Point[], now: readonly Point[]): boolean {
  return (
    before.length === now.length &&
    before.every((point, index) => distanceM(point, now[index] ?? point) < DRIFT_M)
  );
}
