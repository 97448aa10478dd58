import { useNavigation } from '@react-navigation/native';
import { ApiError } from '@skingrade/contract';
import { counted, isRinseOff, profileOf, whyUnmatchable } from '@skingrade/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDupes, type DupeResults, type DupeScope } from '../../data/dupes';
import { useReport, type Report } from '../../data/grades';
import { perMlOf, productTitle } from '../../data/products';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/choices';
import { categoryLabel, dotted, formatMoney } from '../../ui/format';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { Inline, Section, Stack } from '../../ui/layout';
import { MissingReport } from '../../ui/grade/MissingReport';
import { Notice } from '../../ui/Notice';
import { packText } from '../../ui/product/price-format';
import { useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { DupeCard } from './DupeCard';
import { NoDupes } from './NoDupes';

interface Props {
  report: Report;
  scope: DupeScope;
  onScope: (change: DupeScope) => void;
}

export function DupesScreen() {
  const navigation = useNavigation();
  const { gradeId, ...scope } = useParams<'Dupes'>();
  const report = useReport(gradeId);
  if (report === undefined) return null;
  if (report === null) return <MissingReport />;
  const props: Props = { report, scope, onScope: (change) => navigation.setParams(change) };
  return (
    <Screen>
      <Source {...props} />
      <Results {...props} />
    </Screen>
  );
}

function Source({ report: { product, grade }, scope, onScope }: Props) {
  const { category, currency } = product;
  const perMl = perMlOf(product);
  const matchable = whyUnmatchable({ letter: grade.letter, profile: profileOf(grade) }) === null;
  return (
    <Stack gap="lg">
      <Inline gap="lg">
        <Stack gap="xs" grow>
          <Text variant="overline" color="muted">
            Instead of
          </Text>
          <Heading level={1} variant="title">
            {productTitle(product)}
          </Heading>
          {perMl !== null && (
            <Text variant="small" color="muted">
              {dotted(packText(product), `${formatMoney(perMl, currency)} per ml`)}
            </Text>
          )}
        </Stack>
        <GradeBadge letter={grade.letter} size={56} />
      </Inline>
      {matchable && category !== 'other' && (
        <Chips
          label="Look among"
          options={[
            { value: 'same', label: `${categoryLabel(category)} only` },
            { value: 'any', label: isRinseOff(category) ? 'All rinse-off' : 'All leave-on' },
          ]}
          selected={scope.anyCategory ? 'any' : 'same'}
          onPress={(value) => onScope({ anyCategory: value === 'any' ? 'yes' : undefined })}
        />
      )}
    </Stack>
  );
}

function Results({ report, scope, onScope }: Props) {
  const navigation = useNavigation();
  const { data, error, isFetching, refetch } = useDupes(report, scope);
  const compare = (right?: string) =>
    navigation.navigate('Compare', { productId: report.productId, ...(right && { right }), ...scope });
  const compareWithOwn = <Button kind="quiet" label="Compare with one of yours" onPress={compare} />;

  if (error) {
    const refused = error instanceof ApiError && error.failure.kind === 'refused';
    return (
      <EmptyState
        icon={refused ? CircleAlert : WifiOff}
        title={refused ? 'Dupes could not be found' : 'Dupes need a connection.'}
        text={`${error.message} Your report is saved, so you can come back to this.`}
      >
        <Button label="Try again" busy={isFetching} onPress={() => void refetch()} />
        {compareWithOwn}
      </EmptyState>
    );
  }
  if (!data) return <Loading label="Looking for dupes" />;
  if (data.reason) {
    return (
      <NoDupes reason={data.reason} onWiden={onScope}>
        {compareWithOwn}
      </NoDupes>
    );
  }
  return (
    <>
      <Unpriced report={report} why={data.unpriced} onScope={onScope} />
      <Section
        title={counted(data.items.length, data.unpriced ? 'similar product' : 'cheaper dupe')}
        hint={`Graded at least as well as yours, closest match first${data.unpriced ? '' : ', then cheapest'}.`}
      >
        <Stack role="list">
          {data.items.map((dupe) => (
            <DupeCard
              key={dupe.id}
              dupe={dupe}
              currency={report.product.currency}
              onCompare={() => compare(dupe.id)}
            />
          ))}
        </Stack>
      </Section>
      <Text variant="caption" color="muted">
        A match compares the kinds of active and how well each is dosed. Texture, scent and the other
        ingredients may differ, and prices may have changed.
      </Text>
    </>
  );
}

/** Says why the list is not limited to cheaper products, and how to limit it. */
function Unpriced({
  report: { id, product },
  why,
  onScope,
}: Omit<Props, 'scope'> & { why: DupeResults['unpriced'] }) {
  const navigation = useNavigation();
  const edit = () => navigation.navigate('EditReport', { gradeId: id });
  switch (why) {
    case null:
      return null;
    case 'noPrice':
      return (
        <Notice
          tone="accent"
          title="See what you would save"
          text="These are ranked by similarity alone. With your price and size, only cheaper ones are shown."
        >
          <Button label={product.priceMinor === null ? 'Add a price' : 'Add the size'} onPress={edit} />
        </Notice>
      );
    case 'noExchangeRate':
      return (
        <Notice
          title={`Prices in ${product.currency} cannot be compared yet`}
          text="The catalog has no exchange rate for it. These are ranked by similarity alone, each with its own price."
        >
          <Button kind="secondary" label="Give your price in another currency" onPress={edit} />
        </Notice>
      );
    case 'anyPrice':
      return (
        <Notice text="These are ranked by similarity alone, and may cost more than yours.">
          <Button
            kind="secondary"
            label="Show only cheaper ones"
            onPress={() => onScope({ anyPrice: undefined })}
          />
        </Notice>
      );
  }
}
