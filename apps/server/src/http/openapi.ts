import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { endpoints, errorResponseSchema, type Endpoint } from '@worthrobe/contract';
import { z } from 'zod';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

const FILE_SCHEMA = { type: 'string', format: 'binary' } as const;

function describeRequestBody({ body, fileFieldName }: Endpoint): RequestBody {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (fileFieldName === undefined) return undefined;
  const properties = { [fileFieldName]: { type: 'array', items: FILE_SCHEMA } } as const;
  return {
    required: true,
    content: { 'multipart/form-data': { schema: { type: 'object', properties } } },
  };
}

function describeEndpoint(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, response } = endpoint;
  return {
    operationId,
    method,
    path,
    summary,
    tags: path.split('/').slice(1, 2),
    description: access === 'moderator' ? 'Requires the moderator role.' : undefined,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    request: { params, query, body: describeRequestBody(endpoint) },
    responses: {
      200: {
        description: 'Success',
        content:
          'mediaType' in response
            ? { [response.mediaType]: { schema: FILE_SCHEMA } }
            : { 'application/json': { schema: response } },
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument(): object {
  const generator = new OpenAPIHono();
  const registry = generator.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  registry.registerComponent('responses', 'Error', {
    description: 'The request was refused or failed',
    content: { 'application/json': { schema: z.toJSONSchema(errorResponseSchema) as object } },
  });
  for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
    registry.registerPath(describeEndpoint(operationId, endpoint));
  }
  return generator.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Worthrobe API', version: '1.0.0' },
  });
}
