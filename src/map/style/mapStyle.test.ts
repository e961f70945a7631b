import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, it } from 'vitest';
import { mapColours } from '@/theme/mapColours';
import { mapStyle } from './mapStyle';
import { tripOverlay } from './tripOverlay';

const path = [
  { lat: 59.91, lng: 10.73 },
  { lat: 59.92, lng: 10.75 },
];
const areas = [{ bounds: [10.7, 59.9, 10.8, 59.95] }];

it.each([false, true])("passes MapLibre's validator with a trip on it (dark: %s)", dark => {
  const colours = mapColours(dark);
  const style = mapStyle({
    packUrl: 'asset://map/',
    colours,
    language: 'nb',
    areas,
    hasCountryRoads: true,
  });
  const { id, data, layers } = tripOverlay({ path, estimated: true }, path, colours);

  const whole = {
    ...style,
    sources: { ...style.sources, [id]: { type: 'geojson', data } },
    layers: [...style.layers, ...layers.map(({ layer }) => layer)],
  };
  expect(validateStyleMin(whole)).toEqual([]);
  expect(JSON.stringify(whole)).not.toContain('http');
  expect(style.layers.map(layer => layer.id)).toContain(layers[0].beforeId);
});

it('replaces the schematic roads with the real ones only where the pack has those', () => {
  const options = { packUrl: '/', colours: mapColours(false), language: 'en', areas: [] };
  const styles = [false, true].map(hasCountryRoads => mapStyle({ ...options, hasCountryRoads }));
  expect(styles.map(({ sources }) => 'roads' in sources)).toEqual([false, true]);
  expect(
    styles.map(({ layers }) => layers.find(({ id }) => id === 'base-ways-main').maxzoom),
  ).toEqual([14, 9]);
});
