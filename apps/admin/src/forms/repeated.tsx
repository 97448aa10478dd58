import { Button, Fieldset, Group, Paper, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { upperFirst } from '@mantine/hooks';
import { Plus, X } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

interface RepeatedProps<Values, Item> {
  form: UseFormReturnType<Values>;
  field: string;
  noun: string;
  items: readonly Item[];
  blank: Item;
  /** Stands for an item until it is opened, which keeps a long form short and quick. */
  summary?: (item: Item) => ReactNode;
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
  summary,
  children,
}: RepeatedProps<Values, Item>) {
  const list = useRef<HTMLDivElement>(null);
  const addButton = useRef<HTMLButtonElement>(null);

  const [opened, setOpened] = useState<number[]>([]);
  const keepOpen = (index: number) => setOpened((all) => (all.includes(index) ? all : [...all, index]));
  const isOpen = (index: number) =>
    opened.includes(index) || Object.keys(form.errors).some((path) => path.startsWith(`${field}.${index}.`));

  function open(index: number) {
    flushSync(() => keepOpen(index));
    list.current?.children[index]?.querySelector<HTMLElement>('input, select, textarea')?.focus();
  }

  function add() {
    form.insertListItem(field, blank as never);
    open(items.length);
  }

  function remove(index: number) {
    form.removeListItem(field, index);
    setOpened(opened.flatMap((other) => (other === index ? [] : other - Number(other > index))));
    addButton.current?.focus();
  }

  return (
    <Stack ref={list} gap="sm">
      {items.map((item, index) =>
        summary && !isOpen(index) ? (
          <Paper key={index} withBorder radius="md" px="md" py="sm" fz="sm">
            <Group justify="space-between" wrap="nowrap">
              {summary(item)}
              <Button
                variant="default"
                size="xs"
                flex="none"
                aria-label={`Edit ${noun} ${index + 1}`}
                onClick={() => open(index)}
              >
                Edit
              </Button>
            </Group>
          </Paper>
        ) : (
          <Fieldset key={index} legend={`${upperFirst(noun)} ${index + 1}`} onFocus={() => keepOpen(index)}>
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
        ),
      )}
      <Button ref={addButton} variant="default" mr="auto" leftSection={<Plus size={16} />} onClick={add}>
        Add {noun}
      </Button>
    </Stack>
  );
}
