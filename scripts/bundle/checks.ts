import type { PhoneBundle } from './phone';

const MAX_HERMES_BYTES = 8_000_000;
/** The worklets runtime itself names the hash a few times. Compiled worklets add hundreds. */
const FEWEST_WORKLET_HASHES = 100;
const TOOLING = /^(dev|test|bench|scripts)[\\/]/;

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

export function toolingFaults(inputs: string[]): string[] {
  return inputs
    .filter(file => TOOLING.test(file))
    .map(file => `holds ${file}, which must not ship`);
}

export function phoneFaults({ code, inputs, hermesBytes }: PhoneBundle): string[] {
  const faults = toolingFaults(inputs);
  if (!inputs.includes('index.js')) {
    faults.push('has a source map without index.js, so its contents cannot be checked');
  }
  if (code.split('__workletHash').length <= FEWEST_WORKLET_HASHES) {
    faults.push("has no compiled worklets. Check the worklets plugin in Babel's config");
  }
  if (hermesBytes >= MAX_HERMES_BYTES) {
    faults.push(`is ${megabytes(hermesBytes)}, and must be under ${megabytes(MAX_HERMES_BYTES)}`);
  }
  return faults;
}
