import { useNavigation } from '@react-navigation/native';
import { withdrawOverride, type Block, type RoutineEntry, type RoutineProduct } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeRoutine, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { AddSunscreen, ConflictNotice } from '../../ui/routine/conflicts';
import { CycleTag, SlotHeader, STRIP_TEXT_SCALE } from '../../ui/routine/cycle';
import { Icon } from '../../ui/Icon';
import { List, Stack } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { describeTraits, SLOT_LABELS } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, useColors } from '../../ui/theme';
import { StepSheet } from './StepSheet';

export function SlotCard({ entry, view }: { entry: RoutineEntry; view: RoutineView }) {
  const navigation = useNavigation();
  const { date, slot, steps, conflicts } = entry;
  const editable = date >= view.today;
  const [opened, setOpened] = useState<RoutineProduct | null>(null);
  const withdraw = useMutation({
    mutationFn: (block: Block) => changeRoutine((routine) => withdrawOverride(routine, block, date)),
  });

  return (
    <Stack gap="sm" role="group" aria-label={SLOT_LABELS[slot]}>
      <List>
        <SlotHeader slot={slot}>
          {slot === 'PM' && steps.length > 0 && <CycleTag type={entry.cycleType} />}
          {steps.length === 0 && (
            <Text variant="small" color="muted">
              Nothing planned
            </Text>
          )}
        </SlotHeader>
        {steps.map(({ product, done }, index) => (
          <Row
            key={product.id}
            leading={
              <View>
                <ProductArt traits={product.traits} size={44} />
                <StepNumber number={index + 1} done={done} />
              </View>
            }
            title={product.name}
            detail={describeTraits(product.traits)}
            onPress={editable ? () => setOpened(product) : undefined}
          />
        ))}
        {editable && (
          <Button
            kind="quiet"
            icon={Plus}
            label={`Add to the ${SLOT_LABELS[slot].toLowerCase()}`}
            onPress={() => navigation.navigate('AddStep', { date, slot })}
          />
        )}
      </List>
      {conflicts.map((conflict) => (
        <ConflictNotice key={conflict.key} conflict={conflict}>
          {editable && conflict.severity === 'block' && conflict.overridden && (
            <Button kind="quiet" label="Take that back" onPress={() => withdraw.mutate(conflict)} />
          )}
          {editable && conflict.rule === 'noSunscreen' && <AddSunscreen entry={entry} />}
        </ConflictNotice>
      ))}
      {opened && (
        <StepSheet product={opened} entry={entry} routine={view.routine} onClose={() => setOpened(null)} />
      )}
    </Stack>
  );
}

function StepNumber({ number, done }: { number: number; done: boolean }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${number}${done ? ', done' : ''}`}
      style={[
        styles.number,
        { backgroundColor: done ? colors.good : colors.surface, borderColor: colors.line },
      ]}
    >
      {done ? (
        <Icon glyph={Check} color="surface" size={13} />
      ) : (
        <Text variant="caption" maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    top: -6,
    left: -6,
    minWidth: 20,
    minHeight: 20,
    borderWidth: 1,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
