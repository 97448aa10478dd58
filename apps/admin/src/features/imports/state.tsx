import type { CatalogImport } from '@skingrade/contract/admin';
import { Tag, type Tone } from '../../ui/tags';

export const POLL_MS = 1000;

export const isUnderWay = ({ state }: CatalogImport) => state === 'reading' || state === 'running';

const STATES: Record<CatalogImport['state'], [Tone, string]> = {
  reading: ['accent', 'Reading'],
  running: ['accent', 'Running'],
  done: ['good', 'Imported'],
  failed: ['bad', 'Failed'],
  cancelled: ['caution', 'Stopped'],
};

export function StateTag({ state, dryRun }: CatalogImport) {
  const [tone, words] = STATES[state];
  if (!dryRun) return <Tag tone={tone}>{words}</Tag>;
  return state === 'done' ? <Tag>Dry run</Tag> : <Tag tone={tone}>Dry run, {words.toLowerCase()}</Tag>;
}
