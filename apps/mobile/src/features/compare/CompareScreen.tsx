import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState } from 'react';
import { productOf } from '../../data/catalog';
import { useDupes, type DupeResults } from '../../data/dupes';
import { usePremium } from '../../data/account/entitlement';
import { productTitle } from '../../data/products';
import { profile } from '../../data/profile';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOpenTab, useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { EmptyState, Loading } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { Choices } from './Choices';
import { Comparison, type Place } from './Comparison';
import { sideOf, type Side } from './side';
import { useStoredCandidate } from './useStoredCandidate';

/** Undefined while it is read, and null where the id names neither a stored product nor one of the dupes. */
function useSide(
  id: string | undefined,
  dupes: DupeResults | undefined,
  currency = 'USD',
): Side | null | undefined {
  const stored = useStoredCandidate(id);
  const premium = usePremium();
  const reference = useReference();
  const skinType = profile.useValue()?.skinType ?? null;
  const dupe = dupes?.items.find((item) => item.id === id);
  return useMemo(() => {
    if (stored === undefined || premium === undefined) return undefined;
    const candidate = stored ?? (dupe && { id: dupe.id, product: productOf(dupe, currency), dupe });
    return candidate ? sideOf(candidate, { premium, skinType }, reference) : null;
  }, [stored, dupe, currency, premium, skinType, reference]);
}

export function CompareScreen() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { productId, left: leftId = productId, right: rightId, ...scope } = useParams<'Compare'>();
  const source = useStoredCandidate(productId);
  const dupes = useDupes(source?.stored ? { ...source, grade: source.stored.grade } : null, scope);
  const left = useSide(leftId, dupes.data, source?.product.currency);
  const right = useSide(rightId, dupes.data, source?.product.currency);
  const [changing, setChanging] = useState<Place | null>(null);

  if (source === undefined || left === undefined || right === undefined) return <Screen />;
  if (source === null) {
    return (
      <Screen>
        <EmptyState
          icon={PackageX}
          title="This product is not here"
          text="It was deleted, or saved on another device."
        >
          <Button label="Grade a product" onPress={() => openTab('Grade')} />
        </EmptyState>
      </Screen>
    );
  }

  const choices = (place: Place) => (
    <Choices
      dupes={dupes.data?.items ?? []}
      except={[leftId, rightId]}
      onPick={(id) => {
        navigation.setParams({ [place]: id });
        setChanging(null);
      }}
    />
  );

  if (left && right) {
    return (
      <Screen>
        <Comparison sides={[left, right]} onChange={setChanging} />
        {changing && (
          <Sheet title="Choose a product" onClose={() => setChanging(null)}>
            {choices(changing)}
          </Sheet>
        )}
      </Screen>
    );
  }

  const chosen = left ?? right;
  return (
    <Screen>
      {dupes.isLoading && (rightId !== undefined || !left) ? (
        <Loading label="Looking for the dupe" />
      ) : (
        <>
          <Heading level={1} variant="title">
            {chosen ? `Compare ${productTitle(chosen.product)} with…` : 'Choose a product'}
          </Heading>
          {dupes.isError && (
            <Notice
              icon={WifiOff}
              text="Dupes need a connection. Your own products can be compared without one."
            >
              <Button
                kind="secondary"
                label="Try again"
                busy={dupes.isFetching}
                onPress={() => void dupes.refetch()}
              />
            </Notice>
          )}
          {choices(left ? 'right' : 'left')}
        </>
      )}
    </Screen>
  );
}
