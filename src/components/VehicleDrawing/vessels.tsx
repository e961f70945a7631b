import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useDrawingColours } from '@/theme';
import type { FigureProps } from './types';

function Waves(): ReactElement {
  const paint = useDrawingColours();

  return (
    <G>
      <Path
        d="M8 71q9-5 18 0t18 0 18 0 18 0 18 0 18 0 18 0 18 0a4.5 4.5 0 0 1 0 9H8a4.5 4.5 0 0 1 0-9z"
        fill={paint.water}
      />
      <Path
        d="M34 85h40M84 85h10M104 85h22"
        stroke={paint.water}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.6}
      />
    </G>
  );
}

export function Boat({ body }: FigureProps): ReactElement {
  const paint = useDrawingColours();
  const { fill = paint.red, shade = paint.redShade, outline } = body ?? {};

  return (
    <G>
      <Path
        d="M25 51l-4-22M66 22v-9"
        stroke={paint.pearlShade}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M21 29L6 36l17 3z" fill={paint.green} />
      <Path d="M48 52V25h41l10 15 17 1q5 .5 7 8z" fill={paint.pearl} />
      <Rect x={42} y={20} width={52} height={6} rx={3} fill={paint.navy} />
      <Path d="M54 30h14v11H54zM72 30h15l7 11H72z" fill={paint.darkGlass} />
      <Path d="M81 30h4l-7 11h-4z" fill={paint.glass} opacity={0.4} />
      <Path
        d="M20 51q76 2 126-9-5 21-24 34H27q-6-11-7-25z"
        fill={fill}
        stroke={outline}
        strokeWidth={1.5}
      />
      <Path d="M23.5 67q66 1 112-4-6 8-13.5 13H27z" fill={shade} />
      <Path
        d="M20 51q76 2 126-9"
        fill="none"
        stroke={paint.wood}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={44} cy={60} r={4.5} fill="none" stroke={paint.white} strokeWidth={3} />
      <Circle cx={108} cy={56.5} r={2.3} fill={paint.white} />
      <Circle cx={119} cy={55} r={2.3} fill={paint.white} />
      <Waves />
    </G>
  );
}

export function Yacht({ body }: FigureProps): ReactElement {
  const paint = useDrawingColours();
  const { fill = paint.navy, outline } = body ?? {};

  return (
    <G>
      <Path d="M58 19L52 7h5l11 12z" fill={paint.pearlShade} />
      <Path d="M48 7h13" stroke={paint.navy} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M40 35l6-14h32l17 14z" fill={paint.pearl} />
      <Path d="M52 24h29.5l8.5 7H49z" fill={paint.darkGlass} />
      <Path d="M34 18h38q7 0 11 4H37z" fill={paint.pearlShade} />
      <Path d="M24 54l7-18h66l25 15z" fill={paint.pearl} />
      <Path d="M38 40h65.5l11.5 7H35z" fill={paint.darkGlass} />
      <Path d="M58 39l-3 9M77 39l-3 9M95 39l-3 9" stroke={paint.pearl} strokeWidth={2} />
      <Path d="M18 33h74q7 0 11 4H21z" fill={paint.pearlShade} />
      <Path
        d="M120 42l33-3-2 8M131 41v8M142 40v8"
        fill="none"
        stroke={paint.pearlShade}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d="M14 53q84 0 143-7-9 18-27 30H12l-5-9h4z"
        fill={fill}
        stroke={outline}
        strokeWidth={1.5}
      />
      <Path d="M14 53q84 0 143-7l-2.2 4Q96 57 13.1 57z" fill={paint.pearlShade} />
      <Path d="M30 63h44" stroke={paint.yellow} strokeWidth={1.5} strokeLinecap="round" />
      <Path
        d="M88 62l7-.3M104 61.2l7-.4M120 60.2l7-.5"
        stroke={paint.glass}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Waves />
    </G>
  );
}
