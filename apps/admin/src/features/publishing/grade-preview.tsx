import { Anchor, Group, Paper, Text } from '@mantine/core';
import { unwrap } from '@skingrade/contract';
import type { GradePreview } from '@skingrade/contract/admin';
import { counted, type Letter } from '@skingrade/core';
import { useQuery } from '@tanstack/react-query';
import { ArrowRight } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { api } from '../../data/api';
import { count } from '../../ui/format';
import { Card } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { DataTable, Pager } from '../../ui/table';
import { LetterBadge } from '../../ui/tags';

const PAGE_SIZE = 10;

function Move({ from, to }: { from: Letter; to: Letter }) {
  return (
    <Group gap={6} wrap="nowrap">
      <LetterBadge letter={from} size={28} />
      <ArrowRight size={16} role="img" aria-label="becomes" />
      <LetterBadge letter={to} size={28} />
    </Group>
  );
}

function summaryOf({ total, checked, moved }: GradePreview): string {
  if (total === 0) return 'The catalog is empty, so no grade would move.';
  const share = `${moved === 0 ? 'None' : count(moved)} of ${counted(checked, 'product')}`;
  if (checked === total) return `${share} would get another letter.`;
  const estimate = moved > 0 ? `, or about ${count(Math.round((moved * total) / checked))} in all` : '';
  return `${share} drawn at random from ${count(total)} would get another letter${estimate}.`;
}

function Moves(preview: GradePreview) {
  const { moved, moves, examples } = preview;
  const [page, setPage] = useState(1);
  return (
    <>
      <Text role="status">{summaryOf(preview)}</Text>
      {moved > 0 && (
        <>
          <Group gap="xs">
            {moves.map((move) => (
              <Paper key={move.from + move.to} withBorder py={6} px="sm">
                <Group gap="sm">
                  <Move {...move} />
                  <Text size="sm">{counted(move.count, 'product')}</Text>
                </Group>
              </Paper>
            ))}
          </Group>
          <DataTable
            label="Products whose grade would move"
            rows={examples.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
            keyOf={({ id }) => id}
            columns={[
              {
                title: examples.length < moved ? `Product (the first ${examples.length})` : 'Product',
                cell: ({ id, name }) => (
                  <Anchor component={Link} to={`/products/${id}`} className="row-link" inherit>
                    {name}
                  </Anchor>
                ),
              },
              { title: 'Brand', cell: ({ brand }) => brand, minor: true },
              { title: 'Grade', cell: (example) => <Move {...example} />, width: 130 },
            ]}
          />
          <Pager page={page} pageSize={PAGE_SIZE} total={examples.length} onChange={setPage} />
        </>
      )}
    </>
  );
}

export function GradePreviewCard({ fingerprint }: { fingerprint: string }) {
  const preview = useQuery({
    queryKey: ['preview', fingerprint],
    queryFn: ({ signal }) => unwrap(api.previewDraft({}, { signal })),
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  return (
    <Card title="Catalog grades that would move">
      <Loaded query={preview}>{(data) => <Moves {...data} />}</Loaded>
    </Card>
  );
}
