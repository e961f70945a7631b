import { distanceM, type Point } from '@domain/shared/geometry';
import type { Place } from '@geo/places/place';
import { CellGrid } from '../cellGrid';
import type { Boundary } from '../features';
import {
  createContainingFinder,
  createSideFinder,
  hasWholeBoundary,
  type Municipality,
} from './boundaries';
import { cleanName, listAlternativeNames } from './names';
import type { PlaceSurvey } from './survey';

/** A post town's addresses lie within this distance of it, and so do the municipalities accepted. */
const SAME_TOWN_M = 30_000;
/** Further from a cut boundary than this, a point may be beyond another that the extract lacks. */
const BORDER_REACH_M = 10_000;
/** About 250 m each way. Without a whole boundary, the municipality is inferred once for each cell. */
const INFERENCE_GRID = new CellGrid({ lat: 0.0025, lng: 0.005 });
/** About 1 km each way. */
const POST_TOWN_GRID = new CellGrid({ lat: 0.01, lng: 0.02 });
const POST_TOWN_MARGINS = [0, 1, 2, 3];

export interface Locality {
  municipality: string;
  /** Other names that search accepts for it, and the municipalities nearby where it is uncertain. */
  keywords: string[];
}

export type LocalityFinder = (point: Point, postTown?: string) => Locality;

/**
 * Goes by the boundary that contains the point. Where an extract cuts that, it goes by the post
 * town if `bundled` has it, and then by the side of the nearest boundary.
 */
export function createLocalityFinder(survey: PlaceSurvey, bundled: Place[]): LocalityFinder {
  const domestic = bundled.filter(place => !place.foreign);
  const municipalities = survey.boundaries.flatMap(boundary => toMunicipality(boundary, domestic));
  const whole = municipalities.filter(hasWholeBoundary);
  const findContaining = createContainingFinder(whole, survey.nodes);
  const findSide = createSideFinder(
    municipalities.filter(one => !whole.includes(one)),
    survey.nodes,
  );
  const findPostTown = createPostTownFinder(survey);
  const inferred = new Map<string, Locality>();

  function inferLocality(point: Point, postTown: string | undefined): Locality {
    const byDistance = domestic
      .map(place => ({ place, awayM: distanceM(place, point) }))
      .sort((a, b) => a.awayM - b.awayM);
    const nearby = byDistance.filter(({ awayM }) => awayM < SAME_TOWN_M).map(({ place }) => place);
    const town = nearby.find(({ name }) => name.toLowerCase() === postTown?.toLowerCase());
    const side = findSide(point);
    const sides = side && side.distanceM < BORDER_REACH_M ? [side.own, side.opposite] : [];
    const sideNames = sides.flatMap(({ name, aliases }) => [name, ...aliases]);
    if (town) return { municipality: town.municipality, keywords: sideNames };

    return {
      municipality:
        sides[0]?.name ?? (postTown ? capitalize(postTown) : byDistance[0]!.place.municipality),
      keywords: [...sideNames, ...nearby.map(({ municipality }) => municipality)],
    };
  }

  return (point, knownPostTown) => {
    const containing = findContaining(point);
    if (containing) return { municipality: containing.name, keywords: containing.aliases };
    const postTown = knownPostTown ?? findPostTown(point);
    const key = `${INFERENCE_GRID.getCell(point)} ${postTown}`;
    if (!inferred.has(key)) inferred.set(key, inferLocality(point, postTown));
    return inferred.get(key)!;
  };
}

/** Of "Trondheim - Tråante", the name is the one that the bundled places use. */
function toMunicipality({ tags, runs }: Boundary, bundled: Place[]): Municipality | [] {
  const mapped = cleanName(tags.name);
  if (!mapped) return [];
  const names = [mapped, ...(listAlternativeNames(tags) ?? [])];
  const town = bundled.find(({ municipality }) => names.includes(municipality));
  const name = town?.municipality ?? mapped;
  return { name, aliases: names.filter(other => other !== name), runs, town };
}

/** The post town of an address near the point. */
function createPostTownFinder({
  housesByStreet,
}: PlaceSurvey): (point: Point) => string | undefined {
  const postTowns = new Map<number, string>();
  for (const houses of housesByStreet.values()) {
    for (const house of houses) {
      const { postTown } = house.postalArea;
      if (postTown) postTowns.set(POST_TOWN_GRID.getCell(house), postTown);
    }
  }
  return point =>
    POST_TOWN_MARGINS.flatMap(margin =>
      POST_TOWN_GRID.listCellsAround(POST_TOWN_GRID.getCell(point), margin),
    )
      .map(cell => postTowns.get(cell))
      .find(Boolean);
}

/** The postal register writes "MO I RANA". */
function capitalize(name: string): string {
  return name.toLowerCase().replace(/(?<=^|[ -])(?!i |på )./g, letter => letter.toUpperCase());
}
