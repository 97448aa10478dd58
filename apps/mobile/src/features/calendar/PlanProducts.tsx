import { useNavigation } from '@react-navigation/native';
import { capitalise, inOrderOfApplication, repeatDays, SLOTS, type CyclePlan } from '@skingrade/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { searchTextOf, type ShelfProduct } from '../../data/routine/shelf-products';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { dotted } from '../../ui/format';
import { Card, Section } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { describeRepeat, describeTraits } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { ShelfList } from '../../ui/product/ShelfList';
import { WithArt } from '../../ui/product/WithArt';

interface Props {
  shelf: ShelfProduct[];
  /** Those that have a checkbox. */
  listed: ShelfProduct[];
  chosen: ShelfProduct[];
  plan: CyclePlan;
  onTick: (productId: string, on: boolean) => void;
}

export function PlanProducts({ shelf, listed, chosen, plan, onTick }: Props) {
  const navigation = useNavigation();
  const [picking, setPicking] = useState(false);
  const others = shelf.filter((product) => !listed.includes(product));

  function placeOf({ id }: ShelfProduct): string {
    const places = SLOTS.flatMap((slot) => {
      const weekdays = repeatDays(plan.routine, id, slot);
      return weekdays.length > 0 ? describeRepeat(slot, weekdays) : [];
    });
    const days = capitalise(places.join(', and '));
    const setter = id === plan.routine.titration?.productId ? 'titration' : 'your prescriber';
    if (plan.fixedIds.includes(id)) return dotted(days, `Set by ${setter}`);
    if (days) return days;
    return `Left out. ${plan.leftOut.find(({ product }) => product.id === id)?.reason ?? ''}`;
  }

  return (
    <Section title="Products">
      <Card gap="sm">
        {inOrderOfApplication(listed).map((product) => {
          const fixed = plan.fixedIds.includes(product.id);
          return (
            <WithArt key={product.id} traits={product.traits}>
              <Checkbox
                label={product.name}
                detail={placeOf(product)}
                checked={fixed || chosen.includes(product)}
                disabled={fixed}
                onChange={(on) => onTick(product.id, on)}
              />
            </WithArt>
          );
        })}
      </Card>
      {others.length > 0 && (
        <Button kind="secondary" label="Include another from your shelf" onPress={() => setPicking(true)} />
      )}
      <Button
        kind="quiet"
        icon={Plus}
        label="New product"
        onPress={() => navigation.navigate('NewShelfItem')}
      />
      {picking && (
        <Sheet title="Your shelf" onClose={() => setPicking(false)}>
          <ShelfList items={others} textOf={searchTextOf}>
            {({ id, name, traits }) => (
              <Row
                key={id}
                leading={<ProductArt traits={traits} />}
                title={name}
                detail={describeTraits(traits)}
                onPress={() => {
                  onTick(id, true);
                  setPicking(false);
                }}
              />
            )}
          </ShelfList>
        </Sheet>
      )}
    </Section>
  );
}
