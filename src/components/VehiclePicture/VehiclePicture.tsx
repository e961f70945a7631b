import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { ServiceCode } from '@domain/booking/fleet';
import { useDrawingColours } from '@/theme';
import { getBodyPaint } from '@/theme/drawingColours';
import { Photo } from '../Photo/Photo';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { FIGURES } from '../VehicleDrawing/VehicleDrawing';
import { styles } from './styles';

interface Props {
  service: ServiceCode;
  /** The vehicle's `colour`, for the drawing that stands in for a photo. */
  colour?: string;
  photoUrl?: string | null;
  /** For a picture that no card rounds off. */
  rounded?: boolean;
  /** Badges for the top corners. */
  children?: ReactNode;
}

export function VehiclePicture({
  service,
  colour,
  photoUrl,
  rounded,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.picture, rounded && styles.rounded]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Photo url={photoUrl}>
          <Scene service={service} colour={colour} />
        </Photo>
      </View>
      <View style={styles.corners}>
        <TextScaleCap max={1.5}>{children}</TextScaleCap>
      </View>
    </View>
  );
}

function Scene({ service, colour }: Pick<Props, 'service' | 'colour'>): ReactElement {
  const paint = useDrawingColours();
  const { Figure, afloat } = FIGURES[service];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 160" preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={160} fill={paint.sky} />
      <Circle cx={172} cy={28} r={13} fill={paint.sun} />
      <Path
        d="M0 70l30-18 18 10 38-34 40 40 16-8 42 36 34-34 14 8 32-36 56 48v40H0z"
        fill={paint.farPeaks}
      />
      <Path d="M86 28l17 17-10-3-6 7-6-7-14 3zM264 34l19 16-12-2-6 6-5-7-10 3z" fill={paint.snow} />
      <Path d="M0 62q22 2 40 26t62 28H0zM320 66q-22 4-38 26t-56 24h94z" fill={paint.nearPeaks} />
      <Rect y={114} width={320} height={46} fill={paint.fjord} />
      {afloat ? (
        <Path
          d="M14 126h26M28 144h18M280 124h24M274 148h18"
          stroke={paint.snow}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.6}
        />
      ) : (
        <G>
          <Rect y={126} width={320} height={34} fill={paint.road} />
          <Path d="M0 153h320" stroke={paint.snow} strokeWidth={2} strokeDasharray="20 16" />
        </G>
      )}
      <G transform="translate(60 43) scale(1.25)">
        <Figure body={getBodyPaint(colour)} />
      </G>
    </Svg>
  );
}
