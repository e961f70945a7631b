import { pointSchema, type Point } from '@domain/shared/geometry';
import { summarizeSearch } from '@domain/shared/places';
import { daySchema, startOfDay } from '@domain/shared/time';
import { ROAD_SERVICES, type Geo, type RoadOptions, type Route } from '../types';

export const REQUESTS = [
  'search <text>',
  'locate <lat,lng>',
  'road <lat,lng> <lat,lng> [taxi|limo] [YYYY-MM-DD]',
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
    const places = summarizeSearch(geo.search(text)).places.map(
      ({ label, municipality, lat, lng, inNorway }) => ({
        label,
        municipality,
        lat,
        lng,
        inNorway,
      }),
    );
    return { places };
  }

  const { options, rest } = verb === 'road' ? parseRoadOptions(words) : { rest: words };
  const points = parsePoints(rest.join(' '));
  if (points?.length !== (verb === 'locate' ? 1 : 2)) {
    const [required, ...optional] = form.split(/ (?=\[)/);
    const hint = optional.length > 0 ? `, and optionally ${optional.join(' ')}` : '';
    return { error: `Write it as "${required}", with points such as 59.9111,10.7528${hint}` };
  }
  const [from, to] = points as [Point, Point];
  if (verb === 'locate') {
    const { label, inNorway } = geo.locate(from);
    return { label, inNorway };
  }
  if (!geo.inNorway(from) || !geo.inNorway(to)) return { error: 'Outside service area' };
  return summary(verb === 'road' ? geo.road(from, to, options) : geo.water(from, to, 'boat'), verb);
}

/** Takes one service and one date out of `words`, wherever they stand. */
function parseRoadOptions(words: string[]): { options?: RoadOptions; rest: string[] } {
  const lowerCaseWords = words.map(word => word.toLowerCase());
  const service = ROAD_SERVICES.find(code => lowerCaseWords.includes(code));
  const day = words.find(word => daySchema.safeParse(word).success);
  return {
    options: { service, departureTime: day === undefined ? undefined : startOfDay(day) },
    rest: lowerCaseWords.filter(word => word !== service && word !== day),
  };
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
