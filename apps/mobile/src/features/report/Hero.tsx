import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { productTitle } from '../../data/products';
import { usePremium } from '../../data/entitlement';
import { categoryLabel, dotted, formatPrice } from '../../ui/format';
import { GradeBadge } from '../../ui/GradeBadge';
import { Icon } from '../../ui/Icon';
import { Card, Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Heading, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { ReportProps } from './withReport';

export function Hero({ report: { id, product, grade, sample }, locked }: ReportProps) {
  const navigation = useNavigation();
  const premium = usePremium();
  const { brand, category, priceMinor, currency, sizeMl } = product;
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Heading level={1} variant="title">
          {productTitle(product)}
        </Heading>
        <Text variant="small" color="muted">
          {dotted(
            brand,
            category !== 'other' && categoryLabel(category),
            priceMinor !== null && formatPrice(priceMinor, currency),
            sizeMl !== null && `${Number(sizeMl.toFixed(1))} ml`,
          )}
        </Text>
      </Stack>
      <Card gap="lg">
        {grade.letter === 'none' ? (
          <Inline gap="lg">
            <GradeBadge letter="none" size={72} />
            <Text variant="title">No graded actives</Text>
          </Inline>
        ) : (
          <Touchable
            onPress={() =>
              locked
                ? navigation.navigate('Paywall', { reason: 'report' })
                : navigation.navigate('Receipts', { gradeId: id })
            }
          >
            <Inline gap="lg">
              <GradeBadge letter={grade.letter} size={104} />
              <Stack gap="xs" grow>
                <Text variant={locked ? 'title' : 'display'}>
                  {locked ? 'Summary report' : grade.score}
                  {!locked && <Text color="muted"> out of 100</Text>}
                </Text>
                <Inline gap="none">
                  <Text variant="label" color="accent">
                    {locked ? 'Unlock the score' : 'See the receipts'}
                  </Text>
                  <Icon glyph={ChevronRight} color="accent" size={18} />
                </Inline>
              </Stack>
            </Inline>
          </Touchable>
        )}
        {!locked && (
          <Text variant="lead">
            {grade.verdict.replace(/^No graded actives: (.)/, (_, first: string) => first.toUpperCase())}
          </Text>
        )}
      </Card>
      {sample && premium === false && (
        <Notice
          tone="accent"
          text="This is your full sample report, and it stays open. Later free reports show the letter and the actives’ names."
        />
      )}
    </Stack>
  );
}
