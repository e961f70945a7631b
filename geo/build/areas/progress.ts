const QUIET_MS = 5000;

export type Report = (line: string) => void;

/** Yields the items. It reports at the start, and then every few seconds how far it has come. */
export function* withProgress<Item>(
  items: readonly Item[],
  task: string,
  report: Report,
): Generator<Item> {
  report(`  ${task}…`);
  let reportedAt = Date.now();
  for (const [index, item] of items.entries()) {
    if (Date.now() - reportedAt > QUIET_MS) {
      report(`  ${task}: ${Math.floor((100 * index) / items.length)}%`);
      reportedAt = Date.now();
    }
    yield item;
  }
}
