import { CSRF_HEADER, DEFAULT_MAX_BYTES, errorSchema, type Endpoint } from '@skingrade/contract';
import { endpoints } from '@skingrade/contract/admin';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { GenericSchema } from 'valibot';
import manifest from '../package.json';

function schemaOf(schema: GenericSchema) {
  // A check written as code has no JSON Schema, and is left out.
  const { $schema, ...converted } = toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore' });
  return converted;
}

const json = (schema: object) => ({ 'application/json': { schema } });

function parameters(place: 'path' | 'query', fields?: GenericSchema) {
  const { properties = {}, required = [] } = fields ? schemaOf(fields) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function security({ access, method }: Endpoint) {
  if (access === 'public') return [];
  if (access !== 'curator') return [{ sessionToken: [] }];
  return [{ adminCookie: [], ...(method !== 'GET' && { csrfToken: [] }) }];
}

function operation(operationId: string, endpoint: Endpoint) {
  const { summary, access, body, upload, etag, maxBytes = DEFAULT_MAX_BYTES } = endpoint;
  const content = body ? json(schemaOf(body)) : upload && { 'application/octet-stream': {} };
  return {
    operationId,
    summary,
    tags: [access],
    security: security(endpoint),
    parameters: [...parameters('path', endpoint.params), ...parameters('query', endpoint.query)],
    requestBody: content && { required: true, description: `At most ${maxBytes} bytes`, content },
    responses: {
      200: {
        description: 'Success',
        content: 'reply' in endpoint ? json(schemaOf(endpoint.reply)) : { [endpoint.download]: {} },
      },
      304: etag && { description: 'The ETag in If-None-Match is still current' },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = operation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'SkinGrade', version: manifest.version },
    paths,
    components: {
      responses: { error: { description: 'A refusal or a failure', content: json(schemaOf(errorSchema)) } },
      securitySchemes: {
        sessionToken: { type: 'http', scheme: 'bearer' },
        adminCookie: { type: 'apiKey', in: 'cookie', name: 'skingrade_admin' },
        csrfToken: { type: 'apiKey', in: 'header', name: CSRF_HEADER },
      },
    },
  };
}
