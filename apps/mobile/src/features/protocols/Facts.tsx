import type { Protocol } from '@skingrade/core';
import Gem from 'lucide-react-native/icons/gem';
import { Inline } from '../../ui/layout';
import { Tag } from '../../ui/Tag';

export function Facts({ protocol: { days, premium } }: { protocol: Protocol }) {
  return (
    <Inline wrap gap="xs">
      <Tag label={`${days} days`} />
      {premium ? <Tag tone="accent" icon={Gem} label="Premium" /> : <Tag tone="good" label="Free" />}
    </Inline>
  );
}
