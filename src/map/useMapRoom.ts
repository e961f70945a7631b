import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeight } from '@/components/hooks/useHeight';
import type { MapInsets } from './types';
import { MIN_TARGET, spacing, useStacked } from '@/theme';

const SHORT_SCREEN = 700;
const GOOD_VIEW = 170;
const BUTTONS_ONLY = MIN_TARGET + spacing.md;

interface MapRoom {
  /** The screen is short, or its text large. */
  tight: boolean;
  map: { insets: MapInsets; controls: boolean };
  top: { height: number; onLayout: (event: LayoutChangeEvent) => void };
  sheet: {
    mapClearance: number;
    topClearance: number;
    onHeightChange: (height: number, expanded: boolean) => void;
  };
}

/** Shares a screen's height between a MapTop, a MapSheet and the map that shows between them. */
export function useMapRoom(): MapRoom {
  const statusBar = useSafeAreaInsets().top;
  const short = useSafeAreaFrame().height < SHORT_SCREEN;
  const tight = useStacked() || short;
  const [top, onLayout] = useHeight();
  const [bottom, setBottom] = useState(0);
  const [covered, setCovered] = useState(false);
  const floating = Math.max(top - statusBar, 0);

  return {
    tight,
    map: { insets: { top, bottom }, controls: !covered },
    top: { height: top, onLayout },
    sheet: {
      mapClearance: floating + (tight ? BUTTONS_ONLY : GOOD_VIEW),
      topClearance: floating + spacing.sm,
      onHeightChange: (height, expanded) => {
        setCovered(expanded);
        if (!expanded) setBottom(height);
      },
    },
  };
}
