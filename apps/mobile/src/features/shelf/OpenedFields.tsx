import { jarUseBy, type Day } from '@skingrade/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useFormContext, useWatch } from 'react-hook-form';
import { DateInput } from '../../platform/DateInput';
import { Checkbox, Chips } from '../../ui/choices';
import { Section } from '../../ui/layout';
import { describeUseBy } from '../../ui/routine/routine-format';
import { Tag } from '../../ui/Tag';
import type { ShelfForm } from './form';

const JAR_MONTHS = [1, 2, 3, 4, 6, 9, 12, 18, 24, 36].map((value) => ({ value, label: `${value}M` }));
const TONES = { fresh: 'good', soon: 'caution', past: 'bad' } as const;

export function OpenedFields({ today }: { today: Day }) {
  const { control, setValue } = useFormContext<ShelfForm>();
  const item = useWatch({ control, name: 'item' });
  const setOpened = (day: Day | null) => setValue('item.openedAt', day, { shouldDirty: true });
  const useBy = jarUseBy(item, today);
  return (
    <Section title="Freshness" hint="Home reminds you a month before it is due.">
      <Checkbox
        label="It is open"
        checked={item.openedAt !== null}
        onChange={(open) => setOpened(open ? today : null)}
      />
      {item.openedAt !== null && (
        <>
          <DateInput label="Opened on" value={item.openedAt} latest={today} onChange={setOpened} />
          <Chips
            label="Months on its open-jar symbol"
            options={JAR_MONTHS}
            selected={item.monthsAfterOpening}
            onPress={(months) =>
              setValue('item.monthsAfterOpening', months === item.monthsAfterOpening ? null : months, {
                shouldDirty: true,
              })
            }
          />
        </>
      )}
      {useBy && <Tag tone={TONES[useBy.status]} icon={Hourglass} label={describeUseBy(useBy)} />}
    </Section>
  );
}
