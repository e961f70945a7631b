// Which directory may import which. test/lint/imports.test.ts tries each direction.
import { readdirSync } from 'node:fs';
import path from 'node:path';

// Layers, lowest first. A directory may import only those of earlier rows. One that is not
// listed may import every listed one, so list a new directory once another needs to import it.
const SRC_LAYERS = [
  ['assets', 'i18n'],
  ['services'],
  ['theme'],
  ['components'],
  ['map', 'navigation'],
  ['modules'],
  ['app', 'phone'],
];
const MODULE_LAYERS = [
  ['auth'],
  ['booking'],
  ['payment', 'favourites', 'notifications'],
  ['ride', 'driver'],
  ['trips'],
  ['rental', 'profile'],
  ['host'],
];
const FUNCTIONS_LAYERS = [
  ['core'],
  ['jobs'],
  ['mail'],
  ['firebase'],
  ['users'],
  ['fleet'],
  ['bookings'],
  ['payments', 'notifications'],
  ['receipts', 'ratings', 'favourites', 'places', 'history'],
  ['cards'],
  ['rides', 'rentals'],
  ['accounts'],
  ['operator'],
];

const TESTS = ['**/*.test.{ts,tsx}'];
const TOOLING = ['./dev', './test', './bench', './scripts'];

function listDirectories(parent) {
  return readdirSync(path.join(import.meta.dirname, parent), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

/** One zone for each directory of `parent`. It may import `publicPath` of each lower directory. */
function createLayerZones(parent, layers, publicPath = '') {
  return listDirectories(parent).map(name => {
    const layerIndex = layers.findIndex(layer => layer.includes(name));
    const lowerNames = (layerIndex === -1 ? layers : layers.slice(0, layerIndex)).flat();
    const allowedPaths = lowerNames.map(lowerName => `${lowerName}${publicPath}`);
    return {
      target: `./${parent}/${name}`,
      from: `./${parent}`,
      except: [name, ...allowedPaths],
      message: `Within ${parent}, ${name} may import only: ${allowedPaths.join(', ') || 'itself'}.`,
    };
  });
}

const layerZones = [
  ...createLayerZones('src', SRC_LAYERS),
  ...createLayerZones('src/modules', MODULE_LAYERS, '/index.ts'),
  ...createLayerZones('functions', FUNCTIONS_LAYERS),
  {
    target: ['./src/app', './src/phone', './dev/browser', './dev/phone', './dev/standIns'],
    from: './src/modules',
    except: listDirectories('src/modules').map(name => `${name}/index.ts`),
    message: 'Import a module through its index.',
  },
  { target: ['./dev', './scripts'], from: ['./test', './bench'] },
];

const shippedCodeZones = [
  { target: ['./index.js', './src'], from: [...TOOLING, './functions'] },
  { target: './functions', from: [...TOOLING, './src'] },
  { target: './geo', from: [...TOOLING, './src', './functions'] },
  { target: './domain', from: [...TOOLING, './src', './functions', './geo'] },
];

const deepRelativeImport = {
  regex: '^(\\.\\./){3}',
  message: 'Use an alias (@/, @domain/ or @geo/) instead of climbing three levels.',
};
const firebaseImport = {
  regex: '^@?firebase',
  message: "Only src/services and a module's queries import Firebase.",
};

function restrictPaths(zones) {
  return { 'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] };
}

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

// A later entry replaces an earlier one's options, so each repeats those that still apply.
export const importRules = [
  { files: ['{dev,scripts}/**/*.{ts,tsx}'], rules: restrictPaths(layerZones) },
  {
    files: ['index.js', '{src,domain,geo,functions}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: restrictPaths([...layerZones, ...shippedCodeZones]),
  },
  {
    files: ['{src,domain,geo,functions,dev}/**/*.{ts,tsx}'],
    ignores: ['geo/**/*.test.ts'],
    rules: restrictImports(deepRelativeImport),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**', 'src/modules/*/*[qQ]ueries.ts', ...TESTS],
    rules: restrictImports(deepRelativeImport, firebaseImport),
  },
];
