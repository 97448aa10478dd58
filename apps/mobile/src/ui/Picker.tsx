import { useState } from 'react';
import type { Option } from './choices';
import { Field } from './Field';
import { List } from './layout';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  options: readonly (Option<string> & { detail?: string })[];
  onPick: (value: string) => void;
  onClose: () => void;
}

/** A sheet for choosing one of many, which typing narrows. It closes on a choice. */
export function Picker({ title, options, onPick, onClose }: Props) {
  const [filter, setFilter] = useState('');
  const wanted = filter.trim().toLowerCase();
  const shown = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <Field
        label="Search"
        value={filter}
        onChangeText={setFilter}
        autoCorrect={false}
        autoCapitalize="none"
      />
      {shown.length === 0 ? (
        <Text color="muted">Nothing matches. Try fewer letters.</Text>
      ) : (
        <List>
          {shown.map(({ value, label, detail }) => (
            <Row
              key={value}
              title={label}
              detail={detail}
              onPress={() => {
                onPick(value);
                onClose();
              }}
            />
          ))}
        </List>
      )}
    </Sheet>
  );
}
