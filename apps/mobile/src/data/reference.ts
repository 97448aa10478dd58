import { ApiError, isNewerReference } from '@skingrade/contract';
import { bundledReference, referenceSchema, type Reference } from '@skingrade/core';
import * as v from 'valibot';
import { api } from './api';
import { defineDocument, useStored } from './database';

/** The server's latest reference. It is kept as text, since a later app may read it by another schema. */
export const downloadedReference = defineDocument(
  'reference',
  v.nullable(v.object({ etag: v.string(), version: v.string(), json: v.string() })),
  () => null,
  { exported: false },
);

const jsonSchema = v.pipe(v.string(), v.parseJson(), referenceSchema);

// Core indexes a reference once for each object, so the same download must stay the same object.
let parsed: { json: string; reference: Reference | null } | undefined;

function parse(json: string): Reference | null {
  if (parsed?.json !== json) {
    const result = v.safeParse(jsonSchema, json);
    parsed = { json, reference: result.success ? result.output : null };
  }
  return parsed.reference;
}

/** The downloaded reference where it is newer than the bundled one and still valid, else the bundled one. */
export async function readReference(): Promise<Reference> {
  const stored = await downloadedReference.read();
  const newer = stored && isNewerReference(stored.version, bundledReference.version);
  return (newer ? parse(stored.json) : null) ?? bundledReference;
}

/** Undefined until the database has been read. */
export const useStoredReference = () =>
  useStored(['reference in use'], [downloadedReference.table], readReference);

export const useReference = (): Reference => useStoredReference() ?? bundledReference;

/** Stores the server's reference if it has changed, and gives its version. The client has validated it. */
export async function updateReference(signal?: AbortSignal): Promise<string> {
  const stored = await downloadedReference.read();
  const held = stored && parse(stored.json);
  const result = await api.getReference(
    {},
    { signal, ...(held && { cached: { etag: stored.etag, value: held } }) },
  );
  if (!result.ok) throw new ApiError(result.failure);

  const { value, etag = '' } = result;
  if (value !== held) {
    await downloadedReference.update(() => ({ etag, version: value.version, json: JSON.stringify(value) }));
  }
  return value.version;
}
