import { Radio, Stack } from '@mantine/core';
import { unwrap } from '@skingrade/contract';
import type { CatalogImport, ImportProblem } from '@skingrade/contract/admin';
import { counted } from '@skingrade/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../data/api';
import { Card } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { DataTable, Pager } from '../../ui/table';

const WORDS = {
  rejected: {
    title: 'Rejected rows',
    lead: 'Mend them in the file and import it again. Rows are numbered as in a spreadsheet.',
  },
  note: { title: 'Notes', lead: 'These rows are taken, with a remark.' },
};

export function Problems({ run, kind }: { run: CatalogImport; kind: ImportProblem['kind'] }) {
  const [shown, setShown] = useState({ cause: '', page: 1 });
  const problems = useQuery({
    queryKey: ['import problems', run, kind, shown],
    queryFn: () => unwrap(api.listImportProblems({ params: { id: run.id }, query: { kind, ...shown } })),
    placeholderData: keepPreviousData,
  });
  return (
    <Card {...WORDS[kind]}>
      <Loaded query={problems}>
        {({ items, total, causes }) => (
          <>
            {causes.length > 0 && (
              <Radio.Group
                label="Show"
                value={shown.cause}
                onChange={(cause) => setShown({ cause, page: 1 })}
              >
                <Stack gap="xs" mt={4}>
                  <Radio value="" label="Every cause" />
                  {causes.map(({ cause, count }) => (
                    <Radio
                      key={cause}
                      value={cause}
                      label={
                        <>
                          <b>{counted(count, 'row')}:</b> {cause}
                        </>
                      }
                    />
                  ))}
                </Stack>
              </Radio.Group>
            )}
            <DataTable
              label={WORDS[kind].title}
              wraps
              rows={items}
              keyOf={({ row }) => row}
              columns={[
                { title: 'Row', cell: ({ row }) => row, width: 70 },
                { title: 'Product', cell: ({ product }) => <b>{product}</b>, width: '38%' },
                { title: 'Cause', cell: ({ cause }) => cause, whole: true },
              ]}
            />
            <Pager page={shown.page} total={total} onChange={(page) => setShown({ ...shown, page })} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
