import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { ServiceCode } from '@domain/booking/fleet';
import { getBodyPaint } from '@/theme/drawingColours';
import { Bike } from './Bike';
import { Limo, Taxi } from './cars';
import type { FigureProps } from './types';
import { Boat, Yacht } from './vessels';

/** Every figure faces right in a box of this size, and stands on y = 80. */
const BOX = { width: 160, height: 88 };

export const FIGURES: Record<ServiceCode, { Figure: ComponentType<FigureProps>; afloat: boolean }> =
  {
    taxi: { Figure: Taxi, afloat: false },
    limo: { Figure: Limo, afloat: false },
    boat: { Figure: Boat, afloat: true },
    yacht: { Figure: Yacht, afloat: true },
    bike_rental: { Figure: Bike, afloat: false },
    boat_rental: { Figure: Boat, afloat: true },
    yacht_rental: { Figure: Yacht, afloat: true },
  };

interface Props {
  service: ServiceCode;
  /** A vehicle's `colour`, where the drawing stands for one vehicle and not for a service. */
  colour?: string;
  width?: number;
}

export function VehicleDrawing({ service, colour, width = 80 }: Props): ReactElement {
  const { Figure } = FIGURES[service];

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * BOX.height) / BOX.width}
        viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      >
        <Figure body={getBodyPaint(colour)} />
      </Svg>
    </View>
  );
}
