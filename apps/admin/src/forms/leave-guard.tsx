import { Button, Group, Modal, Text } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';
import { SAVED } from '../ui/listing';

/** Asks before a link, Back, a reload or a closed tab loses unsaved typing. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      unsaved &&
      currentLocation.pathname !== nextLocation.pathname &&
      // An entry of the history keeps its state, which says nothing of this form.
      (nextLocation.state !== SAVED.state || (historyAction as string) === 'POP'),
  );
  useBeforeUnload((event) => {
    if (unsaved) event.preventDefault();
  });
  const stay = () => blocker.reset?.();
  return (
    <Modal opened={blocker.state === 'blocked'} onClose={stay} title="Leave without saving?">
      <Text>What you typed here will be lost.</Text>
      <Group justify="flex-end" mt="md">
        <Button variant="default" onClick={stay} data-autofocus>
          Keep editing
        </Button>
        <Button color="red" onClick={() => blocker.proceed?.()}>
          Discard and leave
        </Button>
      </Group>
    </Modal>
  );
}
