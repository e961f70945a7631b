import path from 'node:path';

/** A path inside the checkout. */
export function fromRoot(...parts: string[]): string {
  return path.join(__dirname, '..', ...parts);
}
