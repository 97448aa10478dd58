import type { CheckIn } from '@skingrade/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { dotted } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { List, Section } from '../../ui/layout';
import { formatWeekday } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { SCORE_NAMES, SCORES } from '../../ui/routine/scores';
import { Text } from '../../ui/Text';

const FIRST_ROWS = 7;
const MORE_ROWS = 30;

/** The chart's numbers in words, newest first, with each day's note. */
export function PastCheckIns({ checkIns }: { checkIns: readonly CheckIn[] }) {
  const [notesOnly, setNotesOnly] = useState(false);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const noted = checkIns.filter(({ note }) => note.trim());
  const rows = [...(notesOnly && noted.length > 0 ? noted : checkIns)].reverse();
  return (
    <Section title="Day by day" hint="A tick marks a day on which you did your routine.">
      {noted.length > 0 && (
        <Checkbox label="Only days with a note" checked={notesOnly} onChange={setNotesOnly} />
      )}
      <List>
        {rows.slice(0, limit).map((checkIn) => (
          <Row
            key={checkIn.date}
            title={formatWeekday(checkIn.date)}
            leading={
              <View
                accessible
                role="img"
                aria-label={checkIn.routineDone ? 'Routine done' : 'Routine not done'}
                style={styles.done}
              >
                <Icon
                  glyph={checkIn.routineDone ? CircleCheck : CircleDashed}
                  color={checkIn.routineDone ? 'good' : 'outline'}
                />
              </View>
            }
            detail={dotted(...SCORE_NAMES.map((score) => `${SCORES[score].label}\u00a0${checkIn[score]}`))}
          >
            {noted.includes(checkIn) && <Text selectable>{checkIn.note}</Text>}
          </Row>
        ))}
      </List>
      {rows.length > limit && (
        <Button kind="secondary" label="Show earlier days" onPress={() => setLimit(limit + MORE_ROWS)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ done: { alignSelf: 'flex-start' } });
