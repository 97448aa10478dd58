import { format, resolveConfig } from 'prettier';
import { expect, it } from 'vitest';
import { openApiDocument } from './openapi';

const filepath = 'docs/openapi.json';

it(`${filepath} is current (to rewrite it: npx vitest run scripts/openapi --update)`, async () => {
  const text = await format(JSON.stringify(openApiDocument()), {
    ...(await resolveConfig(filepath)),
    filepath,
  });
  await expect(text).toMatchFileSnapshot(`../${filepath}`);
});
