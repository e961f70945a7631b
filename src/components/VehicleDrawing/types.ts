import type { BodyPaint } from '@/theme/drawingColours';

export interface FigureProps {
  /** Without it, the figure has its service's own colour. */
  body?: BodyPaint;
}
