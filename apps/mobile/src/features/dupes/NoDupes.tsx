import { NO_DUPES_MESSAGES, type NoDupesReason } from '@skingrade/core';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { DupeScope } from '../../data/dupes';
import { Button } from '../../ui/Button';
import { useOpenTab } from '../../ui/routes';
import { EmptyState } from '../../ui/states';

const TITLES: Record<NoDupesReason, string> = {
  noActives: 'Nothing to match',
  onlyDecorative: 'Nothing worth matching',
  emptyCatalog: 'No dupes yet',
  otherCategories: 'No dupes in this category',
  noExchangeRate: 'Prices cannot be compared',
  noneCheaper: 'Yours is the best value',
  noneSimilar: 'No dupes found',
};

interface Props {
  reason: NoDupesReason;
  onWiden: (scope: DupeScope) => void;
  /** Another way on. */
  children: ReactNode;
}

/** Why there are no dupes, and the step that is most likely to help. */
export function NoDupes({ reason, onWiden, children }: Props) {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={reason === 'noneCheaper' ? BadgeCheck : SearchX}
      title={TITLES[reason]}
      text={NO_DUPES_MESSAGES[reason]}
    >
      {reason === 'otherCategories' ? (
        <Button label="Look in other categories" onPress={() => onWiden({ anyCategory: 'yes' })} />
      ) : reason === 'noneCheaper' ? (
        <Button label="Show them anyway" onPress={() => onWiden({ anyPrice: 'yes' })} />
      ) : (
        <Button label="Grade another product" onPress={() => openTab('Grade')} />
      )}
      {children}
    </EmptyState>
  );
}
