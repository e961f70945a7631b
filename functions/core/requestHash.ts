import { createHash } from 'node:crypto';

/** Identifies a parsed request's content. Parsing has put its fields in the schema's order. */
export function hashRequest(request: object): string {
  return createHash('sha256').update(JSON.stringify(request)).digest('base64url');
}
