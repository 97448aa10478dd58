import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';

export interface Demo {
  url: string;
  dataDir: string;
  /** All that the server has printed so far, with its one-time links. */
  output: () => string;
  stop: () => Promise<void>;
}

/** Starts the built `skingrade serve --demo` on a free port and, unless one is given, an empty data folder. */
export async function serveDemo(options: { bin?: string; dataDir?: string } = {}): Promise<Demo> {
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), 'skingrade-')));
  const args = ['serve', '--demo', '--port', '0', '--data-dir', dataDir];
  const server = execaNode(options.bin ?? 'dist/cli/skingrade.js', args, {
    all: true,
    nodeOptions: [],
    reject: false,
  });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    server.all.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (address) resolve(address[0]);
    });
    void server.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    dataDir,
    output: () => output,
    stop: async () => {
      server.kill();
      await server;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
