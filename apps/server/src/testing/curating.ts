import { unwrap } from '@skingrade/contract';
import { applyChanges, entryOf, type AdminClient, type Entry, type Section } from '@skingrade/contract/admin';

/** A change to the draft as it stands: `fields` on top of the entry, or its removal for null. */
export async function changeTo(api: AdminClient, section: Section, key: string, fields: Entry | null) {
  const { published, changes } = await unwrap(api.getDraft());
  const before = entryOf(applyChanges(published, changes), section, key);
  return { section, key, before, after: fields && { ...before, ...fields } };
}

export const edit = async (api: AdminClient, section: Section, key: string, fields: Entry | null) =>
  api.editDraft({ body: { changes: [await changeTo(api, section, key, fields)] } });

export async function publish(api: AdminClient, note = 'A test.') {
  const { fingerprint } = await unwrap(api.getDraft());
  return api.publishDraft({ body: { fingerprint, note } });
}
