import { Button, Fieldset, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { upperFirst } from '@mantine/hooks';
import { Plus, X } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

interface RepeatedProps<Values, Item> {
  form: UseFormReturnType<Values>;
  field: string;
  noun: string;
  items: readonly Item[];
  blank: Item;
  /** One item's inputs, given its path in the form. */
  children: (path: string, item: Item) => ReactNode;
}

/** A list of like items, to which the curator adds and from which they remove. The focus follows. */
export function Repeated<Values, Item>({
  form,
  field,
  noun,
  items,
  blank,
  children,
}: RepeatedProps<Values, Item>) {
  const addButton = useRef<HTMLButtonElement>(null);

  function add() {
    flushSync(() => form.insertListItem(field, blank as never));
    addButton.current?.previousElementSibling?.querySelector<HTMLElement>('input, select, textarea')?.focus();
  }

  function remove(index: number) {
    form.removeListItem(field, index);
    addButton.current?.focus();
  }

  return (
    <>
      {items.map((item, index) => (
        <Fieldset key={index} legend={`${upperFirst(noun)} ${index + 1}`}>
          <Stack gap="sm">
            {children(`${field}.${index}`, item)}
            <Button
              variant="subtle"
              color="red"
              size="xs"
              ml="auto"
              leftSection={<X size={14} />}
              onClick={() => remove(index)}
            >
              Remove {noun} {index + 1}
            </Button>
          </Stack>
        </Fieldset>
      ))}
      <Button ref={addButton} variant="default" mr="auto" leftSection={<Plus size={16} />} onClick={add}>
        Add {noun}
      </Button>
    </>
  );
}
