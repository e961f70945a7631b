import { pointSchema, type Point } from '@domain/shared/geometry';
import type { Geo, Route } from '../types';

export const REQUESTS = [
  'search <text>',
  'locate <lat,lng>',
  'road <lat,lng> <lat,lng>',
  'water <lat,lng> <lat,lng>',
];

/** Answers one request of the `geo` command. Whatever is wrong with it comes back as `{error}`. */
export function answer(geo: Geo, request: string): object {
  const [word = '', ...words] = request.trim().split(/\s+/);
  const text = words.join(' ');
  const verb = word.toLowerCase();
  const form = REQUESTS.find(known => known.startsWith(`${verb} `));
  if (!form) return { error: `Unknown request "${word}". Use one of: ${REQUESTS.join('; ')}` };

  if (verb === 'search') {
    const places = geo.search(text).map(({ label, municipality, lat, lng, inNorway }) => ({
      label,
      municipality,
      lat,
      lng,
      inNorway,
    }));
    return { places };
  }

  const points = parsePoints(text);
  if (points?.length !== (verb === 'locate' ? 1 : 2)) {
    return { error: `Write it as "${form}", with points such as 59.9111,10.7528` };
  }
  const [from, to] = points as [Point, Point];
  if (verb === 'locate') return geo.locate(from);
  if (!geo.inNorway(from) || !geo.inNorway(to)) return { error: 'Outside service area' };
  return summary(verb === 'road' ? geo.road(from, to) : geo.water(from, to, 'boat'), verb);
}

function parsePoints(text: string): Point[] | undefined {
  const pairs = text
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .map(pair => /^(-?[\d.]+),(-?[\d.]+)$/.exec(pair))
    .map(match => match && { lat: Number(match[1]), lng: Number(match[2]) });
  return pointSchema.array().safeParse(pairs).data;
}

function summary(route: Route | null, by: string): object {
  if (!route) return { error: `Not reachable by ${by}` };
  const { distanceM, durationS, estimated } = route;
  return { distanceM, durationS, estimated };
}
