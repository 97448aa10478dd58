import { protocolGuide, setTick, stepInstruction, type Routine, type RoutineEntry } from '@skingrade/core';
import { useMutation, useMutationState } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { changeRoutine } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { AddSunscreen, ConflictNotice } from '../../ui/routine/conflicts';
import { SlotHeader } from '../../ui/routine/cycle';
import { List, Stack } from '../../ui/layout';
import { describeTraits, SLOT_LABELS } from '../../ui/routine/routine-format';
import { Tag } from '../../ui/Tag';
import { space } from '../../ui/theme';
import { WithArt } from '../../ui/product/WithArt';

interface Change {
  productIds: string[];
  done: boolean;
}

/** A slot's steps with their ticks. A tick shows at once, and goes back if it could not be saved. */
function useTicks({ date, slot, steps }: RoutineEntry) {
  const mutationKey = ['ticks', date, slot];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: ({ productIds, done }: Change) =>
      changeRoutine((routine, today) => {
        // A change reads no earlier day, and would write over that day's other ticks.
        if (date !== today) throw new Error('That day has ended, so its steps can no longer be ticked.');
        return productIds.reduce(
          (next, productId) => setTick(next, { productId, slot, date }, done),
          routine,
        );
      }),
  });
  const saving = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  const latest = (id: string) => saving.filter(({ productIds }) => productIds.includes(id)).at(-1);
  return {
    steps: steps.map(({ product, done }) => ({ product, done: latest(product.id)?.done ?? done })),
    tick: (productIds: string[], done: boolean) => mutate({ productIds, done }),
  };
}

export function Steps({ entry, routine }: { entry: RoutineEntry; routine: Routine }) {
  const { date, slot, conflicts } = entry;
  const { steps, tick } = useTicks(entry);
  const guide = protocolGuide(routine, date);
  const left = steps.filter(({ done }) => !done).map(({ product }) => product.id);
  return (
    <Stack gap="sm" role="group" aria-label={SLOT_LABELS[slot]}>
      <List>
        <SlotHeader slot={slot} level={2}>
          {left.length === 0 ? (
            <Tag tone="good" icon={Check} label="Done" />
          ) : (
            <Button
              kind="quiet"
              label="Tick all"
              spokenLabel={`Tick all ${SLOT_LABELS[slot].toLowerCase()} steps`}
              onPress={() => tick(left, true)}
            />
          )}
        </SlotHeader>
        <Stack gap="sm" style={styles.steps}>
          {steps.map(({ product: { id, name, traits }, done }) => (
            <WithArt key={id} traits={traits}>
              <Checkbox
                label={name}
                detail={(guide && stepInstruction(guide, { productId: id, slot })) ?? describeTraits(traits)}
                checked={done}
                onChange={(on) => tick([id], on)}
              />
            </WithArt>
          ))}
        </Stack>
      </List>
      {conflicts
        .filter(({ overridden }) => !overridden)
        .map((conflict) => (
          <ConflictNotice key={conflict.key} conflict={conflict}>
            {conflict.rule === 'noSunscreen' && <AddSunscreen entry={entry} />}
          </ConflictNotice>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ steps: { paddingHorizontal: space.lg, paddingVertical: space.md } });
