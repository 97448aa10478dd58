import { counted, withNameAt, type Ingredient, type Label, type ReadResult } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button } from '../Button';
import { dotted } from '../format';
import { Icon } from '../Icon';
import { Card, Inline, List, Stack } from '../layout';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';

const MOST_NAMES_SHOWN = 12;
const MOST_REPAIRS_SHOWN = 5;

interface Reading {
  inciText: string;
  keepAsTyped: string[];
}

/** The names that could be more than one active, and that the user has not yet decided on. */
export const undecided = (label: Label, keepAsTyped: readonly string[]): Ingredient[] =>
  label.ingredients.filter(({ text, suggestions }) => suggestions.length > 1 && !keepAsTyped.includes(text));

interface Props extends Reading {
  /** What `readLabel` made of the text. Refusals other than several lists are the caller's to show. */
  result: ReadResult;
  onChange: (change: Partial<Reading>) => void;
}

/** Shows how a list was read, and lets the user undo repairs and settle what the reader could not. */
export function LabelReview({ result, inciText, keepAsTyped, onChange }: Props) {
  const [showsAllRepairs, setShowsAllRepairs] = useState(false);
  if (!result.ok) {
    if (result.error.code !== 'severalLists') return null;
    return (
      <Stack gap="sm">
        <Text variant="label">This text holds several products. Which one do you mean?</Text>
        <List>
          {result.error.lists.map(({ title, text }, index) => (
            <Row
              key={index}
              title={title}
              detail={text.length > 70 ? `${text.slice(0, 70)}…` : text}
              onPress={() => onChange({ inciText: text })}
            />
          ))}
        </List>
      </Stack>
    );
  }

  const { ingredients, repairs } = result.label;
  const actives = new Set(ingredients.flatMap(({ activeId }) => activeId ?? [])).size;
  const questions = undecided(result.label, keepAsTyped);
  const unrecognised = ingredients.filter(
    (ingredient) => ingredient.name === null && !questions.includes(ingredient),
  );
  const hints = unrecognised
    .filter(({ text }) => !keepAsTyped.includes(text))
    .flatMap(({ text, span, suggestions: [name] }) => (name ? { text, span, name } : []));
  // A new spelling can change the grade, so only restored commas are folded away.
  const shownRepairs = repairs.filter(
    ({ kind }, index) => showsAllRepairs || kind === 'spelling' || index < MOST_REPAIRS_SHOWN,
  );
  const pick = (span: Ingredient['span'], name: string) =>
    onChange({ inciText: withNameAt(inciText, span, name) });
  const keep = (text: string) => onChange({ keepAsTyped: [...keepAsTyped, text] });

  return (
    <Stack gap="sm">
      <Card gap="sm">
        <Inline>
          <Icon glyph={Check} color="good" size={18} />
          <Text variant="label">
            {dotted(counted(ingredients.length, 'ingredient'), counted(actives, 'active'))}
          </Text>
        </Inline>
        {shownRepairs.map(({ from, to, span }) => (
          <Inline key={span.join()} spread>
            <Text variant="small">
              Read “{from}” as <Text variant="label">{to}</Text>
            </Text>
            <Button kind="quiet" label="Undo" spokenLabel={`Undo: keep ${from}`} onPress={() => keep(from)} />
          </Inline>
        ))}
        {shownRepairs.length < repairs.length && (
          <Inline>
            <Button
              kind="quiet"
              label={`Show all ${repairs.length} repairs`}
              onPress={() => setShowsAllRepairs(true)}
            />
          </Inline>
        )}
        {hints.slice(0, MOST_REPAIRS_SHOWN).map(({ text, span, name }) => (
          <Inline key={span.join()} spread>
            <Text variant="small">
              Does “{text}” mean <Text variant="label">{name}</Text>?
            </Text>
            <Button
              kind="quiet"
              label="Yes"
              spokenLabel={`Yes: read ${text} as ${name}`}
              onPress={() => pick(span, name)}
            />
          </Inline>
        ))}
        {unrecognised.length > 0 && <UnrecognisedNames names={unrecognised.map(({ text }) => text)} />}
        {keepAsTyped.some((text) => inciText.includes(text)) && (
          <Inline>
            <Button
              kind="quiet"
              label="Check the spelling again"
              onPress={() => onChange({ keepAsTyped: [] })}
            />
          </Inline>
        )}
      </Card>
      {questions.map(({ text, suggestions, span }) => (
        <Notice
          key={span.join()}
          tone="caution"
          title={`What does “${text}” say on the label?`}
          text="It could be more than one ingredient, and the grade depends on which."
        >
          <Inline wrap gap="lg">
            {suggestions.map((name) => (
              <Button key={name} kind="quiet" label={name} onPress={() => pick(span, name)} />
            ))}
            <Button kind="quiet" label="None of these" onPress={() => keep(text)} />
          </Inline>
        </Notice>
      ))}
    </Stack>
  );
}

export function UnrecognisedNames({ names }: { names: string[] }) {
  const more = names.length - MOST_NAMES_SHOWN;
  return (
    <Text variant="small" color="muted">
      <Text variant="label">Not recognised: </Text>
      {names.slice(0, MOST_NAMES_SHOWN).join(', ')}
      {more > 0 && ` and ${more} more`}.{' '}
      {names.length === 1 ? 'It keeps its place and is' : 'They keep their places and are'} not scored.
    </Text>
  );
}
