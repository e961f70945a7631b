import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useDrawingColours } from '@/theme';
import { styles } from './styles';

/** Drawn for the hero's green. The lowest fifth is open water, which a sheet may cover. */
export function FjordSkyline(): ReactElement {
  const paint = useDrawingColours();
  const boathouses = [
    { x: 292, wall: paint.red },
    { x: 308, wall: paint.yellow },
    { x: 324, wall: paint.pearl },
  ];

  return (
    <View aria-hidden style={styles.skyline}>
      <Svg width="100%" height="100%" viewBox="0 0 390 130" preserveAspectRatio="xMidYMax slice">
        <Circle cx={204} cy={44} r={17} fill={paint.sun} />
        <Path
          d="M0 44l34-20 22 12 40-30 44 38 16-8 44 34 36-30 16 8 44-38 40 32 20-12 34 22v40H0z"
          fill={paint.heroFar}
        />
        <Path
          d="M96 6l20 17-12-2-7 8-6-8-17 2zM296 10l19 15-12-1-6 7-6-8-13 3z"
          fill={paint.heroSnow}
        />
        <Path d="M0 36q34 0 62 22t106 24H0zM390 42q-38 0-66 20t-92 20h158z" fill={paint.heroNear} />
        <Rect y={80} width={390} height={50} fill={paint.heroWater} />
        <Path
          d="M188 84h32M196 89h16"
          stroke={paint.sun}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.7}
        />
        <Path d="M0 70q44 0 92 20H0zM390 72q-30 9-100 10l-16 7h116z" fill={paint.heroShore} />
        <Path
          d="M8 73l8-27 8 27zM24 75l7-21 7 21zM40 79l5-16 5 16zM352 81l6-20 6 20zM366 79l8-26 8 26z"
          fill={paint.heroShore}
        />
        {boathouses.map(({ x, wall }) => (
          <G key={x}>
            <Path d={`M${x} 83V72l7-7 7 7v11z`} fill={wall} />
            <Rect x={x + 5} y={76} width={4} height={7} fill={paint.heroShore} />
          </G>
        ))}
        <Path d="M140 84V60l-13 24zM143 84V67l9 17z" fill={paint.white} />
        <Path d="M125 86h30l-5 5h-21z" fill={paint.red} />
      </Svg>
    </View>
  );
}
