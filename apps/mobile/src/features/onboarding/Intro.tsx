import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Illustration } from '../../ui/Illustration';
import { Inline, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { radius, TARGET, useColors } from '../../ui/theme';

const cards = [
  {
    scene: 'dose',
    title: 'Is it dosed to work?',
    text: 'Scan or paste any ingredient list. SkinGrade estimates the dose of each active, holds it against the studies and grades it from A to F.',
  },
  {
    scene: 'dupe',
    title: 'Pay less for it',
    text: 'Find cheaper products that are dosed as well as yours.',
  },
  {
    scene: 'routine',
    title: 'Plan it safely',
    text: 'Plan your mornings and nights, and catch products that clash before they reach your skin.',
  },
] as const;

export function Intro({ onDone }: { onDone: () => void }) {
  const colors = useColors();
  const [index, setIndex] = useState(0);
  const card = cards[index] ?? cards[0];
  const last = index === cards.length - 1;
  return (
    <Screen footer={<Button label="Next" onPress={last ? onDone : () => setIndex(index + 1)} />}>
      <Inline spread style={styles.bar}>
        <Text variant="title" color="accent">
          SkinGrade
        </Text>
        {!last && <Button kind="quiet" label="Skip" onPress={onDone} />}
      </Inline>
      <Stack gap="xl" aria-live="polite" style={styles.card}>
        <Illustration scene={card.scene} />
        <Stack>
          <Heading level={1} centered>
            {card.title}
          </Heading>
          <Text color="muted" centered>
            {card.text}
          </Text>
        </Stack>
      </Stack>
      <Inline accessible role="img" aria-label={`Card ${index + 1} of ${cards.length}`} style={styles.dots}>
        {cards.map(({ scene }) => (
          <View
            key={scene}
            style={[
              styles.dot,
              scene === card.scene
                ? { width: 24, backgroundColor: colors.accent }
                : { backgroundColor: colors.outline },
            ]}
          />
        ))}
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TARGET },
  card: { flexGrow: 1, justifyContent: 'center' },
  dots: { alignSelf: 'center' },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
