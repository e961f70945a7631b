import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { brandColours } from '@/theme';
import { Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';

/** The mark is a fjord winding between two mountains, like a road. */
export function Wordmark({ onHero }: { onHero?: boolean }): ReactElement {
  return (
    <Row>
      <View aria-hidden>
        <Svg width={44} height={44} viewBox="0 0 48 48">
          <Rect width={48} height={48} rx={12} fill={brandColours.mint} />
          <Circle cx={26} cy={12} r={4.5} fill={brandColours.sun} />
          <Path d="M48 26L37 15 26 27q-3 3 3 5 13 6 3 16h4q12 0 12-12z" fill={brandColours.leaf} />
          <Path d="M0 25l13-14 12 15q-9 4-1 8 7 5-12 14Q0 48 0 36z" fill={brandColours.green} />
        </Svg>
      </View>
      <TextScaleCap max={1}>
        <Text variant="title" tone={onHero ? 'onHero' : 'primary'}>
          Fjordvei
        </Text>
      </TextScaleCap>
    </Row>
  );
}
