import type { ReactElement, ReactNode } from 'react';
import { PINNED_TEXT_SCALE, TextScaleContext, useTextScale } from '@/theme';

interface Props {
  max?: number;
  children: ReactNode;
}

/** Stops the text inside from growing past `max`, for controls that must stay on screen. */
export function TextScaleCap({ max = PINNED_TEXT_SCALE, children }: Props): ReactElement {
  const scale = Math.min(useTextScale(), Math.max(max, 1));
  return <TextScaleContext value={scale}>{children}</TextScaleContext>;
}
