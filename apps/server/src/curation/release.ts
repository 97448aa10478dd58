import { isNewerReference } from '@skingrade/contract';
import { carryChanges, changesBetween, problemsOf } from '@skingrade/contract/admin';
import type { Reference } from '@skingrade/core';
import type { Knex } from 'knex';
import { withDraft, writeDraft } from './draft';
import { addVersion, versions } from './versions';

/**
 * Takes the reference that this release bundles, if it is the first or is newer than the last one taken.
 * Each field that curators changed keeps their value, and the rest follow the release. If the two together
 * break a rule, the published content stays, and the release's changes wait in the draft to be mended.
 */
export async function takeBundle(db: Knex, bundle: Reference): Promise<void> {
  const release = { kind: 'release', edition: bundle.version, actor: null, bundle } as const;
  const last = (await versions(db).where({ kind: 'release' }).orderBy('number', 'desc').first('bundle'))
    ?.bundle;
  if (!last) {
    const note = 'The reference that SkinGrade came with.';
    await db.transaction((trx) => addVersion(trx, { ...release, content: bundle, note }));
    return;
  }
  if (!isNewerReference(bundle.version, last.version)) return;

  await withDraft(db, async (draft, trx) => {
    const merged = carryChanges(changesBetween(last, draft.published), bundle);
    const [content, note] =
      problemsOf(merged).length === 0
        ? [merged, 'The reference of a new release, with curators’ edits kept.']
        : [draft.published, 'A new release’s changes clash with curators’ edits, and wait in the draft.'];
    await writeDraft(trx, draft, content, carryChanges(draft.changes, merged));
    await addVersion(trx, { ...release, content, note });
  });
}
