import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { mapColours } from '@/theme/mapColours';

/** Its tip is the middle of its box, so it is placed like every other marker. */
export function DestinationPin(): ReactElement {
  const { marker, rim } = mapColours(useTheme().dark);

  return (
    <Svg width={40} height={88} viewBox="-20 -44 40 88">
      <Ellipse rx={6} ry={2.5} fill={marker} opacity={0.3} />
      <Path
        d="M0 0C-4-9-15-15-15-27a15 15 0 0 1 30 0C15-15 4-9 0 0Z"
        fill={marker}
        stroke={rim}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cy={-27} r={5} fill={rim} />
    </Svg>
  );
}
