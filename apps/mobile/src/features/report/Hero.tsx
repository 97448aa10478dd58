import { useNavigation } from '@react-navigation/native';
import { capitalise } from '@skingrade/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { productTitle } from '../../data/products';
import { categoryLabel, dotted, formatPrice } from '../../ui/format';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { Icon } from '../../ui/Icon';
import { Card, Inline, Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Heading, Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { Touchable } from '../../ui/Touchable';
import { LetterScale } from './LetterScale';
import type { ReportProps } from './withReport';

export function Hero({ report, locked, sample }: ReportProps & { sample: boolean }) {
  const { product, grade } = report;
  const { brand, category, priceMinor, currency, sizeMl } = product;
  const details = dotted(
    brand,
    category !== 'other' && categoryLabel(category),
    priceMinor !== null && formatPrice(priceMinor, currency),
    sizeMl !== null && `${Number(sizeMl.toFixed(1))} ml`,
  );
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        {sample && <Tag tone="accent" label="Free sample report" />}
        <Heading level={1} variant="title">
          {productTitle(product)}
        </Heading>
        {details !== '' && (
          <Text variant="small" color="muted">
            {details}
          </Text>
        )}
      </Stack>
      <Card gap="lg">
        <Result report={report} locked={locked} />
        {locked ? (
          <LetterScale letter={grade.letter} />
        ) : (
          <Text variant="lead">{capitalise(grade.verdict.replace('No graded actives: ', ''))}</Text>
        )}
      </Card>
    </Stack>
  );
}

function Result({ report: { id, grade }, locked }: ReportProps) {
  const navigation = useNavigation();
  const stacked = useLargeText();
  const Pair = stacked ? Stack : Inline;
  if (grade.letter === 'none') {
    return (
      <Pair gap="lg">
        <GradeBadge letter="none" size={72} />
        <Text variant="title">No graded actives</Text>
      </Pair>
    );
  }
  const open = () =>
    locked
      ? navigation.navigate('Paywall', { reason: 'report' })
      : navigation.navigate('Receipts', { gradeId: id });
  return (
    <Touchable onPress={open}>
      <Pair gap="lg">
        <GradeBadge letter={grade.letter} size={104} />
        <Stack gap="xs" grow={!stacked}>
          {locked ? (
            <Text variant="title">Summary report</Text>
          ) : (
            <Inline wrap gap="xs" align="baseline">
              <Text variant="display">{grade.score}</Text>
              <Text color="muted">out of 100</Text>
            </Inline>
          )}
          <Inline gap="none">
            <Text variant="label" color="accent">
              {locked ? 'Unlock the score' : 'See the receipts'}
            </Text>
            <Icon glyph={ChevronRight} color="accent" size={18} />
          </Inline>
        </Stack>
      </Pair>
    </Touchable>
  );
}
