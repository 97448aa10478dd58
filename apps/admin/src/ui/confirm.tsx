import { Button, Group, Modal, Stack, Text, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Failure } from './states';

interface ConfirmButtonProps extends ButtonProps {
  question: string;
  consequence: ReactNode;
  /** The words of the button that goes ahead. */
  answer: string;
  action: () => Promise<unknown>;
}

/** A button that asks before it acts, and shows a refusal in its dialog. */
export function ConfirmButton({ question, consequence, answer, action, ...button }: ConfirmButtonProps) {
  const [opened, { open, close }] = useDisclosure();
  const act = useMutation({ mutationFn: action, onSuccess: close });
  return (
    <>
      <Button {...button} onClick={open} />
      <Modal opened={opened} onClose={close} onExitTransitionEnd={act.reset} title={question}>
        <Stack>
          <Text>{consequence}</Text>
          <Failure error={act.error} />
          <Group justify="flex-end">
            <Button variant="default" onClick={close} data-autofocus>
              Cancel
            </Button>
            <Button color={button.color} loading={act.isPending} onClick={() => act.mutate()}>
              {answer}
            </Button>
          </Group>
        </Stack>
      </Modal>
    </>
  );
}
