import { Button, Paper, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import { unwrap } from '@skingrade/contract';
import type { CatalogImport } from '@skingrade/contract/admin';
import { counted } from '@skingrade/core';
import { useQuery } from '@tanstack/react-query';
import { Link, useParams } from 'react-router';
import { api } from '../../data/api';
import { useCatalogStatus } from '../../data/catalog';
import { ConfirmButton } from '../../ui/confirm';
import { count, formatMoment } from '../../ui/format';
import { Page } from '../../ui/page';
import { Loaded, Notice } from '../../ui/states';
import { Problems } from './problems';
import { isUnderWay, POLL_MS } from './state';

function Status(run: CatalogImport) {
  const { state, dryRun, total } = run;
  const done = run.added + run.updated + run.unchanged + run.rejected;
  if (state === 'failed')
    return (
      <Notice tone="bad" title="This import failed">
        {run.error}
      </Notice>
    );
  if (state === 'cancelled') {
    return (
      <Notice tone="caution" title={`Stopped after ${count(done)} of ${counted(total, 'row')}`}>
        {dryRun
          ? 'The catalog is unchanged.'
          : 'The rows written so far stay. Import the file again to finish.'}
      </Notice>
    );
  }
  if (state === 'done') {
    return dryRun ? (
      <Notice tone="accent" title="The dry run is done">
        The catalog is unchanged.{' '}
        {run.canApply ? 'If the figures look right, import the file.' : 'Upload the file again to import it.'}
      </Notice>
    ) : (
      <Notice tone="good" title="The import is done">
        The app is using these products now.
      </Notice>
    );
  }
  return (
    <Stack gap="xs">
      <Text>
        {state === 'reading'
          ? `Reading the file: ${counted(total, 'row')} so far.`
          : `${dryRun ? 'Checking' : 'Importing'}: ${count(done)} of ${counted(total, 'row')}. It goes on if you leave this page.`}
      </Text>
      <Progress
        aria-label="Progress"
        size="lg"
        value={total && Math.round((100 * done) / total)}
        bg="var(--line)"
      />
    </Stack>
  );
}

function Counts({ dryRun, added, updated, unchanged, rejected }: CatalogImport) {
  const counts = {
    [dryRun ? 'To add' : 'Added']: added,
    [dryRun ? 'To update' : 'Updated']: updated,
    Unchanged: unchanged,
    Rejected: rejected,
  };
  return (
    <SimpleGrid component="dl" m={0} cols={{ base: 2, sm: 4 }}>
      {Object.entries(counts).map(([label, number]) => (
        <Paper key={label} withBorder p="md">
          <Text component="dt" size="sm" c="dimmed">
            {label}
          </Text>
          <Text component="dd" m={0} ff="heading" fz="2rem" lh={1.2}>
            {count(number)}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
}

function Actions({ run, refresh }: { run: CatalogImport; refresh: () => Promise<unknown> }) {
  const samples = useCatalogStatus().data?.samples ?? 0;
  const request = { params: { id: run.id } };
  const act = async (call: Promise<unknown>) => {
    await call;
    await refresh();
  };
  if (run.state === 'running') {
    return (
      <ConfirmButton
        key="stop"
        variant="default"
        question="Stop this import?"
        consequence={
          run.dryRun ? 'The catalog stays unchanged.' : 'The rows written so far stay in the catalog.'
        }
        answer="Stop"
        action={() => act(unwrap(api.cancelImport(request)))}
      >
        Stop import
      </ConfirmButton>
    );
  }
  if (run.canApply && run.added + run.updated > 0) {
    const removal = samples > 0 ? ` The ${counted(samples, 'sample')} will be removed.` : '';
    return (
      <ConfirmButton
        key="apply"
        question="Import this file?"
        consequence={`${counted(run.added, 'product')} will be added and ${count(run.updated)} updated.${removal}`}
        answer="Import"
        action={() => act(unwrap(api.applyImport(request)))}
      >
        Import for real
      </ConfirmButton>
    );
  }
  return (
    !run.dryRun && (
      <Button component={Link} to="/products" variant="default">
        See the products
      </Button>
    )
  );
}

export function ImportPage() {
  const params = { id: useParams().id ?? '' };
  const query = useQuery({
    queryKey: ['import', params],
    queryFn: () => unwrap(api.getImport({ params })),
    refetchInterval: ({ state }) => !!state.data && isUnderWay(state.data) && POLL_MS,
  });
  const { data } = query;
  return (
    <Page
      title={data?.fileName ?? 'Import'}
      lead={data && `${data.startedBy ?? 'The command line'}, ${formatMoment(data.startedAt)}`}
      back={{ to: '/imports', label: 'Imports' }}
      actions={data && <Actions run={data} refresh={query.refetch} />}
    >
      <Loaded query={query}>
        {(run) => (
          <>
            <Status {...run} />
            <Counts {...run} />
            {run.ignoredColumns.length > 0 && (
              <Text size="sm" c="dimmed" lineClamp={3}>
                Columns that are not used: {run.ignoredColumns.join(', ')}.
              </Text>
            )}
            {run.rejected > 0 && <Problems run={run} kind="rejected" />}
            {run.notes > 0 && <Problems run={run} kind="note" />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
