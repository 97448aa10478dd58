import { CYCLE_LABELS, daysFrom, routineEntry, weekdayName, type Day, type Routine } from '@skingrade/core';
import { CycleDisc } from '../../ui/cycle';
import { dotted } from '../../ui/format';
import { List, Section } from '../../ui/layout';
import { Row } from '../../ui/Row';

export function PlanWeek({ routine, today }: { routine: Routine; today: Day }) {
  return (
    <Section title="Your nights" hint="The week repeats, and you can change any night afterwards.">
      <List>
        {daysFrom(today, 7).map((date) => {
          const { cycleType, steps } = routineEntry(routine, date, 'PM');
          return (
            <Row
              key={date}
              leading={<CycleDisc type={cycleType} size={36} />}
              title={dotted(weekdayName(date), CYCLE_LABELS[cycleType])}
              detail={steps.map(({ product }) => product.name).join(', ')}
            />
          );
        })}
      </List>
    </Section>
  );
}
