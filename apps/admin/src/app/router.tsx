import { Button } from '@mantine/core';
import { Compass, TriangleAlert } from 'lucide-react';
import { createBrowserRouter, Link, Navigate } from 'react-router';
import { AuditPage } from '../features/audit/audit';
import { ImportPage } from '../features/imports/import';
import { ImportsPage } from '../features/imports/imports';
import { PlansPage } from '../features/plans/plans';
import { ProductPage } from '../features/products/product';
import { ProductsPage } from '../features/products/products';
import { PublishPage } from '../features/publishing/publish';
import { VersionPage, VersionsPage } from '../features/publishing/versions';
import { ActivePage, ActivesPage } from '../features/reference/actives';
import { GroupPage, GroupsPage } from '../features/reference/groups';
import { MarkerPage, MarkersPage } from '../features/reference/markers';
import { RatesPage } from '../features/reference/rates';
import { SessionGate, SetupPage } from '../features/session/session';
import { Page } from '../ui/page';
import { Empty } from '../ui/states';
import { Shell } from './shell';

const notFound = (
  <Page title="No such page">
    <Empty
      icon={Compass}
      title="This address leads nowhere"
      action={
        <Button component={Link} to="/">
          Go to the start
        </Button>
      }
    >
      The link may be old or mistyped.
    </Empty>
  </Page>
);

const crashed = (
  <Page title="Something went wrong">
    <Empty
      icon={TriangleAlert}
      title="This page could not be shown"
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    >
      Everything that you saved is safe.
    </Empty>
  </Page>
);

const pages = [
  { index: true, element: <Navigate to="/actives" replace /> },
  { path: 'actives', Component: ActivesPage },
  { path: 'actives/new', Component: ActivePage },
  { path: 'actives/:id/edit', Component: ActivePage },
  { path: 'markers', Component: MarkersPage },
  { path: 'markers/new', Component: MarkerPage },
  { path: 'markers/:id/edit', Component: MarkerPage },
  { path: 'groups', Component: GroupsPage },
  { path: 'groups/new', Component: GroupPage },
  { path: 'groups/:id/edit', Component: GroupPage },
  { path: 'rates', Component: RatesPage },
  { path: 'publish', Component: PublishPage },
  { path: 'versions', Component: VersionsPage },
  { path: 'versions/:number', Component: VersionPage },
  { path: 'products', Component: ProductsPage },
  { path: 'products/new', Component: ProductPage },
  { path: 'products/:id', Component: ProductPage },
  { path: 'imports', Component: ImportsPage },
  { path: 'imports/:id', Component: ImportPage },
  { path: 'plans', Component: PlansPage },
  { path: 'audit', Component: AuditPage },
  { path: '*', element: notFound },
];

export const router = createBrowserRouter(
  [
    { path: 'setup', Component: SetupPage, errorElement: crashed },
    {
      element: <SessionGate>{(account) => <Shell email={account.email} />}</SessionGate>,
      errorElement: crashed,
      children: [{ errorElement: crashed, children: pages }],
    },
  ],
  { basename: '/admin' },
);
