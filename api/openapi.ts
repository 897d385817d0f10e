import * as z from 'zod';
import type { Access, Endpoint } from '@/domain/contract/endpoint';
import { id } from '@/domain/contract/fields';
import { can, ROLES } from '@/domain/permissions';
import { version } from '@/package.json';

const PATH_PARAMETER = /:(\w+)/g;

const failure = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});

/** A codec's input side is its wire side, in replies too. */
function onWire(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

const asJson = (schema: z.ZodType): object => ({ 'application/json': { schema: onWire(schema) } });

function whoMayCall(access: Access): string {
  if (access === 'public') return 'Needs no sign-in.';
  if (access === 'signedIn') return 'Open to any signed-in user.';
  return `Needs the permission \`${access}\`: ${ROLES.filter((role) => can(role, access)).join(', ')}.`;
}

function parametersOf({ path, query }: Endpoint): object[] {
  const { properties = {}, required = [] } = query ? onWire(query) : {};
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: onWire(id),
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function operationOf(endpoint: Endpoint): object {
  const { access, body, reply } = endpoint;
  const content = body ? asJson(body) : endpoint.uploadLimit && { 'application/octet-stream': {} };
  return {
    tags: [endpoint.path.split('/')[1]],
    summary: endpoint.summary,
    description: whoMayCall(access),
    'x-permission': access,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    parameters: parametersOf(endpoint),
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      200: { description: 'Success', content: asJson(endpoint.paged ? reply : z.object({ data: reply })) },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

export function describeApi(endpoints: Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const operations = (paths[endpoint.path.replace(PATH_PARAMETER, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Barcode Store API', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Failure: { description: 'A refusal or a fault', content: asJson(failure) } },
    },
  };
}
