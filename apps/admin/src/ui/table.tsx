import { Group, Pagination, Paper, Table, Text, VisuallyHidden } from '@mantine/core';
import { CURATION_PAGE_SIZE } from '@skingrade/contract/admin';
import type { ReactNode } from 'react';
import { count } from './format';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  align?: 'right';
  width?: number | string;
  /** For a column of buttons, whose title only a screen reader needs. */
  untitled?: boolean;
  /** Left out of a narrow window, where the row's own page gives it. */
  minor?: boolean;
  /** Takes a line of its own where the row wraps. */
  whole?: boolean;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  keyOf: (row: Row) => string | number;
  /** For rows that have no page of their own: a narrow window wraps their cells, under no headings. */
  wraps?: boolean;
}

export function DataTable<Row>({ label, columns, rows, keyOf, wraps }: DataTableProps<Row>) {
  return (
    // A narrow window scrolls the table sideways, which the keyboard must reach.
    <Paper
      withBorder
      role="group"
      aria-label={label}
      tabIndex={0}
      pos="relative"
      style={{ overflowX: 'auto' }}
    >
      <Table aria-label={label} className={wraps ? 'wrapping-table' : undefined}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ title, align, width, untitled, minor }) => (
              <Table.Th key={title} ta={align} w={{ md: width }} visibleFrom={minor ? 'md' : undefined}>
                {untitled ? <VisuallyHidden>{title}</VisuallyHidden> : title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={keyOf(row)}>
              {columns.map(({ title, align, cell, minor, whole }) => (
                <Table.Td key={title} data-whole={whole} ta={align} visibleFrom={minor ? 'md' : undefined}>
                  {cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}

interface PagerProps {
  page: number;
  pageSize?: number;
  total: number;
  onChange: (page: number) => void;
}

export function Pager({ page, pageSize = CURATION_PAGE_SIZE, total, onChange }: PagerProps) {
  return (
    <Group justify="space-between">
      <Text size="sm" c="dimmed" role="status">
        {count((page - 1) * pageSize + 1)} to {count(Math.min(page * pageSize, total))} of {count(total)}
      </Text>
      <Pagination
        hideWithOnePage
        total={Math.ceil(total / pageSize)}
        value={page}
        onChange={onChange}
        getItemProps={(number) => ({ 'aria-label': `Page ${number}` })}
        getControlProps={(control) => ({ 'aria-label': control === 'next' ? 'Next page' : 'Previous page' })}
      />
    </Group>
  );
}

export function TwoLines({ children, below }: { children: ReactNode; below: ReactNode }) {
  return (
    <div style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}>
      {children}
      <Text inherit c="dimmed">
        {below}
      </Text>
    </div>
  );
}
