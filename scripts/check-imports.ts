import { cruise, format } from 'dependency-cruiser';
import extractOptions from 'dependency-cruiser/config-utl/extract-depcruise-options';

/** Holds the imports to .dependency-cruiser.cjs. A scan that saw nothing would pass, so that fails too. */
export async function checkImports(): Promise<void> {
  const { output } = await cruise(['apps', 'packages'], await extractOptions('./.dependency-cruiser.cjs'));
  if (typeof output === 'string' || !output.modules.some(({ source }) => source.endsWith('.ts'))) {
    throw new Error('dependency-cruiser scanned no TypeScript module.');
  }
  const report = await format(output, { outputType: 'err' });
  console.log(report.output);
  if (report.exitCode !== 0) throw new Error('An import breaks the rules.');
}
