import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useDrawingColours } from '@/theme';
import type { FigureProps } from './types';

const FRAME = 'M65 28l10 31 31-29M67 34l37-10M103.5 21L116 57';

export function Bike({ body }: FigureProps): ReactElement {
  const paint = useDrawingColours();
  const { fill = paint.green, shade = paint.greenShade, outline } = body ?? {};

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Ellipse cx={80} cy={80} rx={60} ry={4} fill={paint.shadow} />
      {[44, 116].map(x => (
        <G key={x}>
          <Path
            d={`M${x - 20} 57h40m-20-20v40m-14-34l28 28m0-28l-28 28`}
            stroke={paint.pearlShade}
            strokeWidth={0.8}
          />
          <Circle cx={x} cy={57} r={21} stroke={paint.rubber} strokeWidth={4} />
        </G>
      ))}
      <Path d="M65 28l-3-9M104 22l-3-11h-9" stroke={paint.pearlShade} strokeWidth={3} />
      <Path d="M66 31L44 57l31 2" stroke={outline ?? shade} strokeWidth={3.5} />
      {!!outline && <Path d={FRAME} stroke={outline} strokeWidth={6.5} />}
      <Path d={FRAME} stroke={fill} strokeWidth={4.5} />
      <Path d="M55 17l14 1M88 11h7" stroke={paint.wood} strokeWidth={5} />
      <Path
        d="M109 16h20l-3 13h-13z"
        fill={paint.yellow}
        stroke={paint.yellowShade}
        strokeWidth={2}
      />
      <Circle cx={75} cy={59} r={5.5} fill={paint.pearl} stroke={paint.rubber} strokeWidth={2} />
      <Path d="M75 59l5 10m-3 0h8" stroke={paint.rubber} strokeWidth={2.5} />
    </G>
  );
}
