import { execaNode } from 'execa';

/** Starts the built `skingrade serve` on a free port, and waits until it is ready. */
export async function serveProcess(env: Record<string, string>) {
  const child = execaNode('dist/cli/skingrade.js', ['serve', '--port', '0'], {
    env: { LOG_LEVEL: 'silent', ...env },
    nodeOptions: [],
    stderr: 'inherit',
    reject: false,
  });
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
