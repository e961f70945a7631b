// Globals that React Native provides and its own types omit.

declare const performance: { now(): number };
declare const process: { env: Record<string, string | undefined> };

/** Accepts a promise's `resolve`, as the DOM's and Node's declarations do. */
declare function setTimeout(handler: (value: void) => void, timeout: number): number;
