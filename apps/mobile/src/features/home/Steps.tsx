import { protocolGuide, setTick, stepInstruction, type Routine, type RoutineEntry, type Tick } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { changeRoutine } from '../../data/routine/store';
import { Checkbox } from '../../ui/choices';
import { ConflictNotice } from '../../ui/conflicts';
import { SlotHeader } from '../../ui/cycle';
import { List, Stack } from '../../ui/layout';
import { describeTraits, SLOT_LABELS } from '../../ui/routine-format';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function Steps({ entry, routine }: { entry: RoutineEntry; routine: Routine }) {
  const { date, slot, steps, conflicts } = entry;
  const guide = protocolGuide(routine, date);
  return (
    <Stack gap="sm" role="group" aria-label={SLOT_LABELS[slot]}>
      <List>
        <SlotHeader slot={slot} level={2}>
          {entry.done ? (
            <Tag tone="good" icon={Check} label="Done" />
          ) : (
            <Text variant="small" color="muted">
              {steps.filter(({ done }) => done).length} of {steps.length}
            </Text>
          )}
        </SlotHeader>
        <Stack gap="xs" style={styles.steps}>
          {steps.map(({ product, done }) => {
            const tick = { productId: product.id, slot, date };
            const detail = (guide && stepInstruction(guide, tick)) ?? describeTraits(product.traits);
            return <Step key={product.id} name={product.name} detail={detail} tick={tick} done={done} />;
          })}
        </Stack>
      </List>
      {conflicts
        .filter(({ overridden }) => !overridden)
        .map((conflict) => (
          <ConflictNotice key={conflict.key} conflict={conflict} />
        ))}
    </Stack>
  );
}

/** The tick shows at once, and goes back if it could not be saved. */
function Step({ name, detail, tick, done }: { name: string; detail: string; tick: Tick; done: boolean }) {
  const save = useMutation({
    mutationFn: (on: boolean) => changeRoutine((routine) => setTick(routine, tick, on)),
  });
  return (
    <Checkbox
      label={name}
      detail={detail}
      checked={save.isPending ? save.variables : done}
      onChange={save.mutate}
    />
  );
}

const styles = StyleSheet.create({ steps: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
