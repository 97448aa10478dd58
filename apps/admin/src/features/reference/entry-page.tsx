import type { UseFormReturnType } from '@mantine/form';
import {
  entryOf,
  keyOf,
  nameOf,
  problemsCausedBy,
  SECTION_NOUNS,
  type Entries,
  type Section,
} from '@skingrade/contract/admin';
import type { Reference } from '@skingrade/core';
import { SearchX } from 'lucide-react';
import type { ComponentType } from 'react';
import { useParams } from 'react-router';
import { editDraft, freshDraft, useDraft } from '../../data/draft';
import { EditorForm } from '../../forms/editor-form';
import { errorsOf } from '../../forms/errors';
import { useEditor } from '../../forms/use-editor';
import { ConfirmButton } from '../../ui/confirm';
import { useList } from '../../ui/listing';
import { Page } from '../../ui/page';
import { SECTION_PAGES } from '../../ui/sections';
import { Empty, Loaded } from '../../ui/states';
import { toast } from '../../ui/toast';

export interface FieldsProps<Values> {
  form: UseFormReturnType<Values>;
  reference: Reference;
  isNew: boolean;
}

interface EntryPageProps<S extends Section> {
  section: S;
  blank: Entries[S];
  Fields: ComponentType<FieldsProps<Entries[S]>>;
}

function EntryEditor<S extends Section>(props: EntryPageProps<S> & { reference: Reference; id?: string }) {
  const { section, blank, Fields, reference, id } = props;
  const { title, path } = SECTION_PAGES[section];
  const noun = SECTION_NOUNS[section];
  const list = useList(path, title);
  const changeOf = (after: Entries[S], before: Entries[S] | null) => ({
    section,
    key: keyOf(section, after),
    before,
    after,
  });

  const editor = useEditor<Entries[S], Entries[S]>({
    loaded: id === undefined ? null : entryOf(reference, section, id),
    valuesOf: (saved) => saved ?? blank,
    check: (values, base) =>
      !base && entryOf(reference, section, keyOf(section, values))
        ? { id: `Another ${noun} already has this id.` }
        : errorsOf(problemsCausedBy([changeOf(values, base)], reference), values),
    save: async (values, base) => {
      const change = changeOf(values, base);
      await editDraft([change]);
      toast(`${nameOf(change)} is saved to the draft.`);
      await list.returnTo();
    },
    reload: async (values) => entryOf((await freshDraft()).reference, section, keyOf(section, values)),
  });
  const { base } = editor;

  if (id !== undefined && !base && !editor.conflict) {
    return (
      <Page title={`No such ${noun}`} back={list}>
        <Empty icon={SearchX} title="It is not in the draft">
          It may have been removed, or the link may be wrong.
        </Empty>
      </Page>
    );
  }

  const removal = base && { ...changeOf(base, base), after: null };
  return (
    <Page
      title={removal ? nameOf(removal) : `New ${noun}`}
      back={list}
      actions={
        removal && (
          <ConfirmButton
            color="red"
            variant="light"
            question={`Remove ${nameOf(removal)}?`}
            consequence="It leaves the draft now, and the app once the draft is published. Until then you can undo this."
            answer="Remove"
            action={async () => {
              await editDraft([removal]);
              toast(`${nameOf(removal)} is removed from the draft.`);
              await list.returnTo();
            }}
          >
            Remove {noun}
          </ConfirmButton>
        )
      }
    >
      <EditorForm editor={editor} saveLabel="Save to draft" cancelTo={list.to}>
        <Fields form={editor.form} reference={reference} isNew={!base} />
      </EditorForm>
    </Page>
  );
}

/** Adds an entry of the reference, or edits the one that the address names. */
export function EntryPage<S extends Section>(props: EntryPageProps<S>) {
  const { id } = useParams();
  return (
    <Loaded query={useDraft()} fresh>
      {({ reference }) => <EntryEditor key={id} {...props} reference={reference} id={id} />}
    </Loaded>
  );
}
