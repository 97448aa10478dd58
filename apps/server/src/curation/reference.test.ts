import { unwrap } from '@skingrade/contract';
import { bundledReference } from '@skingrade/core';
import { expect, it } from 'vitest';
import { useTestServer } from '../testing/harness';

const server = useTestServer();

it('serves the bundled reference at first, under the same version', async () => {
  expect(await unwrap(server.api.getReference())).toEqual(bundledReference);
});
