import {
  conflictKey,
  moveAside,
  moveToFreeSlot,
  overrideBlock,
  routineFlags,
  type Block,
  type Clash,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { changeRoutine, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { ConflictNotice, ObstacleNotices } from '../../ui/routine/conflicts';
import { List } from '../../ui/layout';
import { describeClash, describePlacement, formatWeekday } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** Flagged blocks and titration's skipped nights, each with the ways to settle it. */
export function Attention({ view }: { view: RoutineView }) {
  const { routine, today } = view;
  const { mutate } = useMutation({ mutationFn: changeRoutine });
  return (
    <>
      {routineFlags(routine, today).map((flag) => (
        <Flag key={flag.slot + conflictKey(flag)} flag={flag} view={view} />
      ))}
      <ObstacleNotices routine={routine} today={today} onChange={mutate} />
    </>
  );
}

function Flag({ flag, view: { routine, today } }: { flag: Clash<Block>; view: RoutineView }) {
  const [open, setOpen] = useState(false);
  const { mutate } = useMutation({ mutationFn: changeRoutine, onSuccess: () => setOpen(false) });
  const free = open ? moveToFreeSlot(routine, flag, today)?.to : undefined;
  return (
    <ConflictNotice conflict={flag} when={describeClash(flag)}>
      <Button label="Resolve" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Resolve the conflict" onClose={() => setOpen(false)}>
          <Text color="muted">{flag.message}</Text>
          <List>
            {free && (
              <Row
                title={`Move ${free.product.name} to ${describePlacement(free)}`}
                detail="The nearest slot that is free"
                onPress={() =>
                  mutate((stored, date) => moveToFreeSlot(stored, flag, date)?.routine ?? stored)
                }
              />
            )}
            {routine.products
              .filter(({ id }) => flag.productIds.includes(id))
              .map(({ id, name }) => (
                <Row
                  key={id}
                  title={`Take ${name} out`}
                  detail={describeClash(flag)}
                  onPress={() =>
                    mutate((stored, date) => moveAside(stored, flag, { productId: id, to: 'off' }, date))
                  }
                />
              ))}
          </List>
          <List>
            <Row
              title="Use anyway, once"
              detail={formatWeekday(flag.firstDate)}
              onPress={() => mutate((stored) => overrideBlock(stored, flag, flag.firstDate))}
            />
            <Row
              title="Use anyway, always"
              detail="For this pair only. You can take it back."
              onPress={() => mutate((stored) => overrideBlock(stored, flag, null))}
            />
          </List>
        </Sheet>
      )}
    </ConflictNotice>
  );
}
