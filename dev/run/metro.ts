import type * as Metro from 'metro';
import { fromRoot } from '../../scripts/root';

export const BROWSER_ENTRY = 'dev/browser/main';
export const BROWSER_METRO_CONFIG = 'dev/browser/metro.config.js';

const PROGRESS_INTERVAL_MS = 5000;

type MetroConfig = Awaited<ReturnType<typeof Metro.loadConfig>>;

export type ProgressListener = (line: string) => void;

/** Metro's config for the browser preview. `onProgress` gets its file counts and compile errors. */
export async function loadBrowserConfig(onProgress?: ProgressListener): Promise<MetroConfig> {
  const { loadConfig } = await import('metro');
  const config = await loadConfig({ cwd: fromRoot(), config: fromRoot(BROWSER_METRO_CONFIG) });
  const reportFileCount = createFileCountReporter(onProgress);
  return {
    ...config,
    reporter: {
      update(event) {
        if (event.type === 'bundle_transform_progressed') {
          reportFileCount(event.transformedFileCount, event.totalFileCount);
        }
        if (event.type === 'bundling_error') onProgress?.(event.error.message);
      },
    },
  };
}

export function createFileCountReporter(
  onProgress?: ProgressListener,
): (compiledCount: number, totalCount: number) => void {
  let reportedAt = Date.now();
  return (compiledCount, totalCount) => {
    if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = Date.now();
    onProgress?.(`  Compiled ${compiledCount} of the ${totalCount} files found so far`);
  };
}
