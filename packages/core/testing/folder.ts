import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const folder =
  process.env.SKINGRADE_REAL_DATA ?? fileURLToPath(new URL('../../../../shared/data', import.meta.url));

/** Other people's lists, doses and photos, which tests and benchmarks read but the project does not hold. */
export const hasRealData = existsSync(folder);

if (!hasRealData) {
  if (process.env.CI === 'true') throw new Error(`CI needs the real data, and ${folder} is missing.`);
  console.warn(`Skipping what needs the real data: ${folder} is missing.`);
}

export const realDataPath = (...names: string[]): string => join(folder, ...names);
