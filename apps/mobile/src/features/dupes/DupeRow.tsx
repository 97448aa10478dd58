import type { Dupe } from '@skingrade/contract';
import { localDate } from '@skingrade/core';
import { creditOf } from '../../data/catalog';
import { dotted, formatDate, formatMoney } from '../../ui/format';
import { GradeBadge } from '../../ui/GradeBadge';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

export function DupeRow({ dupe, currency }: { dupe: Dupe; currency: string }) {
  const { name, brand, letter, similarity, pricePerMl, savingsPercent, priceDate } = dupe;
  return (
    <Row
      leading={<GradeBadge letter={letter} />}
      title={name}
      detail={dotted(brand, pricePerMl !== null && `${formatMoney(pricePerMl, currency)} per ml`)}
    >
      <Inline wrap>
        <Tag label={`${Math.round(similarity * 100)}% match`} />
        {savingsPercent !== null && <Tag tone="good" label={`Saves ${savingsPercent}%`} />}
      </Inline>
      <Text variant="caption" color="muted">
        {dotted(creditOf(dupe), priceDate && `price of ${formatDate(localDate(priceDate))}`)}
      </Text>
    </Row>
  );
}
