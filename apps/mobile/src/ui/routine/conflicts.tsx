import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  canMoveToOtherSlot,
  conflictKey,
  moveAside,
  titrationObstacles,
  type Clash,
  type Conflict,
  type Day,
  type Routine,
  type RoutineEntry,
  type StepCheck,
} from '@skingrade/core';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Stack } from '../layout';
import { Notice } from '../Notice';
import { describeClash } from './routine-format';

const WARNING_TITLES = {
  twoAcids: 'Two acids at once',
  vitaminCWithAcid: 'Vitamin C with an acid',
  noSunscreen: 'Sunscreen needed',
};

interface Props {
  conflict: Conflict & Partial<Pick<RoutineEntry['conflicts'][number], 'overridden'>>;
  /** The days on which it stands, where the screen does not already say. */
  when?: string;
  children?: ReactNode;
}

export function ConflictNotice({ conflict, when, children }: Props) {
  let title = conflict.severity === 'block' ? 'Blocking conflict' : WARNING_TITLES[conflict.rule];
  if (conflict.overridden)
    title = `You chose to use these anyway${conflict.overridden === 'always' ? ', always' : ''}`;
  return (
    <Notice
      tone={conflict.severity === 'block' && !conflict.overridden ? 'bad' : 'caution'}
      title={title}
      text={when ? `${conflict.message}\n${when}` : conflict.message}
    >
      {children}
    </Notice>
  );
}

interface StepProps {
  check: StepCheck;
  accepted?: boolean;
  /** The ways round its blocks. */
  children?: ReactNode;
}

/** All that a step would meet, blocks first. */
export function StepConflicts({ check: { blocks, warnings }, accepted, children }: StepProps) {
  const notice = (clash: Clash, overridden: 'always' | null = null) => (
    <ConflictNotice
      key={conflictKey(clash)}
      conflict={{ ...clash, overridden }}
      when={describeClash(clash)}
    />
  );
  return (
    <>
      {blocks.map((block) => notice(block, accepted ? 'always' : null))}
      {children}
      {warnings.map((warning) => notice(warning))}
    </>
  );
}

/** Answers a slot's sun warning, by opening the morning that it is about. */
export function AddSunscreen({ entry: { date, slot } }: { entry: RoutineEntry }) {
  const navigation = useNavigation();
  const morning = { date: addDays(date, slot === 'PM' ? 1 : 0), slot: 'AM' as const };
  return (
    <Button
      kind="quiet"
      icon={Sun}
      label="Add a sunscreen"
      onPress={() => navigation.navigate('AddStep', morning)}
    />
  );
}

/** The days that a plan or a protocol leaves out, since a block stands on them. */
export const SkippedNotices = ({ skipped }: { skipped: Clash[] }) =>
  skipped.map((clash) => (
    <Notice
      key={clash.slot + conflictKey(clash)}
      tone="caution"
      title="Skipped where it would clash"
      text={`${clash.message}\n${describeClash(clash)}`}
    />
  ));

interface ObstacleProps {
  routine: Routine;
  today: Day;
  onChange: (change: (routine: Routine, today: Day) => Routine) => void;
}

/** Says which nights titration skipped, and offers to move what is in their way. */
export const ObstacleNotices = ({ routine, today, onChange }: ObstacleProps) =>
  titrationObstacles(routine, today).map((obstacle) => {
    const { id: productId, name } = obstacle.inTheWay;
    const move = (to: 'otherSlot' | 'off') => () =>
      onChange((stored, date) => moveAside(stored, obstacle, { productId, to }, date));
    return (
      <Notice
        key={conflictKey(obstacle)}
        tone="caution"
        title="Titration is skipping some nights"
        text={`${obstacle.message}\n${describeClash(obstacle)}`}
      >
        <Stack gap="none">
          {canMoveToOtherSlot(routine, obstacle, productId) && (
            <Button kind="quiet" label={`Move ${name} to the morning`} onPress={move('otherSlot')} />
          )}
          <Button kind="quiet" label={`Take ${name} off those nights`} onPress={move('off')} />
        </Stack>
      </Notice>
    );
  });
