import { DOSE_ACCURACY } from '@skingrade/core';
import { Card, Inline, Section, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const { doses, brands, wrong, wrongByMarkers, wrongByLine, medianError, held } = DOSE_ACCURACY;

const methods = [
  ['SkinGrade', wrong],
  ['The best rule of thumb', wrongByMarkers],
  ['The 1% line alone', wrongByLine],
] as const;

export function Accuracy() {
  return (
    <Section title="How often we are right">
      <Text>
        We hid {doses} percentages that {brands} brands had published, and estimated each one from the
        ingredient list alone.
      </Text>
      <Card gap="lg">
        <Stack gap="xs">
          <Text variant="display" color="accent" maxFontSizeMultiplier={1.3}>
            {100 - wrong} times in 100
          </Text>
          <Text>we were right about whether there was enough to work.</Text>
        </Stack>
        {methods.map(([method, share]) => (
          <Stack key={method} gap="xs">
            <Inline spread>
              <Text variant="small" color="muted">
                {method}
              </Text>
              <Text variant="label">{100 - share}%</Text>
            </Inline>
            <ProgressBar share={1 - share / 100} />
          </Stack>
        ))}
      </Card>
      <Text>
        The amount itself is rougher. A typical miss is like saying {2 * medianError}% for a true 2%. The
        likely range held the true amount {held} times in 100.
      </Text>
      <Text variant="small" color="muted">
        We built our method with those products in view, most were Korean, and makers publish the doses that
        they are proud of. So we may do less well on others. If your label gives a percentage, add it.
      </Text>
    </Section>
  );
}
