import { useNavigation } from '@react-navigation/native';
import { profileOf, similarity } from '@skingrade/core';
import PackageX from 'lucide-react-native/icons/package-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState } from 'react';
import { productOf } from '../../data/catalog';
import { useDupes, type DupeResults } from '../../data/dupes';
import { usePremium } from '../../data/entitlement';
import { productTitle } from '../../data/products';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOpenTab, useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { EmptyState, Loading } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { Actives } from './Actives';
import { Choices } from './Choices';
import type { Sides } from './Pair';
import { Prices } from './Prices';
import { openGrade, sideOf, type Side } from './side';
import { SideCard } from './SideCard';
import { useStoredCandidate } from './useStoredCandidate';

type Place = 'left' | 'right';

/** Undefined while it is read, and null where the id names neither a stored product nor one of the dupes. */
function useSide(
  id: string | undefined,
  dupes: DupeResults | undefined,
  currency = 'USD',
): Side | null | undefined {
  const stored = useStoredCandidate(id);
  const premium = usePremium();
  const reference = useReference();
  const dupe = dupes?.items.find((item) => item.id === id);
  return useMemo(() => {
    if (stored === undefined || premium === undefined) return undefined;
    const candidate = stored ?? (dupe && { id: dupe.id, product: productOf(dupe, currency), dupe });
    return candidate ? sideOf(candidate, premium, reference) : null;
  }, [stored, dupe, currency, premium, reference]);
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

function Comparison({ sides, onChange }: { sides: Sides; onChange: (place: Place) => void }) {
  const stacked = useLargeText();
  const [left, right] = sides;
  const [first, second] = sides.map(openGrade);
  const Columns = stacked ? Stack : Inline;
  return (
    <>
      <Stack>
        <Columns gap="sm" align="stretch">
          <Stack grow={!stacked}>
            <SideCard side={left} onChange={() => onChange('left')} />
          </Stack>
          <Stack grow={!stacked}>
            <SideCard side={right} onChange={() => onChange('right')} />
          </Stack>
        </Columns>
        {first && second && first.items.length + second.items.length > 0 && (
          <Text variant="lead" centered>
            Their actives are a {Math.round(similarity(profileOf(first), profileOf(second)) * 100)}% match.
          </Text>
        )}
        <Prices sides={sides} />
      </Stack>
      <Actives sides={sides} />
      {sides.map(
        ({ id, product, cautions }) =>
          cautions.length > 0 && (
            <Notice
              key={id}
              tone="caution"
              title={productTitle(product)}
              text={cautions.map(({ text }) => text).join('\n\n')}
            />
          ),
      )}
      {sides.map(
        ({ id, product }) =>
          product.credit !== null && (
            <Text key={id} variant="caption" color="muted">
              {productTitle(product)}: {product.credit}.
            </Text>
          ),
      )}
    </>
  );
}
