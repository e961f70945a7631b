import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useDrawingColours } from '@/theme';
import type { FigureProps } from './types';

function Wheel({ x, radius, arch }: { x: number; radius: number; arch: string }): ReactElement {
  const paint = useDrawingColours();
  const y = 80 - radius;
  const archRadius = radius + 3;

  return (
    <G>
      <Path d={`M${x - archRadius} 71V${y}a1 1 0 0 1 ${archRadius * 2} 0V71z`} fill={arch} />
      <Circle cx={x} cy={y} r={radius} fill={paint.tyre} />
      <Circle cx={x} cy={y} r={radius * 0.56} fill={paint.pearl} />
      <Circle cx={x} cy={y} r={radius * 0.2} fill={paint.darkGlass} />
    </G>
  );
}

export function Taxi({ body }: FigureProps): ReactElement {
  const paint = useDrawingColours();
  const { fill = paint.yellow, shade = paint.yellowShade, outline } = body ?? {};

  return (
    <G>
      <Ellipse cx={80} cy={80} rx={72} ry={4} fill={paint.shadow} />
      <Path d="M60 23l2-7q.6-2 3-2h14q2.4 0 3 2l2 7z" fill={paint.green} />
      <Rect x={66} y={17} width={12} height={2.5} rx={1.25} fill={paint.lamp} />
      <Path
        d="M10 64V52q0-8 7-10l11-2q14-18 32-18h22q16 0 32 19l22 4q14 3 14 15v5q0 6-6 6H17q-7 0-7-7z"
        fill={fill}
        stroke={outline}
        strokeWidth={1.5}
      />
      <Path d="M10 63h140v2q0 6-6 6H17q-7 0-7-7z" fill={shade} />
      <Path d="M35 41q12-14 26-14h20q13 0 26 15z" fill={body ? paint.glass : paint.darkGlass} />
      <Path d="M86 27.5l5 1.8-9 12.4h-7z" fill={paint.glass} opacity={0.35} />
      <Path d="M68 26h4v17h-4z" fill={fill} />
      {!body && (
        <Path d="M56 51h48M60 55h44" stroke={paint.tyre} strokeWidth={4} strokeDasharray="4 4" />
      )}
      <Path d="M100 38h5q3 0 3 3v3h-8z" fill={shade} />
      <Path d="M138 49l7 .6q3 2.4 4 5.4h-7q-4 0-4-6z" fill={paint.lamp} />
      <Path d="M10.5 48H17q0 7-7 7z" fill={paint.red} />
      <Wheel x={39} radius={12} arch={shade} />
      <Wheel x={122} radius={12} arch={shade} />
    </G>
  );
}

export function Limo({ body }: FigureProps): ReactElement {
  const paint = useDrawingColours();
  const { fill = paint.navy, shade = paint.navyShade, outline } = body ?? {};

  return (
    <G>
      <Ellipse cx={80} cy={80} rx={79} ry={4} fill={paint.shadow} />
      <Path
        d="M2 65V55q0-6 6-7l12-2q9-14 22-14h58q11 0 23 15l26 3q9 1 9 9v7q0 5-5 5H8q-6 0-6-6z"
        fill={fill}
        stroke={outline}
        strokeWidth={1.5}
      />
      <Path d="M2 65h156v1q0 5-5 5H8q-6 0-6-6z" fill={shade} />
      <Path d="M28 47q7-11 16-11h55q8 0 17 11z" fill={paint.glass} />
      <Path d="M62 36h6l-8 11h-6zM84 36h3l-8 11h-3z" fill={paint.white} opacity={0.55} />
      <Path d="M49 35v13M72 35v13M95 35v13" stroke={fill} strokeWidth={3} />
      <Path d="M43 62h74" stroke={paint.pearlShade} strokeWidth={1.5} strokeLinecap="round" />
      <Path
        d="M40 52h5M75 52h5M98 52h5"
        stroke={paint.pearl}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M147 53h8.5q2 2 2.4 5H151q-4 0-4-5z" fill={paint.lamp} />
      <Path d="M2.3 52H8q0 6-6 6z" fill={paint.red} />
      <Wheel x={27} radius={10.5} arch={shade} />
      <Wheel x={133} radius={10.5} arch={shade} />
    </G>
  );
}
