import { Box, Grid, Stack } from '@mantine/core';
import { unwrap } from '@skingrade/contract';
import type { AdminProduct } from '@skingrade/contract/admin';
import type { Reference } from '@skingrade/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import { useParams } from 'react-router';
import { api, queryClient, refusalOf } from '../../data/api';
import { useCatalogStatus } from '../../data/catalog';
import { useDraft } from '../../data/draft';
import { EditorForm } from '../../forms/editor-form';
import { useEditor } from '../../forms/use-editor';
import { ConfirmButton } from '../../ui/confirm';
import { formatMoment } from '../../ui/format';
import { Page } from '../../ui/page';
import { SamplesNotice } from '../../ui/samples-notice';
import { useList } from '../../ui/listing';
import { Empty, Loaded } from '../../ui/states';
import { toast } from '../../ui/toast';
import { LiveGrade } from './live-grade';
import { ProductFields } from './product-fields';
import { bodyOf, checkProduct, valuesOf } from './product-values';

/** Null for a product that is new or gone. */
const productQuery = (id?: string) =>
  queryOptions({
    queryKey: ['product', id],
    queryFn: async (): Promise<AdminProduct | null> => {
      if (id === undefined) return null;
      return unwrap(api.getProduct({ params: { id } })).catch((error: unknown) => {
        if ([400, 404].includes(refusalOf(error)?.status ?? 0)) return null;
        throw error;
      });
    },
    refetchOnWindowFocus: false,
  });

const addressOf = ({ id, revision }: AdminProduct) => ({ params: { id }, query: { revision } });

function ProductEditor({
  id,
  loaded,
  reference,
}: {
  id?: string;
  loaded: AdminProduct | null;
  reference: Reference;
}) {
  const list = useList('/products', 'Products');
  const samples = useCatalogStatus().data?.samples;
  const editor = useEditor({
    loaded,
    valuesOf,
    check: (values) => checkProduct(values, reference),
    save: async (values, base) => {
      const body = bodyOf(values);
      const { name } = await unwrap(
        base ? api.editProduct({ ...addressOf(base), body }) : api.addProduct({ body }),
      );
      toast(`${name} is saved.`);
      await list.returnTo();
    },
    reload: () => queryClient.query(productQuery(id)),
  });
  const { base, form } = editor;

  if (id !== undefined && !base && !editor.conflict) {
    return (
      <Page title="No such product" back={list}>
        <Empty icon={SearchX} title="It is not in the catalog">
          It may have been deleted, or the link may be wrong.
        </Empty>
      </Page>
    );
  }
  return (
    <Page
      title={base?.name ?? 'New product'}
      lead={base && [base.brand, `Last changed ${formatMoment(base.updatedAt)}`].filter(Boolean).join(' · ')}
      back={list}
      actions={
        base && (
          <ConfirmButton
            color="red"
            variant="light"
            question="Delete this product?"
            consequence={`${base.name} leaves dupes, search and barcode look-up at once. This cannot be undone.`}
            answer="Delete"
            action={async () => {
              await unwrap(api.deleteProduct(addressOf(base)));
              toast(`${base.name} is deleted.`);
              await list.returnTo();
            }}
          >
            Delete product
          </ConfirmButton>
        )
      }
    >
      {!base && <SamplesNotice samples={samples} />}
      <EditorForm editor={editor} saveLabel="Save product" cancelTo={list.to}>
        <Grid gutter="lg">
          <Grid.Col span={{ base: 12, md: 7 }}>
            <Stack gap="lg">
              <ProductFields form={form} reference={reference} />
            </Stack>
          </Grid.Col>
          <Grid.Col span={{ base: 12, md: 5 }}>
            <Box pos="sticky" top={80}>
              <LiveGrade values={form.values} reference={reference} />
            </Box>
          </Grid.Col>
        </Grid>
      </EditorForm>
    </Page>
  );
}

export function ProductPage() {
  const { id } = useParams();
  const draft = useDraft();
  return (
    <Loaded query={useQuery(productQuery(id))} fresh>
      {(loaded) => (
        <Loaded query={draft}>
          {({ published }) => <ProductEditor key={id} id={id} loaded={loaded} reference={published} />}
        </Loaded>
      )}
    </Loaded>
  );
}
