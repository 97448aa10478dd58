import type { Status } from '@skingrade/core';
import { DISCLAIMER } from '../../ui/disclaimer';
import { Card, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { StatusTag } from '../../ui/grade/StatusTag';
import { Text } from '../../ui/Text';
import { Accuracy } from './Accuracy';
import { Example } from './Example';

const meanings: [Status, string][] = [
  [
    'working',
    'At a dose that has been shown to work. It scores 100, or 70 if it is strong enough to irritate.',
  ],
  ['underDosed', 'There, but below the dose that has been shown to work. It scores 40.'],
  ['decorative', 'Under a quarter of that dose: there for the label. It scores 0.'],
  ['unstable', 'The formula is unlikely to keep it intact. It loses 20.'],
  ['unknown', 'The list gives no clue to the dose. It scores 50.'],
];

export function HowItWorksScreen() {
  return (
    <Screen>
      <Text variant="lead">
        A grade answers one question: is there enough of each active in this product to do what the studies
        found?
      </Text>
      <Section title="We estimate the dose">
        <Text>
          If the label prints a percentage, we use it. Otherwise we read the list as a formulator would.
        </Text>
        <Text>
          Ingredients are listed from most to least, down to 1%. Some, such as the preservative
          phenoxyethanol, are seldom or never used above 1%, so the first of them draws a line through the
          list. That line, an active’s place, and the usual amounts of its neighbours give our estimate and
          its likely range.
        </Text>
        <Example />
      </Section>
      <Accuracy />
      <Section title="We hold it against the studies">
        <Card gap="lg">
          {meanings.map(([status, meaning]) => (
            <Stack key={status} gap="xs">
              <StatusTag status={status} />
              <Text variant="small">{meaning}</Text>
            </Stack>
          ))}
        </Card>
        <Text>
          The score is the average, in which actives with better evidence count for more. A trace that is
          there to set the pH or protect the formula is a helper, and is left out.
        </Text>
      </Section>
      <Section title="What a grade cannot tell you">
        <Text>
          It does not say whether a product is safe, suits your skin or feels good. A list does not show pH,
          packaging or sun protection. A plain moisturiser can be excellent and have no grade at all.
        </Text>
        <Text>
          Our ranges were compiled by an AI model from the abstracts of published studies and from
          regulations. No dermatologist has reviewed them. Where a figure is our own estimate, its receipt
          says so.
        </Text>
      </Section>
      <Notice text={DISCLAIMER} />
    </Screen>
  );
}
