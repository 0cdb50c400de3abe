import {
  type Access,
  api,
  errorKinds,
  eventSchema,
  memberSchema,
  meSchema,
  type Route,
} from '@hereabouts/contract';
import { z } from 'zod';

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'Anyone.',
  session: 'Any valid token, a suspended member’s too.',
  account: 'Signed in, with or without a profile.',
  member: 'Members.',
  moderator: 'Moderators.',
};

const errorSchema = z.object({
  code: z.union(
    Object.entries(errorKinds).map(([code, { status, message }]) =>
      z.literal(code).describe(`${status}: ${message}`),
    ),
  ),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const uploadSchema = z.object({ file: z.file().mime('image/jpeg') });

/** Shapes that many replies hold are described once, under these names. */
const SHARED = new Map<z.core.$ZodType, string>([
  [eventSchema, 'Event'],
  [memberSchema, 'Member'],
  [meSchema, 'Me'],
]);

function toJsonSchema(
  schema: z.core.$ZodType,
  io: 'input' | 'output',
  ownName?: string,
): z.core.JSONSchema.JSONSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    override({ zodSchema, jsonSchema: part }) {
      // A format's name says the same as its long pattern.
      if (part.format) delete part.pattern;

      const name = SHARED.get(zodSchema);
      if (!name || name === ownName) return;
      for (const key of Object.keys(part)) delete part[key];
      part.$ref = `#/components/schemas/${name}`;
    },
  });
  return jsonSchema;
}

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBodyOf(route: Route): object | undefined {
  const [type, schema] =
    route === api.uploadPhoto
      ? ['multipart/form-data', uploadSchema]
      : ['application/json', route.body];
  return (
    schema && { required: true, content: { [type]: { schema: toJsonSchema(schema, 'input') } } }
  );
}

function successOf({ reply, produces }: Route): object {
  if (produces) return { 200: { description: 'Done', content: { [produces]: {} } } };
  if (!reply) return { 204: { description: 'Done' } };
  const content = { 'application/json': { schema: toJsonSchema(reply, 'output') } };
  return { 200: { description: 'Done', content } };
}

function operationOf(operationId: string, route: Route): object {
  const { summary, access, rate } = route;
  const limit = rate ? ` At most ${rate.count} calls in ${rate.seconds} s.` : '';
  return {
    operationId,
    tags: [route.path.split('/')[1]],
    summary,
    description: WHO_MAY_CALL[access] + limit,
    security: access === 'public' ? [] : undefined,
    parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
    requestBody: requestBodyOf(route),
    responses: { ...successOf(route), default: { $ref: '#/components/responses/Refusal' } },
  };
}

/** The contract's HTTP routes as an OpenAPI document. */
export function describeApi(): object {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<Route>(api)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route) };
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Hereabouts', version: '1', description: 'Written by `npm run openapi`.' },
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(
        [...SHARED].map(([schema, name]) => [name, toJsonSchema(schema, 'output', name)]),
      ),
      responses: {
        Refusal: {
          description: 'The call was refused, or failed',
          content: { 'application/json': { schema: toJsonSchema(errorSchema, 'output') } },
        },
      },
    },
  };
}
