import { useNavigation } from '@react-navigation/native';
import { ApiError } from '@skingrade/contract';
import { NO_DUPES_MESSAGES, profileOf, whyUnmatchable } from '@skingrade/core';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useDupes } from '../../data/catalog';
import { useReport, type Report } from '../../data/grades';
import { productTitle } from '../../data/products';
import { Button } from '../../ui/Button';
import { List } from '../../ui/layout';
import { MissingReport } from '../../ui/MissingReport';
import { Notice } from '../../ui/Notice';
import { useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { DupeRow } from './DupeRow';

export function DupesScreen() {
  const report = useReport(useParams<'Dupes'>().gradeId);
  if (report === undefined) return null;
  return report ? <Dupes report={report} /> : <MissingReport />;
}

function Dupes({ report: { id, grade, product } }: { report: Report }) {
  const navigation = useNavigation();
  const { category, currency, priceMinor, sizeMl } = product;
  const [sameCategory, setSameCategory] = useState(category !== 'other');
  const source = { profile: profileOf(grade), letter: grade.letter, category, sameCategory };
  const unmatchable = whyUnmatchable(source);
  const dupes = useDupes(
    unmatchable
      ? null
      : { ...source, currency, priceMinor: priceMinor ?? undefined, sizeMl: sizeMl ?? undefined },
  );
  const reason = unmatchable ?? dupes.data?.reason;

  if (dupes.isError) {
    const refused = dupes.error instanceof ApiError && dupes.error.failure.kind === 'refused';
    return (
      <Screen>
        <EmptyState
          icon={WifiOff}
          title={refused ? 'Dupes could not be found' : 'Dupes need a connection.'}
          text={dupes.error.message}
        >
          <Button label="Try again" busy={dupes.isFetching} onPress={() => void dupes.refetch()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <Heading>Instead of {productTitle(product)}</Heading>
      {!unmatchable && (priceMinor === null || sizeMl === null) && (
        <Notice
          tone="accent"
          text="These are ranked by similarity alone. Add your price and size to see only cheaper ones."
        >
          <Button label="Add a price" onPress={() => navigation.navigate('EditReport', { gradeId: id })} />
        </Notice>
      )}
      {reason ? (
        <EmptyState icon={SearchX} title="No dupes" text={NO_DUPES_MESSAGES[reason]} />
      ) : dupes.data ? (
        <List>
          {dupes.data.items.map((dupe) => (
            <DupeRow key={dupe.id} dupe={dupe} currency={currency} />
          ))}
        </List>
      ) : (
        <Loading label="Looking for dupes" />
      )}
      {!unmatchable && sameCategory && (
        <Button
          kind="secondary"
          label="Look in other categories too"
          onPress={() => setSameCategory(false)}
        />
      )}
    </Screen>
  );
}
