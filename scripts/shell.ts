import { execa, type Options } from 'execa';

/** Runs a program, the project's own tools first, with its output on the terminal. */
export const run = (command: string, args: string[], options: Options = {}) =>
  execa(command, args, { stdio: 'inherit', preferLocal: true, ...options });

export const expo = (...args: string[]) =>
  run('expo', args, { cwd: 'apps/mobile', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });

export async function step(title: string, work: () => Promise<unknown>): Promise<void> {
  console.log(`▸ ${title}`);
  const start = performance.now();
  await work();
  console.log(`✓ Done in ${((performance.now() - start) / 1000).toFixed(1)} s`);
}
