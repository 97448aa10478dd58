import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Pin } from '../../ui/chart/ScoreChart';
import { Divider, Inline } from '../../ui/layout';
import { formatDay } from '../../ui/routine-format';
import { Heading, Text } from '../../ui/Text';
import type { StartMark } from './start-marks';

/** Past this many days with a start, each pin lists only its first day until the rest are asked for. */
const LONG_LIST = 12;

export function StartsLegend({ marks }: { marks: readonly StartMark[] }) {
  const [opened, setOpened] = useState(false);
  const whole = opened || marks.flatMap(({ dates }) => dates).length <= LONG_LIST;
  return (
    <>
      <Divider />
      <Heading level={2} variant="overline" color="muted">
        Products started
      </Heading>
      {marks.map(({ pin, dates, starts }) => {
        const listed = whole ? dates : dates.slice(0, 1);
        const lines = listed.map((day) => {
          const names = starts.filter(({ date }) => date === day).map(({ name }) => name);
          return `${formatDay(day)}: ${names.join(', ')}`;
        });
        const more = starts.filter(({ date }) => !listed.includes(date)).length;
        return (
          <Inline key={pin} align="flex-start">
            <Pin label={pin} />
            <Text variant="small">{lines.join('\n') + (more > 0 ? `, then ${more} more` : '')}</Text>
          </Inline>
        );
      })}
      {!whole && <Button kind="quiet" label="List every product" onPress={() => setOpened(true)} />}
    </>
  );
}
