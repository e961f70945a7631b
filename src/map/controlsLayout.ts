import { MIN_TARGET, spacing } from '@/theme/sizes';
import { openHeight, type Obstruction, type Viewport } from './camera';

export const ATTRIBUTION_HEIGHT = 20;

export interface ControlsLayout {
  direction: 'column' | 'row';
  /** From the map's lower edge. */
  bottom: number;
  obstructions: Obstruction[];
}

/** A column at the right above the lower inset, or a row where a column would not fit. */
export function layOutControls(viewport: Viewport, underArrows: boolean): ControlsLayout {
  const thickness = MIN_TARGET + spacing.sm;
  const open = openHeight(viewport) - (underArrows ? thickness : 0);

  if (open >= 3 * thickness + spacing.md) {
    const bottom = viewport.bottom + spacing.md;
    return {
      direction: 'column',
      bottom,
      obstructions: [{ right: thickness - spacing.lg, bottom: 0 }],
    };
  }
  const gap = Math.min(ATTRIBUTION_HEIGHT, Math.max(0, open - MIN_TARGET));
  return {
    direction: 'row',
    bottom: viewport.bottom + gap,
    obstructions: [
      { right: 0, bottom: MIN_TARGET + gap },
      { right: 3 * thickness, bottom: 0 },
    ],
  };
}
