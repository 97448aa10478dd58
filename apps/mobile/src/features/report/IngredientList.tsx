import type { Grade } from '@skingrade/core';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Inline, Section, Stack } from '../../ui/layout';
import { statusLooks } from '../../ui/grade/StatusTag';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

type Listed = Grade['ingredients'][number];

const sectionTitles = {
  drugFacts: 'Drug Facts actives',
  trace: 'Listed as traces',
  mayContain: 'May contain',
};

/** The list as it was read, with the actives picked out and the 1% line drawn through it. */
export function IngredientList({ grade }: { grade: Grade }) {
  const { accent } = useColors();
  const { ingredients, lineIndex, repairs } = grade;
  const marker = lineIndex === null ? undefined : ingredients[lineIndex];
  const main = (listed: Listed[]) => listed.filter(({ section }) => section === 'main');
  const apart = (section: keyof typeof sectionTitles) => {
    const names = ingredients.filter((listed) => listed.section === section);
    return (
      names.length > 0 && (
        <Stack gap="xs">
          <Text variant="overline" color="muted">
            {sectionTitles[section]}
          </Text>
          <Names grade={grade} names={names} />
        </Stack>
      )
    );
  };
  const rule = <View style={[styles.rule, { backgroundColor: accent }]} />;

  return (
    <Section
      title="The list"
      hint={
        marker &&
        `${marker.text} is seldom or never used above 1%, so it and all that follows are 1% or less.`
      }
    >
      <Card>
        {apart('drugFacts')}
        <Names grade={grade} names={main(ingredients.slice(0, lineIndex ?? undefined))} />
        {lineIndex !== null && (
          <>
            <Inline>
              {rule}
              <Text variant="overline" color="accent">
                The 1% line
              </Text>
              {rule}
            </Inline>
            <Names grade={grade} names={main(ingredients.slice(lineIndex))} />
          </>
        )}
        {apart('trace')}
        {apart('mayContain')}
      </Card>
      {repairs.length > 0 && (
        <Text variant="small" color="muted">
          We read {repairs.map(({ from, to }) => `“${from}” as ${to}`).join('; ')}.
        </Text>
      )}
    </Section>
  );
}

function Names({ grade, names }: { grade: Grade; names: Listed[] }) {
  const colors = useColors();
  if (names.length === 0) return null;
  return (
    <Text variant="small" color="muted" style={styles.names}>
      {names.map(({ text, activeId }, index) => {
        const item = grade.items.find(
          (scored) => activeId !== null && [scored.activeId, ...scored.otherActiveIds].includes(activeId),
        );
        const tone = item && statusLooks[item.status].tone;
        return (
          <Fragment key={index}>
            {index > 0 && ', '}
            {activeId === null ? (
              text
            ) : (
              <Text variant="label" color={tone} style={tone && { backgroundColor: colors[`${tone}Soft`] }}>
                {text}
              </Text>
            )}
          </Fragment>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  names: { lineHeight: 24 },
  rule: { flex: 1, height: 1.5 },
});
