import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';
import { SECOND } from '@domain/shared/time';

export type Unsubscribe = () => void;

export interface Listener<Value> {
  onData(value: Value): void;
  /** Told whether the server is being heard. */
  onLink?(live: boolean): void;
}

const WITH_METADATA = { includeMetadataChanges: true };
const LONGEST_PAUSE = 30 * SECOND;

/**
 * Passes on the server's snapshots only: phones have no disk cache, so a cached snapshot can be
 * falsely empty. Firestore ends a listener at its first error, so this one starts over.
 */
function keepListening<Snapshot extends { metadata: SnapshotMetadata }>(
  start: (onNext: (snapshot: Snapshot) => void, onError: () => void) => Unsubscribe,
  onServerSnapshot: (snapshot: Snapshot) => void,
  onLink?: (live: boolean) => void,
): Unsubscribe {
  let stop: Unsubscribe;
  let pause = SECOND;
  const onNext = (snapshot: Snapshot): void => {
    const live = !snapshot.metadata.fromCache;
    if (live) {
      pause = SECOND;
      onServerSnapshot(snapshot);
    }
    onLink?.(live);
  };
  const onError = (): void => {
    const timer = setTimeout(() => (stop = start(onNext, onError)), pause);
    stop = () => clearTimeout(timer);
    pause = Math.min(pause * 2, LONGEST_PAUSE);
    onLink?.(false);
  };
  stop = start(onNext, onError);
  return () => stop();
}

/** A document that does not fit its schema is logged and left out. */
export function parseDocs<Value>(
  docs: readonly DocumentSnapshot[],
  schema: z.ZodType<Value>,
): Value[] {
  return docs.flatMap(doc => {
    const parsed = schema.safeParse({ ...doc.data(), id: doc.id });
    if (parsed.success) return [parsed.data];
    const fields = parsed.error.issues.map(issue => issue.path.join('.'));
    console.warn(`${doc.ref.path} is left out. Check: ${fields.join(', ')}`);
    return [];
  });
}

/** A missing document is reported as null. */
export function listenToDoc<Value>(
  ref: DocumentReference,
  schema: z.ZodType<Value>,
  { onData, onLink }: Listener<Value | null>,
): Unsubscribe {
  return keepListening<DocumentSnapshot>(
    (onNext, onError) => onSnapshot(ref, WITH_METADATA, onNext, onError),
    doc => (doc.exists() ? parseDocs([doc], schema) : [null]).forEach(value => onData(value)),
    onLink,
  );
}

export function listenToQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  { onData, onLink }: Listener<Value[]>,
): Unsubscribe {
  return keepListening<QuerySnapshot>(
    (onNext, onError) => onSnapshot(query, WITH_METADATA, onNext, onError),
    snapshot => onData(parseDocs(snapshot.docs, schema)),
    onLink,
  );
}
