import { Anchor } from '@mantine/core';
import { unwrap } from '@skingrade/contract';
import type { CatalogImport } from '@skingrade/contract/admin';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { FileUp } from 'lucide-react';
import { Link } from 'react-router';
import { api } from '../../data/api';
import { count, formatMoment } from '../../ui/format';
import { Page } from '../../ui/page';
import { useListing } from '../../ui/listing';
import { Empty, Loaded } from '../../ui/states';
import { DataTable, Pager, TwoLines, type Column } from '../../ui/table';
import { isUnderWay, POLL_MS, StateTag } from './state';
import { UploadCard } from './upload';

const COLUMNS: Column<CatalogImport>[] = [
  {
    title: 'File',
    width: '44%',
    cell: ({ id, fileName, startedBy, startedAt }) => (
      <TwoLines below={`${startedBy ?? 'The command line'}, ${formatMoment(startedAt)}`}>
        <Anchor component={Link} to={`/imports/${id}`} className="row-link" inherit>
          {fileName}
        </Anchor>
      </TwoLines>
    ),
  },
  { title: 'State', cell: (run) => <StateTag {...run} /> },
  { title: 'Rows', cell: ({ total }) => count(total), align: 'right', minor: true },
  { title: 'Added', cell: ({ added }) => count(added), align: 'right', minor: true },
  { title: 'Updated', cell: ({ updated }) => count(updated), align: 'right', minor: true },
  { title: 'Rejected', cell: ({ rejected }) => count(rejected), align: 'right', minor: true },
];

export function ImportsPage() {
  const { page, turnTo } = useListing();
  const imports = useQuery({
    queryKey: ['imports', page],
    queryFn: () => unwrap(api.listImports({ query: { page } })),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => !!state.data?.items.some(isUnderWay) && POLL_MS,
  });
  return (
    <Page
      title="Imports"
      lead="Fill or update the catalog from a file. Importing the same file twice doubles nothing."
    >
      <UploadCard />
      <Loaded query={imports}>
        {({ items, total }) =>
          items.length === 0 ? (
            <Empty icon={FileUp} title="No imports yet">
              Each one will be listed here, with its rejected rows.
            </Empty>
          ) : (
            <>
              <DataTable label="Imports" rows={items} keyOf={({ id }) => id} columns={COLUMNS} />
              <Pager page={page} total={total} onChange={turnTo} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
