import { capitalise, counted } from '@skingrade/core';
import { List, Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Pair, type Sides } from './Pair';

const listed = (names: string[]) => names.map(capitalise).join(', ') || 'Nothing';

/** What the two lists share, and what each has to itself. */
export function Ingredients({ sides }: { sides: Sides }) {
  const [left, right] = sides;
  if (sides.some(({ ingredients }) => ingredients.length === 0)) return null;
  const shared = left.ingredients.filter((name) => right.ingredients.includes(name));
  return (
    <Section title="The whole lists">
      <List>
        <Row
          title={`${counted(shared.length, 'ingredient')} in both`}
          detail={shared.length > 0 ? listed(shared) : ''}
        />
        <Pair title="Only in this one" sides={sides}>
          {({ ingredients }) => (
            <Text variant="small" color="muted">
              {listed(ingredients.filter((name) => !shared.includes(name)))}
            </Text>
          )}
        </Pair>
      </List>
    </Section>
  );
}
