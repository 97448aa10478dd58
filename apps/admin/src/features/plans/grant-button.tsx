import { Button, Group, Modal, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { PLANS, unwrap, type ProductId } from '@skingrade/contract';
import { grantFormSchema, type Member } from '@skingrade/contract/admin';
import { api, queryClient } from '../../data/api';
import { checkWith } from '../../forms/errors';
import { DecimalField } from '../../forms/fields';
import { useSubmit } from '../../forms/use-submit';
import { formatMoment } from '../../ui/format';
import { Failure } from '../../ui/states';
import { toast } from '../../ui/toast';

export const refreshMembers = () => queryClient.invalidateQueries({ queryKey: ['members'] });

/** The form outlives its dialog, so closing it by mistake loses nothing. */
export function GrantButton({ id, email, entitlement }: Member) {
  const [opened, { open, close }] = useDisclosure();
  const form = useForm<{ plan: ProductId; months: number; reason: string }>({
    initialValues: { plan: 'monthly', months: PLANS.monthly.months, reason: '' },
    validate: checkWith(grantFormSchema),
  });
  form.watch('plan', ({ value }) => form.setFieldValue('months', PLANS[value].months));
  const { formProps, pending, failure } = useSubmit(form, async (values) => {
    const body = { ...values, seenExpiresAt: entitlement.expiresAt };
    await unwrap(api.grantPlan({ params: { id }, body })).finally(() => void refreshMembers());
    toast(`${email} has premium.`);
    close();
    form.reset();
  });
  const verb = entitlement.premium ? 'Extend' : 'Grant';

  return (
    <>
      <Button variant="default" size="xs" aria-label={`${verb} premium for ${email}`} onClick={open}>
        {verb}
      </Button>
      <Modal opened={opened} onClose={close} title={`${verb} premium`}>
        <form {...formProps}>
          <Stack>
            <Text style={{ overflowWrap: 'anywhere' }}>
              For <b>{email}</b>, from{' '}
              {entitlement.premium && entitlement.expiresAt
                ? `${formatMoment(entitlement.expiresAt)}, when their plan ends`
                : 'now'}
              .
            </Text>
            <SimpleGrid cols={2}>
              <NativeSelect
                label="Plan"
                data={Object.values(PLANS).map(({ productId, title }) => ({
                  value: productId,
                  label: title,
                }))}
                data-autofocus
                {...form.getInputProps('plan')}
              />
              <DecimalField label="Months" inputMode="numeric" {...form.getInputProps('months')} />
            </SimpleGrid>
            <TextInput
              label="Reason"
              description="Optional. It goes in the audit log."
              {...form.getInputProps('reason')}
            />
            <Failure error={failure} />
            <Group justify="flex-end">
              <Button variant="default" onClick={close}>
                Cancel
              </Button>
              <Button type="submit" aria-busy={pending}>
                {verb} premium
              </Button>
            </Group>
          </Stack>
        </form>
      </Modal>
    </>
  );
}
