const CLOCK = /^(\d+):(\d\d?)(?::(\d\d?))?(?: ?(?:h|t|hours?|timer?))?$/;
const QUANTITY = /(\d+(?:\.\d+)?) ?([a-z]*)\.? ?/g;
const UNITS: [unit: RegExp, seconds: number][] = [
  [/^(d|days?)$/, 86_400],
  [/^(h|hrs?|hours?|t|timer?)$/, 3600],
  [/^(|m|mins?|minutes?|minutt(er)?)$/, 60],
  [/^(s|secs?|seconds?|sek)$/, 1],
];

/** Reads a `duration` tag: 40, 0:40, 00:40:00, PT40M, "40 min" or "1 t 10 min". */
export function parseDurationS(duration: string): number | undefined {
  const text = duration
    .split(';')[0]!
    .trim()
    .toLowerCase()
    .replace(/^(~|ca\.?) ?/, '')
    .replace(',', '.');
  const clock = CLOCK.exec(text);
  if (clock) {
    const [, hours, minutes, seconds = 0] = clock;
    return 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds) || undefined;
  }

  // Without its P and T, an ISO 8601 duration is a list of quantities too.
  const quantities = text.startsWith('p') ? text.replace(/[pt]/g, '') : text;
  if (quantities.replace(QUANTITY, '') !== '') return undefined;
  let totalS = 0;
  for (const [, amount, unit] of quantities.matchAll(QUANTITY)) {
    totalS += Number(amount) * (UNITS.find(([pattern]) => pattern.test(unit!))?.[1] ?? NaN);
  }
  return totalS || undefined;
}
