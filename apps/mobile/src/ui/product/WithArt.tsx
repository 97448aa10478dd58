import type { Traits } from '@skingrade/core';
import type { ReactNode } from 'react';
import { Inline, Stack } from '../layout';
import { ProductArt } from './packs';
import { useLargeText } from '../text-scale';

/** Stands a product's picture beside its checkbox, where the text leaves room. */
export function WithArt({ traits, children }: { traits: Traits; children: ReactNode }) {
  const roomy = !useLargeText();
  return (
    <Inline gap="md">
      <Stack grow>{children}</Stack>
      {roomy && <ProductArt traits={traits} size={44} />}
    </Inline>
  );
}
