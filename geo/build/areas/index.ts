import { mkdtempSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { MapManifest } from '../../mapPack';
import { writeJson } from '../../storage/jsonFiles';
import type { BuildContext } from '../../types';
import { readBorder } from '../places';
import { openExtracts, type Extract } from './extracts';
import { drawNationalMap, drawRegionalMap } from './map';
import { readMapSettings } from './mapSettings';
import { buildNetwork } from './network';
import { cutTowns, filterNetwork, requireOsmium } from './osmium';

/** Comes first in a build, so that a bad extract or setting is refused at once. */
export function checkAreas({ areasDir, dataDir }: BuildContext): void {
  const national = openExtracts(areasDir, readBorder(dataDir)).find(one => one.isNational);
  if (!national) return;
  requireOsmium(national);
  readMapSettings(dataDir);
}

/** Adds the streets, addresses and map of the operator's extracts to a pack that has the base. */
export function buildAreas(context: BuildContext): void {
  const workDir = mkdtempSync(join(context.outDir, 'work-'));
  try {
    writeJson(join(context.outDir, 'app/map.json'), addAreas(context, workDir));
  } finally {
    rmSync(workDir, { recursive: true });
  }
}

function addAreas(context: BuildContext, workDir: string): MapManifest {
  const { areasDir, dataDir, report } = context;
  const extracts = openExtracts(areasDir, readBorder(dataDir));
  if (extracts.length === 0) {
    report('Areas: none, so no streets or addresses (docs/areas.md)');
    return { areas: [] };
  }
  report(`Areas: ${extracts.length}`);
  const national = extracts.find(({ isNational }) => isNational);
  if (!national) {
    const { regions, labels } = buildNetwork(extracts, context, workDir);
    return drawRegionalMap({ extracts, regions, labels }, context);
  }

  const replaceNational = (parts: Extract[]) =>
    extracts.flatMap(extract => (extract === national ? parts : extract));
  report(`  Selecting roads, addresses and places from ${basename(national.file)}…`);
  const network = buildNetwork(
    replaceNational([filterNetwork(national, workDir)]),
    context,
    workDir,
  );

  const settings = readMapSettings(dataDir);
  report(`  Cutting out ${settings.towns.length} towns…`);
  const towns = settings.towns.length > 0 ? [cutTowns(national, settings.towns, workDir)] : [];
  return drawNationalMap({ ...network, extracts: replaceNational(towns) }, settings, context);
}
