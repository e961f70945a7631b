import type { KeyboardEvent, ReactElement } from 'react';
import { pointSchema, shifted, type Point } from '@domain/shared/geometry';
import { useDevice, useHolds } from '../../standIns/device';
import { AKER_BRYGGE } from '../../standIns/deviceState';

const PLACES: Record<string, Point | null> = {
  'Aker Brygge, Oslo': AKER_BRYGGE,
  'Oslo S': { lat: 59.9109, lng: 10.7528 },
  'Majorstuen, Oslo': { lat: 59.9295, lng: 10.7155 },
  'Bryggen, Bergen': { lat: 60.3972, lng: 5.3233 },
  Flåm: { lat: 60.8631, lng: 7.1145 },
  Geiranger: { lat: 62.1015, lng: 7.2057 },
  Tromsø: { lat: 69.6489, lng: 18.9551 },
  'Strömstad, Sweden': { lat: 58.9395, lng: 11.1712 },
  'No GPS signal': null,
};

const STEP_M = 200;
const DIRECTIONS = [
  { name: 'west', arrow: '←', north: 0, east: -1 },
  { name: 'north', arrow: '↑', north: 1, east: 0 },
  { name: 'south', arrow: '↓', north: -1, east: 0 },
  { name: 'east', arrow: '→', north: 0, east: 1 },
];

const PERMISSIONS = [
  ['locationPermission', 'Allow location'],
  ['pushPermission', 'Allow notifications'],
] as const;

function asText(point: Point | null): string {
  return point ? `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}` : '';
}

function moveOnEnter({ key, currentTarget: field }: KeyboardEvent<HTMLInputElement>): void {
  field.setCustomValidity('');
  if (key !== 'Enter') return;
  const [lat, lng, ...extra] = field.value
    .trim()
    .split(/[,\s]+/)
    .map(Number);
  const position = pointSchema.safeParse({ lat, lng }).data;
  if (position && extra.length === 0) return useDevice.setState({ position });
  field.setCustomValidity('Type latitude and longitude, such as 59.91, 10.73.');
  field.reportValidity();
}

export function DeviceControls(): ReactElement {
  const device = useDevice();
  const awake = useHolds(holds => holds.screenAwake > 0);
  const { position, fontScale } = device;
  const here = asText(position);
  const [place = ''] = Object.entries(PLACES).find(([, point]) => asText(point) === here) ?? [];

  return (
    <fieldset>
      <legend>This phone</legend>
      <label>
        Position
        <select
          value={place}
          onChange={({ target }) => useDevice.setState({ position: PLACES[target.value] })}
        >
          <option value="" disabled>
            Elsewhere
          </option>
          {Object.keys(PLACES).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <input
        key={here}
        aria-label="Latitude, longitude"
        defaultValue={here}
        onKeyDown={moveOnEnter}
      />
      <p>
        {DIRECTIONS.map(({ name, arrow, north, east }) => (
          <button
            key={name}
            title={`Move ${STEP_M} m ${name}`}
            onClick={() =>
              useDevice.setState({
                position: shifted(position ?? AKER_BRYGGE, north * STEP_M, east * STEP_M),
              })
            }
          >
            {arrow}
          </button>
        ))}
      </p>
      <label>
        System text size: {fontScale.toFixed(1)}×
        <input
          type="range"
          min={1}
          max={3.6}
          step={0.1}
          value={fontScale}
          onChange={({ target }) => useDevice.setState({ fontScale: target.valueAsNumber })}
        />
      </label>
      {PERMISSIONS.map(([permission, label]) => (
        <label key={permission}>
          <input
            type="checkbox"
            checked={device[permission] === 'granted'}
            onChange={({ target }) =>
              useDevice.setState({ [permission]: target.checked ? 'granted' : 'denied' })
            }
          />
          {label}
        </label>
      ))}
      {awake && <p>The app is keeping the screen awake.</p>}
    </fieldset>
  );
}
