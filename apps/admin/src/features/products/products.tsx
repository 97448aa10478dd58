import { Anchor, Button, Group, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { pathOf, unwrap } from '@skingrade/contract';
import { endpoints, type AdminProduct } from '@skingrade/contract/admin';
import { counted } from '@skingrade/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Download, PackageOpen, Plus, SearchX } from 'lucide-react';
import { Link } from 'react-router';
import { api } from '../../data/api';
import { useCatalogStatus } from '../../data/catalog';
import { formatDay } from '../../ui/format';
import { Page } from '../../ui/page';
import { SamplesNotice } from '../../ui/samples-notice';
import { SearchBox, useListing } from '../../ui/listing';
import { Empty, Loaded, Notice } from '../../ui/states';
import { DataTable, Pager, TwoLines, type Column } from '../../ui/table';
import { LetterBadge, Tag } from '../../ui/tags';

const COLUMNS: Column<AdminProduct>[] = [
  { title: 'Grade', cell: ({ letter }) => <LetterBadge letter={letter} />, width: 64 },
  {
    title: 'Product',
    width: '46%',
    cell: ({ id, name, brand, barcode, sample }) => (
      <TwoLines below={[brand || 'No brand', barcode].filter(Boolean).join(' · ')}>
        <Group gap="xs">
          <Anchor component={Link} to={`/products/${id}`} className="row-link" inherit>
            {name}
          </Anchor>
          {sample && <Tag>Sample</Tag>}
        </Group>
      </TwoLines>
    ),
  },
  { title: 'Category', cell: ({ category }) => upperFirst(category), minor: true },
  {
    title: 'Size',
    minor: true,
    cell: ({ size }) => (
      <Text inherit lineClamp={2}>
        {size}
      </Text>
    ),
  },
  {
    title: 'Price',
    align: 'right',
    width: 140,
    cell: ({ price, currency, priceDate }) =>
      priceDate ? (
        <TwoLines below={formatDay(priceDate)}>
          {price}&nbsp;{currency}
        </TwoLines>
      ) : (
        <Text inherit c="dimmed" miw="max-content">
          No price
        </Text>
      ),
  },
];

function NoProducts({ searched }: { searched: boolean }) {
  return searched ? (
    <Empty icon={SearchX} title="No product found">
      Try the brand alone, or a whole barcode.
    </Empty>
  ) : (
    <Empty
      icon={PackageOpen}
      title="No products here"
      action={
        <Button component={Link} to="/imports">
          Import a file
        </Button>
      }
    >
      The app finds dupes and barcodes in this catalog. Import a spreadsheet, or add products one at a time.
    </Empty>
  );
}

export function ProductsPage() {
  const listing = useListing();
  const status = useCatalogStatus().data;
  const query = { q: listing.settled, page: listing.page };
  const products = useQuery({
    queryKey: ['products', query, status?.outdated === 0],
    queryFn: ({ signal }) => unwrap(api.listProducts({ query }, { signal })),
    placeholderData: keepPreviousData,
  });
  return (
    <Page
      title="Products"
      lead="The catalog behind dupes, search and barcode look-up."
      actions={
        <>
          <Button
            component="a"
            href={pathOf(endpoints.exportCatalog)}
            download
            variant="default"
            leftSection={<Download size={16} />}
          >
            Export CSV
          </Button>
          <Button component={Link} to="/products/new" leftSection={<Plus size={16} />}>
            Add product
          </Button>
        </>
      }
    >
      <SamplesNotice samples={status?.samples} />
      {!!status?.outdated && (
        <Notice tone="accent">
          The catalog is being re-graded: {counted(status.outdated, 'product')} to go.
        </Notice>
      )}
      <SearchBox label="Search by name, brand or barcode" listing={listing} />
      <Loaded query={products}>
        {({ items, total }) =>
          items.length === 0 ? (
            <NoProducts searched={query.q !== ''} />
          ) : (
            <>
              <DataTable label="Products" rows={items} keyOf={({ id }) => id} columns={COLUMNS} />
              <Pager page={query.page} total={total} onChange={listing.turnTo} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
