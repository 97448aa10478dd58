import {
  canMoveToOtherSlot,
  conflictKey,
  moveAside,
  overrideBlock,
  routineFlags,
  titrationObstacles,
  type Clash,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { changeRoutine, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { ConflictNotice, ObstacleNotice } from '../../ui/conflicts';
import { Stack } from '../../ui/layout';
import { describeClash } from '../../ui/routine-format';

/** Flagged blocks and titration's skipped nights, each with the ways to settle it. */
export function Attention({ view: { routine, today } }: { view: RoutineView }) {
  const { mutate } = useMutation({ mutationFn: changeRoutine });
  const move = (clash: Clash, productId: string, to: 'otherSlot' | 'off') =>
    mutate((stored, date) => moveAside(stored, clash, { productId, to }, date));

  return (
    <>
      {routineFlags(routine, today).map((flag) => (
        <ConflictNotice key={flag.slot + conflictKey(flag)} conflict={flag} when={describeClash(flag)}>
          <Stack gap="none">
            {routine.products
              .filter(({ id }) => flag.productIds.includes(id))
              .map(({ id, name }) => (
                <Button
                  key={id}
                  kind="quiet"
                  label={`Take ${name} off those days`}
                  onPress={() => move(flag, id, 'off')}
                />
              ))}
            <Button
              kind="quiet"
              label="Use anyway"
              onPress={() => mutate((stored) => overrideBlock(stored, flag, null))}
            />
          </Stack>
        </ConflictNotice>
      ))}
      {titrationObstacles(routine, today).map((obstacle) => (
        <ObstacleNotice
          key={conflictKey(obstacle)}
          obstacle={obstacle}
          canMove={canMoveToOtherSlot(routine, obstacle, obstacle.inTheWay.id)}
          onMove={(to) => move(obstacle, obstacle.inTheWay.id, to)}
        />
      ))}
    </>
  );
}
