import declared from '../../firestore.indexes.json';
import { urlOf } from '../../dev/emulator/ports';

interface Index {
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface UsageReport {
  reports?: { index: Index & { name: string } }[];
}

function describe(collection: string | undefined, { queryScope, fields }: Index): string {
  const parts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${queryScope} ${collection} (${parts.join(', ')})`;
}

const DECLARED = declared.indexes.map(index => describe(index.collectionGroup, index));

/**
 * The emulator answers any query, where production refuses one that lacks its index. It does list
 * the composite indexes that a project's queries have called for, and each must be declared.
 */
export async function checkQueriesAreIndexed(projectId: string): Promise<void> {
  const project = `projects/${projectId}`;
  const usage = `${project}:indexUsage?database=${project}/databases/(default)`;
  const response = await fetch(`${urlOf('firestore')}/emulator/v1/${usage}`);
  const { reports = [] } = (await response.json()) as UsageReport;
  const missing = reports
    .map(({ index }) => describe(index.name.split('/').at(-3), index))
    .filter(index => !DECLARED.includes(index));
  if (missing.length > 0) throw new Error(`firestore.indexes.json lacks:\n${missing.join('\n')}`);
}
