import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

export async function until(what: string, reached: () => Promise<boolean> | boolean): Promise<void> {
  const deadline = Date.now() + 180_000;
  while (!(await reached())) {
    assert(Date.now() < deadline, `Gave up waiting for ${what}.`);
    await sleep(20);
  }
}
