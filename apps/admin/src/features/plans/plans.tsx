import { Group, Text } from '@mantine/core';
import { PLANS, unwrap, type Entitlement } from '@skingrade/contract';
import type { Member } from '@skingrade/contract/admin';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { UserRoundSearch } from 'lucide-react';
import { api } from '../../data/api';
import { ConfirmButton } from '../../ui/confirm';
import { formatMoment } from '../../ui/format';
import { Page } from '../../ui/page';
import { SearchBox, useListing } from '../../ui/listing';
import { Empty, Loaded } from '../../ui/states';
import { DataTable, Pager } from '../../ui/table';
import { Tag } from '../../ui/tags';
import { toast } from '../../ui/toast';
import { GrantButton, refreshMembers } from './grant-button';

function PlanTag({ premium, plan }: Entitlement) {
  return premium && plan ? (
    <Tag tone="good">Premium, {PLANS[plan].title.toLowerCase()}</Tag>
  ) : (
    <Tag>Free</Tag>
  );
}

function RevokeButton({ id, email, entitlement }: Member) {
  async function revoke() {
    const body = { seenExpiresAt: entitlement.expiresAt };
    await unwrap(api.revokePlan({ params: { id }, body })).finally(() => void refreshMembers());
    toast(`${email} is on the free plan.`);
  }
  return (
    <ConfirmButton
      variant="subtle"
      color="red"
      size="xs"
      disabled={!entitlement.premium}
      aria-label={`Revoke premium for ${email}`}
      question="Revoke premium?"
      consequence={`${email} loses the coach at once, and the rest when their phone next reaches the server, or within 7 days.`}
      answer="Revoke"
      action={revoke}
    >
      Revoke
    </ConfirmButton>
  );
}

export function PlansPage() {
  const listing = useListing();
  const query = { q: listing.settled, page: listing.page };
  const members = useQuery({
    queryKey: ['members', query],
    queryFn: ({ signal }) => unwrap(api.listMembers({ query }, { signal })),
    placeholderData: keepPreviousData,
  });
  return (
    <Page
      title="Plans"
      lead="Accounts whose plan is running or has run out. Search by email to find any other, and grant it a plan."
    >
      <SearchBox label="Search accounts by email" listing={listing} />
      <Loaded query={members}>
        {({ items, total }) =>
          items.length === 0 ? (
            <Empty icon={UserRoundSearch} title={query.q ? 'No account found' : 'Nobody has a plan yet'}>
              {query.q
                ? 'People create their account in the app. Check the spelling with them.'
                : 'Search for an account by its email to grant one.'}
            </Empty>
          ) : (
            <>
              <DataTable
                label="Accounts"
                wraps
                rows={items}
                keyOf={({ id }) => id}
                columns={[
                  {
                    title: 'Account',
                    whole: true,
                    cell: ({ email }) => (
                      <Text inherit fw={600}>
                        {email}
                      </Text>
                    ),
                  },
                  { title: 'Plan', cell: ({ entitlement }) => <PlanTag {...entitlement} /> },
                  {
                    title: 'End',
                    cell: ({ entitlement: { premium, expiresAt } }) =>
                      expiresAt && `${premium ? 'Ends' : 'Ended'} ${formatMoment(expiresAt)}`,
                  },
                  {
                    title: 'Actions',
                    untitled: true,
                    whole: true,
                    cell: (member) => (
                      <Group gap="xs" justify="flex-end" wrap="nowrap" miw="max-content">
                        <GrantButton {...member} />
                        <RevokeButton {...member} />
                      </Group>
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
