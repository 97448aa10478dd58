import { Button, Group, Input, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { unwrap } from '@skingrade/contract';
import { importDefaultsSchema, MAX_IMPORT_BYTES, type ImportDefaults } from '@skingrade/contract/admin';
import { CURRENCIES } from '@skingrade/core';
import { useNavigate } from 'react-router';
import { api } from '../../data/api';
import { bind } from '../../forms/bind';
import { checkWith } from '../../forms/errors';
import { LeaveGuard } from '../../forms/leave-guard';
import { useSubmit } from '../../forms/use-submit';
import { Card } from '../../ui/page';
import { SAVED } from '../../ui/listing';
import { Failure } from '../../ui/states';

function fileProblem(file: File | undefined): string | undefined {
  if (!file) return 'Choose a file.';
  if (file.size <= MAX_IMPORT_BYTES) return undefined;
  return `This file is over ${MAX_IMPORT_BYTES / 1024 ** 3} GB. Compress it with gzip, or use skingrade import.`;
}

export function UploadCard() {
  const navigate = useNavigate();
  const form = useForm<ImportDefaults & { file?: File }>({
    initialValues: { file: undefined, currency: '', priceDate: '', source: '', licence: '' },
    validate: (values) => ({ file: fileProblem(values.file), ...checkWith(importDefaultsSchema)(values) }),
  });
  const { formProps, pending, failure } = useSubmit(form, async ({ file, ...defaults }) => {
    if (!file) return;
    const { id } = await unwrap(
      api.startImport({ query: { ...defaults, fileName: file.name, mode: 'dryRun' }, file }),
    );
    await navigate(`/imports/${id}`, SAVED);
  });
  const { file, ...defaults } = form.values;

  return (
    <Card
      title="New import"
      lead="A dry run comes first. It shows what would be added, updated and rejected, and changes nothing."
    >
      <LeaveGuard unsaved={file !== undefined || Object.values(defaults).some(Boolean)} />
      <form {...formProps}>
        <Stack>
          <Input.Wrapper
            label="File"
            error={form.errors.file}
            description="CSV, TSV or xlsx with the columns name and ingredients, and any of brand, category, price, currency, price date, size and barcode. Or an Open Beauty Facts export, gzipped or not."
          >
            <Input
              type="file"
              classNames={{ input: 'file-input' }}
              error={form.errors.file}
              onChange={(event) => form.setFieldValue('file', event.currentTarget.files?.[0])}
            />
          </Input.Wrapper>
          <Text size="sm" c="dimmed">
            Optional, for rows that do not give their own:
          </Text>
          <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }} mt={-8}>
            <NativeSelect {...bind(form, 'currency')} data={[{ value: '', label: 'None' }, ...CURRENCIES]} />
            <TextInput {...bind(form, 'priceDate')} type="date" />
            <TextInput {...bind(form, 'source')} />
            <TextInput {...bind(form, 'licence')} />
          </SimpleGrid>
          <Failure error={failure} />
          <Group>
            <Button type="submit" aria-busy={pending}>
              Start dry run
            </Button>
            <Text size="sm" c="dimmed" role="status">
              {pending && 'Uploading and reading the file. Keep this page open.'}
            </Text>
          </Group>
        </Stack>
      </form>
    </Card>
  );
}
