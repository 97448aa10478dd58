import { counted } from '@skingrade/core';
import { Notice } from './states';

export function SamplesNotice({ samples = 0 }: { samples?: number }) {
  if (samples === 0) return null;
  return (
    <Notice tone="accent">
      The catalog holds {counted(samples, 'fictional sample')}. They are removed once a real product is added
      or imported.
    </Notice>
  );
}
