import * as z from 'zod';
import { replySchemaOf } from './replySchema.js';

const jsonSchemaOf = (schema) => {
  const { $schema: _dialect, ...rest } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  return rest;
};

const ERROR = z.object({
  error: z.object({
    code: z.string(),
    field: z.string().optional(),
    params: z.looseObject({}).optional(),
  }),
});

function parametersOf({ method, path, kind, permission }, input) {
  const parameters = [];
  if (path.includes(':id')) {
    parameters.push({
      name: 'id',
      in: 'path',
      required: true,
      schema: { type: 'string', format: 'uuid' },
    });
  }
  if (kind === 'write' && permission !== 'public') {
    parameters.push({ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } });
  }
  if (method !== 'GET') return parameters;
  const query = Object.entries(input.properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: input.required?.includes(name) ?? false,
    schema,
  }));
  return [...parameters, ...query];
}

function bodyOf({ method, upload }, input) {
  if (method === 'GET' || method === 'DELETE') return undefined;
  const required = Boolean(upload || input.required?.length);
  if (!upload) return { required, content: { 'application/json': { schema: input } } };
  const properties = { ...input.properties, file: { type: 'string', format: 'binary' } };
  const schema = { ...input, properties, required: [...(input.required ?? []), 'file'] };
  return { required, content: { 'multipart/form-data': { schema } } };
}

function successOf({ download, view }) {
  if (download) {
    const schema = { type: 'string', format: 'binary' };
    return { description: 'The file', content: { '*/*': { schema } } };
  }
  const content = { 'application/json': { schema: replySchemaOf(view) } };
  return { description: 'The fields that the caller may see', content };
}

function operationOf(route) {
  const input = jsonSchemaOf(route.input);
  const refusal = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };
  return {
    summary: route.summary,
    'x-permission': route.permission,
    security: route.permission === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(route, input),
    requestBody: bodyOf(route, input),
    responses: {
      200: successOf(route),
      default: { description: 'A refusal', content: refusal },
    },
  };
}

export function openApiOf(routes, version) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(':id', '{id}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Freight Bidding', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: jsonSchemaOf(ERROR) },
    },
  };
}
