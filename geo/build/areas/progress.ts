const QUIET_MS = 3000;

/** Yields the items. It reports at the start, and then every few seconds how far it has come. */
export function* withProgress<Item>(
  items: readonly Item[],
  task: string,
  report: (line: string) => void,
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
