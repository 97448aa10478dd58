import { Anchor, Button, Group } from '@mantine/core';
import { keyOf, listOf, nameOf, SECTION_NOUNS, type Entries, type Section } from '@skingrade/contract/admin';
import type { Reference } from '@skingrade/core';
import { Plus, SearchX } from 'lucide-react';
import { Link } from 'react-router';
import { useDraft, type OpenDraft } from '../../data/draft';
import { Page } from '../../ui/page';
import { SearchBox, useListing } from '../../ui/listing';
import { editorPath, SECTION_PAGES } from '../../ui/sections';
import { Empty, Loaded } from '../../ui/states';
import { DataTable, type Column } from '../../ui/table';
import { ChangeTag } from '../../ui/tags';

interface EntryListProps<S extends Section> {
  section: S;
  lead: string;
  /** Those after the name. */
  columns: (reference: Reference) => Column<Entries[S]>[];
  searchedWords: (entry: Entries[S]) => string[];
}

export function EntryList<S extends Section>({ section, lead, columns, searchedWords }: EntryListProps<S>) {
  const { title, path } = SECTION_PAGES[section];
  const noun = SECTION_NOUNS[section];
  const listing = useListing();
  const sought = listing.text.trim().toLowerCase();

  function table({ reference, changes }: OpenDraft) {
    const rows = listOf(reference, section).filter((entry) =>
      searchedWords(entry).some((word) => word.toLowerCase().includes(sought)),
    );
    if (rows.length === 0) {
      return (
        <Empty icon={SearchX} title={`No ${noun} found`}>
          Try another spelling, or add it.
        </Empty>
      );
    }
    const name = (entry: Entries[S]) => {
      const key = keyOf(section, entry);
      const change = changes.find((other) => other.section === section && other.key === key);
      return (
        <Group gap="xs">
          <Anchor component={Link} to={editorPath(section, key)} className="row-link" inherit>
            {nameOf({ key, before: null, after: entry })}
          </Anchor>
          {change && <ChangeTag change={change} />}
        </Group>
      );
    };
    return (
      <DataTable
        label={title}
        rows={rows}
        keyOf={(entry) => keyOf(section, entry)}
        columns={[{ title: 'Name', cell: name, width: '28%' }, ...columns(reference)]}
      />
    );
  }

  return (
    <Page
      title={title}
      lead={lead}
      actions={
        <Button component={Link} to={`${path}/new`} leftSection={<Plus size={16} />}>
          Add {noun}
        </Button>
      }
    >
      <SearchBox label={`Search ${title.toLowerCase()}`} listing={listing} />
      <Loaded query={useDraft()}>{table}</Loaded>
    </Page>
  );
}
