// Makes geo/data/glyphs from the app's fonts. Run it again after changing a font or a map icon:
//   npm install --prefix /tmp/sources fontnik@0.7.7
//   npx tsx geo/sources/glyphs.ts /tmp/sources/node_modules
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PLACE_ICONS } from '../build/tiles/icons';
import { MAP_FONTS, TEXT_BLOCKS } from '../mapPack';

interface Fontnik {
  range(
    options: { font: Buffer; start: number; end: number },
    done: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

const load = createRequire(__filename);
const fontnik = load(path.resolve(process.argv[2] ?? 'node_modules', 'fontnik')) as Fontnik;
const root = path.join(__dirname, '../..');

function writeGlyphs(fontDir: string, name: string, blocks: Iterable<number>): void {
  const font = readFileSync(path.join(root, fontDir, `${name}.ttf`));
  const outDir = path.join(root, 'geo/data/glyphs', name);
  mkdirSync(outDir, { recursive: true });

  for (const block of blocks) {
    const [start, end] = [block * 256, block * 256 + 255];
    fontnik.range({ font, start, end }, (error, glyphs) => {
      if (error) throw error;
      writeFileSync(path.join(outDir, `${start}-${end}.pbf`), glyphs);
    });
  }
}

writeGlyphs('src/assets/fonts', MAP_FONTS.regular, TEXT_BLOCKS);
writeGlyphs('src/assets/fonts', MAP_FONTS.strong, TEXT_BLOCKS);
writeGlyphs(
  'node_modules/@react-native-vector-icons/ionicons/fonts',
  MAP_FONTS.icons,
  new Set(Object.values(PLACE_ICONS).map(codePoint => codePoint >> 8)),
);
