import { VectorTile } from '@mapbox/vector-tile';
import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PbfReader } from 'pbf';
import pointInPolygon from 'point-in-polygon-hao';
import { describe, expect, it } from 'vitest';
import { packOf } from '../../../../test/osm/pack';
import { Sketch } from '../../../../test/osm/sketch';

const COAST = { natural: 'coastline' };
const [SOUTH_WEST, NORTH_EAST] = [
  [-1000, -1000],
  [1000, 1000],
];

/** Anticlockwise. */
const square = ([east, north], half) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [east + x * half, north + y * half]);

/** The features of all tiles of one zoom, by layer. */
function drawn(extracts, zoom = 14) {
  const directory = join(packOf(...extracts).packDir, 'app/tiles/streets', String(zoom));
  const layers = {};
  for (const file of readdirSync(directory, { recursive: true }).filter(name =>
    name.endsWith('.pbf'),
  )) {
    const [x, y] = file.match(/\d+/g).map(Number);
    const tile = new VectorTile(new PbfReader(readFileSync(join(directory, file))));
    for (const [name, layer] of Object.entries(tile.layers)) {
      for (let at = 0; at < layer.length; at++)
        (layers[name] ??= []).push(layer.feature(at).toGeoJSON(x, y, zoom));
    }
  }
  return layers;
}

/** The topmost of land, sea and lakes at a point, or the base map. */
function groundAt(layers, { lat, lng }) {
  const covers = ({ geometry: { type, coordinates } }) =>
    (type === 'Polygon' ? [coordinates] : coordinates).some(
      rings => pointInPolygon([lng, lat], rings) !== false,
    );
  return ['lakes', 'land', 'sea'].find(name => layers[name]?.some(covers)) ?? 'base';
}

function withStreet() {
  const map = new Sketch();
  map.way({ highway: 'primary', name: 'Strandveien 海' }, [-900, 800], [0, 800], [900, 800]);
  return map;
}

it('draws streets by class with names, and buildings, parks, rail and piers', () => {
  const map = withStreet();
  map.way({ highway: 'residential', oneway: 'yes', bridge: 'yes' }, [0, 800], [0, 0]);
  map.way(
    { building: 'yes', 'addr:street': 'Hemmelig vei', 'addr:housenumber': '1' },
    ...square([50, 50], 10),
  );
  map.way({ leisure: 'park' }, ...square([-400, 300], 300));
  map.way({ railway: 'rail' }, [-900, 900], [900, 900]);
  map.way({ man_made: 'pier' }, [0, 0], [0, -80]);
  map.node([90, 90], { tourism: 'hotel', name: 'Hotell Måken' });

  const near = drawn([map.toPbf()]);
  expect(Object.keys(near)).toEqual(
    expect.arrayContaining(['buildings', 'cover', 'rails', 'jetties']),
  );
  expect(near.roads.map(road => road.properties)).toContainEqual(
    expect.objectContaining({ kind: 'street', level: 'bridge', oneway: 'forward' }),
  );
  expect(near.streetNames[0].properties.name).toBe('Strandveien');
  expect(near.places[0].properties).toMatchObject({ kind: 'hotel', name: 'Hotell Måken' });
  expect(JSON.stringify(near)).not.toContain('Hemmelig');

  const far = drawn([map.toPbf()], 9);
  expect(far.buildings).toBeUndefined();
  expect(new Set(far.roads.map(road => road.properties.kind))).toEqual(new Set(['main']));
});

it('draws each house number once, and only in the closest tiles', () => {
  const map = withStreet();
  map.way({ building: 'yes', 'addr:housenumber': '3' }, ...square([50, 780], 10));
  map.node([100, 780], { 'addr:housenumber': '5 b' });
  map.node([102, 781], { 'addr:housenumber': '5B', name: 'Kiosken', shop: 'kiosk' });

  const labels = drawn([map.toPbf()]).houseNumbers;
  expect(labels.map(({ properties, geometry }) => [properties.number, geometry.type])).toEqual([
    ['5B', 'Point'],
    ['3', 'Point'],
  ]);
  expect(drawn([map.toPbf()], 13).houseNumbers).toBeUndefined();
});

describe('the shore', () => {
  /** Land to the north with a narrow inlet, and an island in the sea. */
  const shore = [
    [-1300, 0],
    [-950, 10],
    [-40, 130],
    [0, 700],
    [40, 130],
    [500, -200],
    [950, -200],
    [1300, -200],
  ];
  const island = square([-400, -500], 330);
  const map = withStreet();
  map.way(COAST, ...shore.slice(3));
  map.way(COAST, ...shore.slice(0, 4));
  map.way(COAST, ...island);
  const land = [[...shore, [1300, 2000], [-1300, 2000], shore[0]], island];
  const truthAt = spot => (land.some(ring => pointInPolygon(spot, [ring])) ? 'land' : 'sea');

  it.each([
    ['whole ways', [map.toPbf({ bounds: map.boxOf(SOUTH_WEST, NORTH_EAST) })]],
    ['ways cut at the edge', [map.cut(SOUTH_WEST, NORTH_EAST)]],
    [
      'two overlapping extracts',
      [
        map.cut(SOUTH_WEST, [600, 1000], { shortened: true }),
        map.cut([-100, -1000], NORTH_EAST, { shortened: true }),
      ],
    ],
  ])('parts land from sea everywhere, given %s', (_, extracts) => {
    const layers = drawn(extracts);
    const metres = fc.integer({ min: -990, max: 990 });
    fc.assert(
      fc.property(metres, metres, (east, north) => {
        const spot = [east, north];
        fc.pre(square(spot, 3).every(corner => truthAt(corner) === truthAt(spot)));
        expect(groundAt(layers, map.at(spot))).toBe(truthAt(spot));
      }),
      { seed: 1814, numRuns: 500, unbiased: true },
    );
    expect(groundAt(layers, map.at([0, -1100]))).toBe('base');
  });

  it('is left to the base map beyond where the coast stops', () => {
    const cut = withStreet();
    cut.way(COAST, [-3500, 0], [0, 0]);
    const layers = drawn([cut.toPbf({ bounds: cut.boxOf([-3000, -3000], [3000, 3000]) })]);
    const spots = [
      [-1500, 200],
      [-1500, -200],
      [900, -200],
    ];
    expect(spots.map(spot => groundAt(layers, cut.at(spot)))).toEqual(['land', 'sea', 'base']);
  });
});

describe('a lake of several ways', () => {
  function lake(half) {
    const map = withStreet();
    const outline = square([0, 500 - half], half);
    const member = (role, spots) => ({ type: 'way', role, ref: map.way({}, ...spots) });
    map.relation({ type: 'multipolygon', natural: 'water' }, [
      member('outer', outline.slice(0, 3)),
      member('outer', [outline[4], outline[3], [-950, 500], [0, 600], [950, 500], outline[2]]),
      member('inner', square([0, 0], 100)),
    ]);
    return map;
  }

  it('is drawn with its island', () => {
    const map = lake(1000);
    const layers = drawn([map.toPbf({ bounds: map.boxOf(SOUTH_WEST, NORTH_EAST) })]);
    expect(groundAt(layers, map.at([300, 0]))).toBe('lakes');
    expect(groundAt(layers, map.at([0, 0]))).not.toBe('lakes');
  });

  it('is left to the base map when most of it is cut away', () => {
    const map = lake(5000);
    expect(groundAt(drawn([map.cut(SOUTH_WEST, NORTH_EAST)]), map.at([0, 550]))).toBe('base');
  });
});
