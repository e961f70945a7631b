import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceM, shifted } from '@domain/shared/geometry';
import { frame, MIN_ZOOM, visibleCentre, zoomedBy, zoomLimits } from './camera';
import { ATTRIBUTION_HEIGHT, layOutControls } from './controlsLayout';

const oslo = { lat: 59.91, lng: 10.73 };
const phone = { width: 390, height: 844, top: 60, bottom: 420 };
const noButtons = [{ right: 0, bottom: 0 }];
const streets = { name: 'oslo', bounds: [10.7, 59.9, 10.8, 59.95], minZoom: 11, maxZoom: 14 };
const placesEvery = metres => [1, 2, 3, 4, 5, 6].map(step => shifted(oslo, step * metres, 0));
const town = { areas: [], places: placesEvery(300) };

function onScreen(point, { centre, zoom }, { width, height }) {
  const size = 512 * 2 ** zoom;
  const northing = ({ lat }) => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return {
    x: width / 2 + ((point.lng - centre.lng) / 360) * size,
    y: height / 2 - ((northing(point) - northing(centre)) / (2 * Math.PI)) * size,
  };
}

describe('framing', () => {
  it('puts one point half way between the banner and the sheet', () => {
    const { x, y } = onScreen(oslo, frame([oslo], phone, noButtons, town), phone);
    expect([x, y].map(Math.round)).toEqual([195, 242]);
  });

  it('never puts one point under a row of buttons', () => {
    for (let open = 56; open < 208; open++) {
      const view = { width: 320, height: 568, top: 0, bottom: 568 - open };
      const row = layOutControls(view, false);
      const { x, y } = onScreen(oslo, frame([oslo], view, row.obstructions, town), view);
      expect(Math.max(320 - 3 * 64 - x, 568 - row.bottom - 56 - y)).toBeGreaterThan(23);
    }
  });

  it('keeps any trip in Norway between the insets, on a small phone too', () => {
    const point = fc.record({
      lat: fc.double({ min: 58, max: 71, noNaN: true }),
      lng: fc.double({ min: 5, max: 31, noNaN: true }),
    });
    const trip = fc.array(point, { minLength: 2, maxLength: 6 });
    fc.assert(
      fc.property(trip, fc.integer({ min: 0, max: 340 }), (points, bottom) => {
        const view = { width: 320, height: 568, top: 60, bottom };
        const camera = frame(points, view, layOutControls(view, false).obstructions, town);
        for (const { x, y } of points.map(one => onScreen(one, camera, view))) {
          expect(Math.min(x, 320 - x, y - 60, 568 - bottom - y)).toBeGreaterThan(0);
        }
      }),
      { seed: 1 },
    );
  });

  it('keeps the pickup marker above the attribution on a short map', () => {
    const markerRadius = 14;
    const view = { ...phone, bottom: 844 - 60 - 165 };
    const camera = frame([oslo, shifted(oslo, 20_000, 0)], view, noButtons, town);
    const attributionTop = view.height - view.bottom - ATTRIBUTION_HEIGHT;
    expect(onScreen(oslo, camera, view).y + markerRadius).toBeLessThan(attributionTop);
  });

  it('gives a northward trip all of a short map below its pin, beside the row of buttons', () => {
    const view = { ...phone, bottom: 844 - 60 - 170 };
    const trip = [oslo, shifted(oslo, 20_000, 5_000)];
    const camera = frame(trip, view, layOutControls(view, false).obstructions, town);
    const [start, end] = trip.map(point => onScreen(point, camera, view));
    expect(end.y - view.top).toBeCloseTo(52);
    expect(start.y - end.y).toBeGreaterThan(80);
    expect(end.x).toBeLessThan(390 - 3 * 64);
  });

  it('stands further back where there is less to see', () => {
    const wilds = { areas: [], places: placesEvery(3_000) };
    expect(frame([oslo], phone, noButtons, town).zoom).toBe(11);
    expect(frame([oslo], phone, noButtons, wilds).zoom).toBe(8.5);
  });

  it('comes down to street level only where the whole trip has streets', () => {
    const short = [oslo, shifted(oslo, 50, 50)];
    expect(frame(short, phone, noButtons, town).zoom).toBe(12.5);
    expect(frame(short, phone, noButtons, { ...town, areas: [streets] }).zoom).toBe(16);
    expect(zoomLimits([oslo, shifted(oslo, 9_000, 0)], [streets]).closest).toBe(14);
  });

  it.each([[[]], [[{ lat: 40.7, lng: -74 }]]])('shows the whole country for %j', focus => {
    const camera = frame(focus, phone, noButtons, town);
    expect(onScreen({ lat: 71.17, lng: 25.78 }, camera, phone).y).toBeGreaterThan(60);
    expect(onScreen({ lat: 57.98, lng: 7.05 }, camera, phone).y).toBeLessThan(424);
  });
});

describe('the zoom buttons', () => {
  const camera = frame([oslo], phone, noButtons, town);

  it('keep the same place in the middle of the open map', () => {
    const closer = zoomedBy(camera, 2, phone, 14);
    expect(distanceM(visibleCentre(closer, phone), oslo)).toBeLessThan(0.01);
  });

  it('stop at the limits', () => {
    expect(zoomedBy(camera, 9, phone, 14).zoom).toBe(14);
    expect(zoomedBy(camera, -20, phone, 14).zoom).toBe(MIN_ZOOM);
  });

  it('stay between the insets as long as one button fits', () => {
    for (let bottom = 0; bottom <= 568 - 60 - 56; bottom++) {
      const layout = layOutControls({ width: 320, height: 568, top: 60, bottom }, false);
      const height = layout.direction === 'column' ? 3 * 56 + 2 * 8 : 56;
      expect(layout.bottom).toBeGreaterThanOrEqual(bottom);
      expect(568 - layout.bottom - height).toBeGreaterThanOrEqual(60);
    }
  });
});
