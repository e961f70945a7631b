import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Span } from '@domain/rental/period';
import type { VehicleSpan } from '@domain/rental/pool';
import type { Source, TransactionContext, WriteContext } from '../core/transact';
import { readByVehicle } from './store';

const BLOCKS = 'vehicleBlocks';

/** `vehicleBlocks/{vehicleId}`: all of a vehicle's blocks, so that one read locks them. */
const blocksSchema = z.object({
  vehicleId: z.string(),
  spans: z.array(z.object({ from: z.int(), until: z.int() })),
});

function parseBlocks(document: DocumentSnapshot): VehicleSpan[] {
  if (!document.exists) return [];
  const { vehicleId, spans } = blocksSchema.parse(document.data());
  return spans.map(span => ({ vehicleId, ...span }));
}

/** Reads outside any transaction, and only the vehicles that have a block. */
export async function listBlocks(
  { db }: Source,
  vehicleIds: readonly string[],
): Promise<VehicleSpan[]> {
  return (await readByVehicle({ db }, db.collection(BLOCKS), vehicleIds)).flatMap(parseBlocks);
}

/** Reads in the transaction, so that none of `vehicleIds` gains a block before it commits. */
export async function lockBlocks(
  { db, tx }: TransactionContext,
  vehicleIds: readonly string[],
): Promise<VehicleSpan[]> {
  const refs = [...new Set(vehicleIds)].map(id => db.collection(BLOCKS).doc(id));
  return (await tx.getAll(...refs)).flatMap(parseBlocks);
}

export function saveBlocks({ db, tx }: WriteContext, vehicleId: string, blocks: Span[]): void {
  const ref = db.collection(BLOCKS).doc(vehicleId);
  const spans = blocks.map(({ from, until }) => ({ from, until })).sort((a, b) => a.from - b.from);
  if (spans.length > 0) tx.set(ref, { vehicleId, spans });
  else tx.delete(ref);
}
