import { Anchor, Group, Text } from '@mantine/core';
import { unwrap } from '@skingrade/contract';
import type { ReferenceVersion } from '@skingrade/contract/admin';
import { counted } from '@skingrade/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Link, useNavigate, useParams } from 'react-router';
import { api, queryClient } from '../../data/api';
import { useCatalogStatus } from '../../data/catalog';
import { ConfirmButton } from '../../ui/confirm';
import { formatMoment } from '../../ui/format';
import { Card, Page } from '../../ui/page';
import { useListing } from '../../ui/listing';
import { Loaded, Notice } from '../../ui/states';
import { DataTable, Pager } from '../../ui/table';
import { Tag } from '../../ui/tags';
import { toast } from '../../ui/toast';
import { ChangeList } from './change-list';

const KINDS: Record<ReferenceVersion['kind'], string> = {
  release: 'From a release',
  publication: 'Published',
  rollback: 'Roll-back',
};

export function VersionsPage() {
  const { page, turnTo } = useListing();
  const versions = useQuery({
    queryKey: ['versions', page],
    queryFn: () => unwrap(api.listVersions({ query: { page } })),
    placeholderData: keepPreviousData,
  });
  return (
    <Page
      title="Versions"
      lead="Every reference that the app has been given. Open one to see what it changed, or to roll back to it."
    >
      <Loaded query={versions}>
        {({ items, total }) => (
          <>
            <DataTable
              label="Versions"
              rows={items}
              keyOf={({ number }) => number}
              columns={[
                {
                  title: 'Version',
                  width: '25%',
                  cell: ({ number, version }) => (
                    <Group gap="xs">
                      <Anchor component={Link} to={`/versions/${number}`} className="row-link" inherit>
                        {version}
                      </Anchor>
                      {number === total && <Tag tone="good">In use</Tag>}
                    </Group>
                  ),
                },
                { title: 'Note', cell: ({ note }) => note },
                { title: 'Kind', cell: ({ kind }) => <Tag>{KINDS[kind]}</Tag>, minor: true },
                { title: 'By', cell: ({ publishedBy }) => publishedBy ?? 'The server', minor: true },
                {
                  title: 'When',
                  cell: ({ publishedAt }) => formatMoment(publishedAt),
                  width: 180,
                  minor: true,
                },
              ]}
            />
            <Pager page={page} total={total} onChange={turnTo} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function InUse() {
  const outdated = useCatalogStatus().data?.outdated;
  return (
    <Notice tone="good" title="The app is using this version">
      {outdated === 0 && 'Every catalog grade is up to date.'}
      {!!outdated && `The catalog is being re-graded: ${counted(outdated, 'product')} to go.`}
    </Notice>
  );
}

export function VersionPage() {
  const params = { number: useParams().number ?? '' };
  const query = useQuery({
    queryKey: ['version', params],
    queryFn: () => unwrap(api.getVersion({ params })),
  });
  const navigate = useNavigate();
  const { data } = query;

  async function rollBack(currentVersion: string) {
    try {
      const { number, version } = await unwrap(api.rollBack({ params, body: { currentVersion } }));
      toast(`Rolled back, as version ${version}.`);
      await navigate(`/versions/${number}`);
    } finally {
      void queryClient.invalidateQueries();
    }
  }

  return (
    <Page
      key={params.number}
      title={data ? `Version ${data.version}` : 'Version'}
      lead={data && `${data.publishedBy ?? 'The server'}, ${formatMoment(data.publishedAt)}`}
      back={{ to: '/versions', label: 'Versions' }}
    >
      <Loaded query={query}>
        {({ version, note, changes, currentVersion, rollbackChanges }) => (
          <>
            {version === currentVersion && <InUse />}
            <Card title="What it changed">
              <Text style={{ overflowWrap: 'anywhere' }}>{note}</Text>
              <ChangeList changes={changes} />
            </Card>
            {version !== currentVersion && rollbackChanges.length === 0 && (
              <Notice tone="accent">The version in use, {currentVersion}, has the same content.</Notice>
            )}
            {rollbackChanges.length > 0 && (
              <Card
                title="What rolling back would change"
                lead={`Against ${currentVersion}, the version in use.`}
                actions={
                  <ConfirmButton
                    question={`Roll back to ${version}?`}
                    consequence="Its content is published as a new version, and the catalog is re-graded. The history and the draft’s edits are kept."
                    answer="Roll back"
                    action={() => rollBack(currentVersion)}
                  >
                    Roll back to this version
                  </ConfirmButton>
                }
              >
                <ChangeList changes={rollbackChanges} />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
