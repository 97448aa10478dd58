import { counted, type Active, type Protocol } from '@skingrade/core';
import { useState } from 'react';
import { useReference } from '../../data/reference';
import { List, Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Studies } from '../../ui/grade/Studies';
import { Text } from '../../ui/Text';

export function Evidence({ protocol }: { protocol: Protocol }) {
  const actives = useReference().actives.filter(({ id }) => protocol.studied.includes(id));
  const [opened, setOpened] = useState<Active | null>(null);
  return (
    <Section title="The evidence">
      <Text>{protocol.evidence}</Text>
      <List>
        {actives.map((active) => (
          <Row
            key={active.id}
            title={active.name}
            detail={counted(active.studies.length, 'source')}
            onPress={() => setOpened(active)}
          />
        ))}
      </List>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Studies studies={opened.studies} />
        </Sheet>
      )}
    </Section>
  );
}
