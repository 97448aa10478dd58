import { execa } from 'execa';
import manifest from '../package.json';

type Env = Record<string, string>;

/** Runs the built `skingrade`. */
export const skingrade = (args: string[], env: Env) =>
  execa('node', [manifest.bin.skingrade, ...args], { env });

/** Starts a Node program, and waits until it prints its address. */
export async function listeningProcess(args: string[], env: Env, stderr: 'inherit' | 'ignore' = 'inherit') {
  const child = execa('node', args, { env, stderr, reject: false });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => resolve(/http:\S+/.exec(chunk.toString())?.[0] ?? ''));
    void child.then(() => reject(new Error('The server stopped before it was ready.')));
  });
  return {
    url,
    /** Gives the exit code. */
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return (await child).exitCode;
    },
  };
}

/** Starts the built `skingrade serve` on a free port. */
export const serveProcess = (env: Env, stderr?: 'inherit' | 'ignore') =>
  listeningProcess([manifest.bin.skingrade, 'serve', '--port', '0'], { LOG_LEVEL: 'silent', ...env }, stderr);
