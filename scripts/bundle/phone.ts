import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { SetupError } from '../command';
import { fromRoot } from '../root';

export interface PhoneBundle {
  code: string;
  /** Every source file in the bundle, relative to the checkout. */
  inputs: string[];
  hermesBytes: number;
}

const { resolve } = createRequire(__filename);

const COMPILERS: Record<string, string> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/** Does what a native release build does with the app's code, into dist/<platform>. */
export function bundleForPhone(platform: 'android' | 'ios'): PhoneBundle {
  const compiler = hermesCompiler();
  const outDir = fromRoot('dist', platform);
  const script = path.join(outDir, 'index.js');
  const bytecode = path.join(outDir, 'index.hbc');
  rmSync(outDir, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });

  const flags = {
    platform,
    'entry-file': 'index.js',
    dev: false,
    // Hermes does its own minifying.
    minify: false,
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
    'assets-dest': outDir,
  };
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    ...Object.entries(flags).map(([name, value]) => `--${name}=${value}`),
  ]);
  run(compiler, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, script]);

  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8')) as { sources: string[] };
  return {
    code: readFileSync(script, 'utf8'),
    inputs: sources.map(source => path.relative(fromRoot(), source)),
    hermesBytes: statSync(bytecode).size,
  };
}

function hermesCompiler(): string {
  const host = `${process.platform} ${process.arch}`;
  const binary = COMPILERS[host];
  if (!binary) throw new SetupError(`React Native ships no Hermes compiler for ${host}.`);
  return inPackage('hermes-compiler', `hermesc/${binary}`);
}

function inPackage(name: string, file: string): string {
  return path.join(path.dirname(resolve(`${name}/package.json`)), file);
}

function run(program: string, args: string[]): void {
  execFileSync(program, args, { cwd: fromRoot(), stdio: ['ignore', 'ignore', 'inherit'] });
}
