import { pathOf, type Endpoint } from '@skingrade/contract';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';

export interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

const BY_FORMAT: Record<string, string> = {
  uuid: '00000000-0000-4000-8000-000000000000',
  email: 'someone@example.com',
  date: '2030-01-01',
  'date-time': '2030-01-01T00:00:00.000Z',
};

/** A value with every field that the schema has, each as near to valid as its type and bounds tell. */
function exampleOf(schema: JsonSchema, name = ''): unknown {
  const [choice] = (schema.anyOf ?? schema.oneOf ?? []) as JsonSchema[];
  if (choice) return exampleOf(choice, name);
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      return Object.fromEntries(fields.map(([key, field]) => [key, exampleOf(field as JsonSchema, key)]));
    }
    case 'array':
      return [schema.items ?? []].flat().map((item) => exampleOf(item as JsonSchema));
    case 'number':
    case 'integer':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      return BY_FORMAT[schema.format ?? name] ?? 'x'.repeat(schema.minLength ?? 3);
  }
}

export const exampleRequest = (endpoint: Endpoint): Parts =>
  Object.fromEntries(
    (['params', 'query', 'body'] as const).flatMap((part) => {
      const schema = endpoint[part];
      return schema
        ? [[part, exampleOf(toJsonSchema(schema, { errorMode: 'ignore', typeMode: 'input' }))]]
        : [];
    }),
  );

/** Sends what the typed client would not. `raw` replaces the body's text. */
export async function sendTo(
  baseUrl: string,
  endpoint: Endpoint,
  parts: Parts & { raw?: RequestInit['body']; headers?: Record<string, string> },
): Promise<{ status: number; code?: string }> {
  const response = await fetch(baseUrl + pathOf(endpoint, parts), {
    method: endpoint.method,
    headers: { 'Content-Type': 'application/json', ...parts.headers },
    body: parts.raw ?? JSON.stringify(parts.body),
    duplex: 'half',
  });
  const text = await response.text();
  return { status: response.status, code: response.ok ? undefined : JSON.parse(text).error.code };
}
