import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { boundsOf, type Area, type Bounds } from '../../mapPack';
import { writeJson } from '../../storage/jsonFiles';
import { cornersOf, overlapOf } from './box';
import type { Extract } from './extracts';
import { listBlocks, refusal } from './pbf';
import { PLACE_FILTERS } from './places/kinds';
import { DRIVABLE_HIGHWAYS } from './roads/rules';

/** Node reads a smaller national file by itself, so a trial needs no osmium. */
export const MAX_UNFILTERED_BYTES = 10e6;

/** Leaves out buildings, land cover, lakes and paths, which are most of the national file. */
const NETWORK_FILTERS = [
  `w/highway=${DRIVABLE_HIGHWAYS.join()}`,
  'wr/route=ferry',
  'w/man_made=pier,quay',
  'w/natural=coastline',
  'r/type=restriction*',
  ...PLACE_FILTERS,
];

const needsOsmium = ({ file }: Extract) => statSync(file).size > MAX_UNFILTERED_BYTES;

/** Throws if `extract` needs osmium and it is not installed. */
export function requireOsmium(extract: Extract): void {
  if (!needsOsmium(extract) || !spawnSync('osmium', ['--version']).error) return;
  const commands = '"apt install osmium-tool" or "brew install osmium-tool"';
  throw refusal(extract.file, `needs osmium, which is not on PATH. Install it with ${commands}.`);
}

/** An extract with at least the roads, addresses and places of `extract`. */
export function filterNetwork(extract: Extract, workDir: string): Extract {
  if (!needsOsmium(extract)) return extract;
  const args = ['tags-filter', extract.file, ...NETWORK_FILTERS];
  return runOsmium(extract, args, join(workDir, 'network.osm.pbf'));
}

/** An extract with at least everything that `extract` has in `towns`. */
export function cutTowns(extract: Extract, towns: Area[], workDir: string): Extract {
  if (!needsOsmium(extract)) return extract;
  // One outline for all towns, since osmium needs gigabytes for each output.
  const coordinates = mergeOverlapping(towns.map(({ bounds }) => bounds)).map(box => {
    const ring = cornersOf(box).map(({ lat, lng }) => [lng, lat]);
    return [[...ring, ring[0]]];
  });
  const outlineFile = join(workDir, 'towns.geojson');
  writeJson(outlineFile, { type: 'Feature', geometry: { type: 'MultiPolygon', coordinates } });
  const args = ['extract', extract.file, '--polygon', outlineFile, '--strategy', 'smart'];
  return runOsmium(extract, args, join(workDir, 'towns.osm.pbf'));
}

/** osmium would take the overlap of two polygons for a hole. */
function mergeOverlapping(boxes: Bounds[]): Bounds[] {
  for (const box of boxes) {
    const group = boxes.filter(other => overlapOf(box, other));
    if (group.length === 1) continue;
    const rest = boxes.filter(other => !group.includes(other));
    return mergeOverlapping([boundsOf(group.flatMap(cornersOf)), ...rest]);
  }
  return boxes;
}

function runOsmium(extract: Extract, args: string[], outputFile: string): Extract {
  const output = ['--output', outputFile, '--output-format', 'pbf,add_metadata=false'];
  // osmium writes its progress bar and its errors to standard error.
  const { status, signal, error } = spawnSync('osmium', [...args, ...output], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (error) throw error;
  if (signal) {
    throw refusal(
      extract.file,
      `was not read: osmium got ${signal}. It needs 4 GB of free memory.`,
    );
  }
  if (status !== 0) {
    const advice = 'Check the free disk space, or download it again.';
    throw refusal(extract.file, `was not read: osmium failed with the message above. ${advice}`);
  }
  return { ...extract, blocks: listBlocks(outputFile).slice(1) };
}
