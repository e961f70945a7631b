import { GrpcStatus, type DocumentSnapshot, type QuerySnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Services } from './services';

type Logging = Pick<Services, 'log'>;

/** A document that the operator typed, with its `id`. A bad one is logged and counts as missing. */
export function parseDocument<Schema extends z.ZodType>(
  { log }: Logging,
  schema: Schema,
  document: DocumentSnapshot | undefined,
): z.output<Schema> | null {
  if (!document?.exists) return null;
  const parsed = schema.safeParse({ ...document.data(), id: document.id });
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  log.error(`${document.ref.path} is left out. ${faults.join('; ')}`);
  return null;
}

export function parseDocuments<Schema extends z.ZodType>(
  logging: Logging,
  schema: Schema,
  { docs }: QuerySnapshot,
): z.output<Schema>[] {
  return docs
    .map(document => parseDocument(logging, schema, document))
    .filter(data => data !== null);
}

/** True when a write failed because it would have created a document that is there already. */
export function alreadyExists(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}
