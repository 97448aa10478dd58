import { unwrap } from '@skingrade/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ScrollText } from 'lucide-react';
import { api } from '../../data/api';
import { formatMoment } from '../../ui/format';
import { Page } from '../../ui/page';
import { SearchBox, useListing } from '../../ui/listing';
import { Empty, Loaded } from '../../ui/states';
import { DataTable, Pager, TwoLines } from '../../ui/table';

export function AuditPage() {
  const listing = useListing();
  const query = { q: listing.settled, page: listing.page };
  const log = useQuery({
    queryKey: ['audit', query],
    queryFn: ({ signal }) => unwrap(api.listAudit({ query }, { signal })),
    placeholderData: keepPreviousData,
  });
  return (
    <Page title="Audit log" lead="Who changed what, newest first. Entries cannot be edited or removed here.">
      <SearchBox label="Search by curator, action or subject" listing={listing} />
      <Loaded query={log}>
        {({ items, total }) =>
          items.length === 0 ? (
            <Empty icon={ScrollText} title={query.q ? 'No entry found' : 'Nothing has happened yet'}>
              {query.q
                ? 'Try fewer words, or part of an email.'
                : 'Edits, publications, imports and plans will be listed here.'}
            </Empty>
          ) : (
            <>
              <DataTable
                label="Audit log"
                wraps
                rows={items}
                keyOf={({ id }) => id}
                columns={[
                  { title: 'When', cell: ({ at }) => formatMoment(at), width: 180 },
                  { title: 'Who', cell: ({ actor }) => actor ?? 'The server' },
                  { title: 'Action', cell: ({ action }) => action },
                  {
                    title: 'Subject',
                    width: '42%',
                    whole: true,
                    cell: ({ subject, detail }) => (
                      <TwoLines below={detail}>
                        <b>{subject}</b>
                      </TwoLines>
                    ),
                  },
                ]}
              />
              <Pager page={query.page} total={total} onChange={listing.turnTo} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
