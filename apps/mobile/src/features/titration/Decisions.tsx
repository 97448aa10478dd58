import { describeTitrationStep, FIRST_LEVEL, localDate, type TitrationPlan } from '@skingrade/core';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { List, Section } from '../../ui/layout';
import { VERDICTS } from '../../ui/routine/retinoid';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';

const LOOKS = { ...VERDICTS, start: { tone: 'accent', icon: Flag } } as const;
const FIRST_ROWS = 5;

/** Every verdict with its reason, newest first. */
export function Decisions({ plan }: { plan: TitrationPlan }) {
  const colors = useColors();
  const [all, setAll] = useState(false);
  const start = {
    date: plan.startedAt,
    outcome: 'start' as const,
    title: `Started at ${FIRST_LEVEL} nights a week`,
    reason: 'Every 14 days, your check-ins decide the next step.',
  };
  const rows = [start, ...plan.steps.map((step) => ({ ...step, ...describeTitrationStep(step) }))].reverse();
  return (
    <Section title="The story so far">
      <List>
        {(all ? rows : rows.slice(0, FIRST_ROWS)).map(({ date, outcome, title, reason }) => {
          const { tone, icon } = LOOKS[outcome];
          return (
            <Row
              key={date}
              title={title}
              detail={formatDate(localDate(date))}
              leading={
                <View style={[styles.disc, { backgroundColor: colors[`${tone}Soft`] }]}>
                  <Icon glyph={icon} color={tone} size={18} />
                </View>
              }
            >
              <Text variant="small">{reason}</Text>
            </Row>
          );
        })}
      </List>
      {!all && rows.length > FIRST_ROWS && (
        <Button kind="secondary" label="Show earlier reviews" onPress={() => setAll(true)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'flex-start', padding: space.sm, borderRadius: radius.round },
});
